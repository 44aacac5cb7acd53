export function ClosetsScreen(): null {
  return null;
}
