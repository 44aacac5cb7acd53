import fc from 'fast-check';
import type { BoundingBox } from '../types/uploads';
import {
  CENTER_CROP,
  fitAspectRatio,
  MIN_CROP_FRACTION,
  moveCrop,
  moveCropCorner,
  rotateCrop,
} from './cropGeometry';

const TOLERANCE = 1e-9;

const deltaArbitrary = fc.double({ min: -2, max: 2, noNaN: true });
const cornerArbitrary = fc.record({
  horizontalEdge: fc.constantFrom('left', 'right'),
  verticalEdge: fc.constantFrom('top', 'bottom'),
});
const gestureArbitrary = fc.oneof(
  fc.constant(rotateCrop),
  fc.tuple(deltaArbitrary, deltaArbitrary).map(
    ([x, y]) =>
      (crop: BoundingBox) =>
        moveCrop(crop, x, y),
  ),
  fc.tuple(cornerArbitrary, deltaArbitrary, deltaArbitrary).map(
    ([corner, x, y]) =>
      (crop: BoundingBox) =>
        moveCropCorner(crop, corner, x, y),
  ),
);

it('keeps the crop inside the photo and above its minimum size through any gestures', () => {
  const property = fc.property(fc.array(gestureArbitrary), (gestures) => {
    const { x, y, width, height } = gestures.reduce((crop, applyGesture) => applyGesture(crop), CENTER_CROP);

    expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
    expect(Math.max(width, height)).toBeLessThanOrEqual(1);
    expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + TOLERANCE);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_CROP_FRACTION - TOLERANCE);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('moves a top left crop to the top right on a clockwise turn', () => {
  expect(rotateCrop({ x: 0, y: 0, width: 0.5, height: 0.25 })).toEqual({
    x: 0.75,
    y: 0,
    width: 0.25,
    height: 0.5,
  });
});

it('fits a portrait photo to the height of landscape bounds', () => {
  expect(fitAspectRatio(0.5, { width: 400, height: 300 })).toEqual({ width: 150, height: 300 });
});
