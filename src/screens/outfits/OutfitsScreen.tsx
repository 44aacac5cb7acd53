export function OutfitsScreen(): null {
  return null;
}
