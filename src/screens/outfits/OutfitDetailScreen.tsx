export function OutfitDetailScreen(): null {
  return null;
}
