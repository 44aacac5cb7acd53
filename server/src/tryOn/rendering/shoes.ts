import { removeSmallComponents } from '../../analysis/connectedComponents.ts';
import type { Label } from '../../analysis/fullBody/labels.ts';
import { findMaskBounds, type Mask } from '../../analysis/pixels.ts';
import { cropMask } from './areas.ts';
import type { Body } from './body.ts';
import type { Fabric } from './fabric.ts';
import { createProfileSurface, getCenter, smoothProfile, type Surface, widenProfile } from './geometry.ts';
import { findRuns } from './maskRows.ts';
import { filterLabels } from './maskSelection.ts';
import type { Panel } from './warping.ts';

// In standing heights.
const BOOT_SHAFT_HEIGHT = 0.07;
const MAX_FOOT_REACH = 0.08;
const EASE = 0.003;

const FOOT_LABELS: Label[] = ['shoes', 'skin', 'legwear', 'bottom', 'accessory'];

/** Returns the surface that fills the widest run of each row of `mask`, `offsetY` lower, or null when it is empty. */
function traceShape(mask: Mask, margin: number, offsetY = 0): Surface | null {
  const bounds = findMaskBounds(mask);
  if (!bounds) return null;
  const { left, width, height } = bounds;
  const top = bounds.top + offsetY;
  const profile = smoothProfile(
    (y) => findRuns(mask, y - offsetY)[0] ?? { left, right: left + width },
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
  const divider = legs.reduce((sum, { profile }) => sum + getCenter(profile(ankle)), 0) / legs.length;
  const area = {
    left: 0,
    top: Math.ceil(top),
    width: labelMap.width,
    height: labelMap.height - Math.ceil(top),
  };
  if (!source || area.height <= 0) return [];

  const feetLabelMap = cropMask(labelMap, area);
  return legs.flatMap(({ side, profile }) => {
    const ankleX = getCenter(profile(ankle));
    const foot = filterLabels(
      feetLabelMap,
      FOOT_LABELS,
      (x) => (x - divider) * side >= 0 && Math.abs(x - ankleX) < MAX_FOOT_REACH * height,
    );
    const target = traceShape(removeSmallComponents(foot, 1, 1), EASE * height, area.top);
    return target ? [{ source, target }] : [];
  });
}
