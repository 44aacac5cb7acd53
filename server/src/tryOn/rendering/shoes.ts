import { removeSmallComponents } from '../../analysis/connectedComponents.ts';
import { selectLabels } from '../../analysis/fullBody/labelMap.ts';
import { findMaskBounds, type Mask } from '../../analysis/pixels.ts';
import type { Body } from './body.ts';
import type { Fabric } from './fabric.ts';
import { createProfileSurface, getCenter, smoothProfile, type Surface, widenProfile } from './geometry.ts';
import { filterMask, findRuns } from './maskRows.ts';
import type { Panel } from './warping.ts';

// In standing heights.
const BOOT_SHAFT_HEIGHT = 0.07;
const MAX_FOOT_REACH = 0.08;
const EASE = 0.003;

/** Returns the surface that fills the widest run of each row of `mask`, or null when it is empty. */
function traceShape(mask: Mask, margin: number): Surface | null {
  const bounds = findMaskBounds(mask);
  if (!bounds) return null;
  const { left, top, width, height } = bounds;
  const profile = smoothProfile(
    (y) => findRuns(mask, y)[0] ?? { left, right: left + width },
    top + 0.05 * height,
    top + height - 1,
  );
  return createProfileSurface(widenProfile(profile, margin), top, top + height + margin);
}

/** Stretches one shoe of the cutout over each foot. Feet that are out of frame get none. */
export function fitShoes(body: Body, fabric: Fabric): Panel[] {
  const { height, ankle, legs, labelMap } = body;
  const source = traceShape(removeSmallComponents(fabric.mask, 128, 1), 0);
  const top = fabric.garmentType === 'boots' ? ankle - BOOT_SHAFT_HEIGHT * height : ankle + 0.005 * height;
  const feet = selectLabels(labelMap, ['shoes', 'skin', 'legwear', 'bottom', 'accessory']);
  const divider = legs.reduce((sum, { profile }) => sum + getCenter(profile(ankle)), 0) / legs.length;
  return legs.flatMap(({ side, profile }) => {
    const ankleX = getCenter(profile(ankle));
    const foot = filterMask(
      feet,
      (x, y) => y >= top && (x - divider) * side >= 0 && Math.abs(x - ankleX) < MAX_FOOT_REACH * height,
    );
    const target = traceShape(removeSmallComponents(foot, 1, 1), EASE * height);
    return source && target ? [{ source, target }] : [];
  });
}
