export function CollageScreen(): null {
  return null;
}
