export function StylistScreen(): null {
  return null;
}
