export type Point = { x: number; y: number };

/** A horizontal interval of one row. */
export type Span = { left: number; right: number };

/** The outline of a roughly vertical shape: its span at each `y`. */
export type Profile = (y: number) => Span;

/** Maps the unit square onto part of an image: `u` runs across it and `v` along it. */
export type Surface = (u: number, v: number) => Point;

/** -1 is the left of the image and 1 its right. */
export type Side = -1 | 1;
export const SIDES = [-1, 1] as const;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the value at `fraction` (0 to 1) of the way along evenly spaced `values`. */
export function interpolateSteps(values: number[], fraction: number): number {
  const position = clampValue(fraction, 0, 1) * (values.length - 1);
  const index = Math.floor(position);
  return interpolateLinear(values[index]!, values[Math.ceil(position)]!, position - index);
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const fraction = clampValue((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: interpolateLinear(start.x, end.x, fraction), y: interpolateLinear(start.y, end.y, fraction) };
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getWidth({ left, right }: Span): number {
  return right - left;
}

export function getCenter({ left, right }: Span): number {
  return (left + right) / 2;
}

export function getEdge(span: Span, side: Side): number {
  return side < 0 ? span.left : span.right;
}

export function createSpan(center: number, halfWidth: number): Span {
  return { left: center - halfWidth, right: center + halfWidth };
}

export function interpolateSpans(start: Span, end: Span, fraction: number): Span {
  return {
    left: interpolateLinear(start.left, end.left, fraction),
    right: interpolateLinear(start.right, end.right, fraction),
  };
}

/** Returns the half of `span` on `side`. */
export function halveSpan(span: Span, side: Side): Span {
  return side < 0 ? { ...span, right: getCenter(span) } : { ...span, left: getCenter(span) };
}

/** `quantile` is from 0 up to, but not including, 1. */
export function findQuantile(values: number[], quantile: number): number {
  return new Float64Array(values).sort()[Math.floor(values.length * quantile)] ?? 0;
}

export function findMedian(values: number[]): number {
  return findQuantile(values, 0.5);
}

export function findMedianSpan(spans: (Span | undefined)[]): Span | undefined {
  const found = spans.filter((span) => span !== undefined);
  if (found.length === 0) return undefined;
  return {
    left: findMedian(found.map(({ left }) => left)),
    right: findMedian(found.map(({ right }) => right)),
  };
}

/** Returns `count` evenly spaced values from `start` to `end`. */
export function sampleRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => interpolateLinear(start, end, index / (count - 1)));
}

const PROFILE_SAMPLE_COUNT = 40;

/** Samples `profile` from `top` to `bottom` and removes its outliers and steps. It is constant beyond. */
export function smoothProfile(profile: Profile, top: number, bottom: number): Profile {
  const filterSpans = (spans: Span[], combine: (values: number[]) => number): Span[] =>
    spans.map((_, index) => {
      const radius = Math.min(2, index, spans.length - 1 - index);
      const neighbors = spans.slice(index - radius, index + radius + 1);
      return {
        left: combine(neighbors.map(({ left }) => left)),
        right: combine(neighbors.map(({ right }) => right)),
      };
    });
  const findMean = (values: number[]): number => values.reduce((sum, value) => sum + value) / values.length;
  const samples = sampleRange(top, bottom, PROFILE_SAMPLE_COUNT).map(profile);
  const spans = filterSpans(filterSpans(samples, findMedian), findMean);
  return (y) => {
    const position = clampValue((y - top) / Math.max(bottom - top, 1), 0, 1) * (spans.length - 1);
    const index = Math.floor(position);
    return interpolateSpans(spans[index]!, spans[Math.ceil(position)]!, position - index);
  };
}

export function widenProfile(profile: Profile, margin: number): Profile {
  return (y) => createSpan(getCenter(profile(y)), getWidth(profile(y)) / 2 + margin);
}

/** Returns the part of `profile` from `top` to `bottom`. `sag` curves the bottom edge like a hem. */
export function createProfileSurface(profile: Profile, top: number, bottom: number, sag = 0): Surface {
  return (u, v) => {
    const y = interpolateLinear(top, bottom, v);
    const { left, right } = profile(y);
    return { x: interpolateLinear(left, right, u), y: y + sag * v * 4 * u * (1 - u) };
  };
}
