export function TryOnScreen(): null {
  return null;
}
