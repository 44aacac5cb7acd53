export function ArchiveScreen(): null {
  return null;
}
