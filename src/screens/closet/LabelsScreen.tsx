export function LabelsScreen(): null {
  return null;
}
