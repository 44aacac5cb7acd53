export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
