import type { Body } from './body.ts';
import { clampValue, type Profile, sampleRange, smoothProfile } from './geometry.ts';

const MIN_FLARE = 0.03;
const MAX_FLARE = 0.22;

/**
 * Returns the outline of cloth that follows the torso and then hangs around both legs down to `hem`.
 * `flare` is how far each side moves outward per unit of height below the waist.
 */
export function createDrapeProfile(body: Body, hem: number, flare: number): Profile {
  const { torso, legs, hip, shoulder } = body;
  const profile: Profile = (y) => {
    if (y <= hip) return torso.profile(y);
    const spread = clampValue(flare, MIN_FLARE, MAX_FLARE) * (y - hip);
    let { left, right } = torso.profile(hip);
    [left, right] = [left - spread, right + spread];
    // Cloth falls in a straight line from the hip to whatever pushes it outward lower down.
    for (const row of sampleRange(y, Math.max(y, hem), 6)) {
      for (const leg of legs) {
        const fraction = (y - hip) / (row - hip);
        const hips = torso.profile(hip);
        left = Math.min(left, hips.left + (leg.profile(row).left - hips.left) * fraction);
        right = Math.max(right, hips.right + (leg.profile(row).right - hips.right) * fraction);
      }
    }
    return { left, right };
  };
  return smoothProfile(profile, shoulder, hem);
}
