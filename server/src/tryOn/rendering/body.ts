import { type LabelMap, selectLabels } from '../../analysis/fullBody/labelMap.ts';
import type { ParsedPerson } from '../../analysis/fullBody/personParsing.ts';
import { findMaskBounds, type Mask, type PixelRectangle } from '../../analysis/pixels.ts';
import { type Arm, estimateArm, findArmSkin, isPastWrist } from './arms.ts';
import { clampValue, findMedian, getCenter, sampleRange, SIDES } from './geometry.ts';
import { estimateLeg, type Leg } from './legs.ts';
import { findRuns } from './maskRows.ts';
import { filterLabels, filterMask } from './maskSelection.ts';
import { createPhotoLabelMap } from './photoLabelMap.ts';
import { estimateLevels, estimateTorso, type Levels, type Torso } from './torso.ts';

// In standing heights.
const MAX_PHONE_SIZE = 0.13;
const PHONE_HAND_RADIUS = 0.065;

/** A person's pose and regions, in photo pixels. */
export type Body = Levels & {
  labelMap: LabelMap;
  matte: Mask;
  face: PixelRectangle;
  neckX: number;
  torso: Torso;
  arms: Arm[];
  legs: Leg[];
  armSkin: Mask;
  hands: Mask;
};

function estimateFace(skin: Mask, levels: Levels, torso: Torso): PixelRectangle {
  const { height, shoulder } = levels;
  const [width, faceHeight] = [0.088 * height, 0.11 * height];
  const rows = sampleRange(shoulder - 0.11 * height, shoulder - 0.04 * height, 9);
  const centers = rows.flatMap((y) => findRuns(skin, y).slice(0, 1).map(getCenter));
  const center = centers.length > 0 ? findMedian(centers) : getCenter(torso.shoulders);
  const forehead = findMaskBounds(
    filterMask(skin, (x, y) => y < shoulder && Math.abs(x - center) < width / 4),
  );
  const top = clampValue(forehead?.top ?? 0, shoulder - 0.15 * height, shoulder - 0.11 * height);
  return { left: center - width / 2, top, width, height: faceHeight };
}

/** Returns the skin around an object held in front of the chest or face, as in a mirror photo. */
function selectPhoneHand(labelMap: LabelMap, skin: Mask, { height, waist }: Levels): Mask {
  const phone = findMaskBounds(filterLabels(labelMap, ['background'], (_, y) => y < waist));
  const isPhone = phone !== null && Math.max(phone.width, phone.height) < MAX_PHONE_SIZE * height;
  return filterMask(
    skin,
    (x, y) =>
      isPhone &&
      Math.hypot(x - phone.left - phone.width / 2, y - phone.top - phone.height) < PHONE_HAND_RADIUS * height,
  );
}

/** Infers the pose of an upright person from the parser's labels and usual body proportions. */
export function estimateBody(person: ParsedPerson): Body {
  const labelMap = createPhotoLabelMap(person);
  const skin = selectLabels(labelMap, ['skin']);
  const silhouette = selectLabels(labelMap, [
    'top',
    'bottom',
    'dress',
    'outerwear',
    'shoes',
    'skin',
    'legwear',
    'belt',
    'scarf',
    'accessory',
  ]);
  const levels = estimateLevels(labelMap, silhouette, person.bounds);
  const phoneHand = selectPhoneHand(labelMap, skin, levels);
  const armSkin = findArmSkin(skin, silhouette, phoneHand, levels);
  const trunk = filterMask(silhouette, (_x, _y, index) => armSkin.mask.data[index] === 0);
  const torso = estimateTorso(silhouette, trunk, levels, person.bounds);
  const covering = selectLabels(labelMap, ['dress', 'outerwear']);
  const arms = SIDES.map((side) => estimateArm(silhouette, armSkin, levels, torso, side));
  const face = estimateFace(selectLabels(labelMap, ['skin', 'glasses']), levels, torso);
  return {
    ...levels,
    labelMap,
    matte: person.matte,
    face,
    neckX: (face.left + face.width / 2 + getCenter(torso.shoulders)) / 2,
    torso,
    arms,
    legs: SIDES.map((side) => estimateLeg(trunk, covering, levels, torso, side)),
    armSkin: armSkin.mask,
    hands: filterMask(
      skin,
      (x, y, index) =>
        phoneHand.data[index]! > 0 ||
        (armSkin.mask.data[index]! > 0 && arms.some((arm) => isPastWrist(arm, { x, y }, levels.height))),
    ),
  };
}
