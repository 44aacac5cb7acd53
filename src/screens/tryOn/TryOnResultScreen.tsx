export function TryOnResultScreen(): null {
  return null;
}
