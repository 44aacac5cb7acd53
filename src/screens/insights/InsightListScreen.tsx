export function InsightListScreen(): null {
  return null;
}
