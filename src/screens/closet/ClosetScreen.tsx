export function ClosetScreen(): null {
  return null;
}
