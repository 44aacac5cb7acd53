export function OutfitBuilderScreen(): null {
  return null;
}
