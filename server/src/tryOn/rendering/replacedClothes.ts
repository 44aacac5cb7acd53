import { countPixels } from '../../analysis/fullBody/labelMap.ts';
import { LABEL, type Label } from '../../analysis/fullBody/labels.ts';
import type { Mask } from '../../analysis/pixels.ts';
import type { Category } from '../../items/vocabulary.ts';
import type { Body } from './body.ts';
import { filterLabels } from './maskSelection.ts';

export const UPPER_LABELS: Label[] = ['top', 'dress', 'outerwear', 'scarf', 'accessory', 'belt'];
/** The area, in squared standing heights, from which the person counts as wearing a label. */
const MIN_WORN_AREA = 0.004;

export function isWearing({ labelMap, height }: Body, label: Label): boolean {
  return countPixels(labelMap, LABEL[label]) > MIN_WORN_AREA * height ** 2;
}

/** Tells a cuff beside the hips from the skirt of a dress or coat. */
function isNearWrist({ arms, height }: Body, x: number, y: number): boolean {
  return arms.some(({ wrist }) => y < wrist.y + 0.02 * height && Math.abs(x - wrist.x) < 0.03 * height);
}

/** Returns the worn clothes that garments of `categories` take the place of. */
export function selectReplacedClothes(body: Body, categories: Set<Category>): Mask {
  const { labelMap, height, waist, hip, ankle, neckX } = body;
  const replacesLower = categories.has('bottom') || categories.has('dress');
  const replacesTop = categories.has('top') || categories.has('dress');
  const replacesSleeves = replacesTop || categories.has('outerwear');
  // With no bottom beneath it, the lower part of a dress or coat stays on as a skirt.
  const replacesSkirt = replacesLower || (replacesSleeves && isWearing(body, 'bottom'));
  // New outerwear alone hangs open over the person's own top.
  const keepsFront = !replacesTop && !isWearing(body, 'outerwear');
  const replacesShoes = categories.has('shoes');

  return filterLabels(labelMap, [...UPPER_LABELS, 'bottom', 'legwear', 'shoes'], (x, y, index) => {
    const label = labelMap.data[index];
    if (label === LABEL.bottom || label === LABEL.legwear) return replacesLower;
    // New shoes cover the feet, so only the shaft of a boot has to go.
    if (label === LABEL.shoes) return replacesShoes && y < ankle;
    if (label === LABEL.accessory && y > body.knee) return replacesLower && y < ankle - 0.02 * height;
    const skirtTop = replacesLower && label === LABEL.dress ? waist + 0.01 * height : hip - 0.02 * height;
    const isSkirt = y > skirtTop && !isNearWrist(body, x, y);
    if (isSkirt && label !== LABEL.top) return replacesSkirt;
    return replacesSleeves && !(keepsFront && Math.abs(x - neckX) < 0.07 * height);
  });
}
