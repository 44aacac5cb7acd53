import { LABEL } from '../../analysis/fullBody/labels.ts';
import type { Mask } from '../../analysis/pixels.ts';
import type { Category } from '../../items/vocabulary.ts';
import { fitAccessory } from './accessories.ts';
import { createLimbTexture, drawBaseLayer, drawVisibleArms } from './baseLayer.ts';
import type { Body } from './body.ts';
import { type Canvas, drawPanels, restorePhoto } from './canvas.ts';
import type { Fabric } from './fabric.ts';
import { fitLowerGarment, fitTrouserLegs } from './lowerGarments.ts';
import { filterLabels } from './maskSelection.ts';
import { isWearing, selectReplacedClothes, UPPER_LABELS } from './replacedClothes.ts';
import { fitShoes } from './shoes.ts';
import { fitUpperGarment, isInNeckOpening } from './upperGarments.ts';

/** The waist of a jumpsuit, in fractions of its cutout's height. */
const JUMPSUIT_WAIST = 0.38;

/** Returns what stays in front of every garment: the head, the hands and what they hold. */
function selectForeground(body: Body): Mask {
  const { labelMap, shoulder, height, face, hands } = body;
  const isInFace = (x: number, y: number): boolean =>
    y < Math.min(shoulder, face.top + face.height) + 0.01 * height &&
    Math.abs(x - face.left - face.width / 2) < face.width * 0.6;
  return filterLabels(
    labelMap,
    ['skin', 'hair', 'hat', 'glasses', 'bag', 'background'],
    (x, y, index) =>
      labelMap.data[index] !== LABEL.skin ||
      hands.data[index]! > 0 ||
      isInFace(x, y) ||
      isInNeckOpening(body, x, y),
  );
}

/** Draws `fabrics` on the canvas from the innermost layer to the outermost. */
export async function drawOutfit(canvas: Canvas, fabrics: Fabric[]): Promise<void> {
  const { body } = canvas;
  const selectFabrics = (...categories: Category[]): Fabric[] =>
    categories.flatMap((category) => fabrics.filter((fabric) => fabric.category === category));
  const categories = new Set(fabrics.map(({ category }) => category));
  const replaced = selectReplacedClothes(body, categories);
  const skinTexture = createLimbTexture(canvas, 'skin');
  const erased = await drawBaseLayer(
    canvas,
    skinTexture,
    replaced,
    categories.has('bottom') || categories.has('dress'),
  );

  for (const fabric of selectFabrics('shoes'))
    await drawPanels(canvas, fabric.texture, fitShoes(body, fabric));
  for (const fabric of selectFabrics('bottom'))
    await drawPanels(canvas, fabric.texture, fitLowerGarment(body, fabric));
  for (const fabric of fabrics.filter(({ garmentType }) => garmentType === 'jumpsuit')) {
    await drawPanels(canvas, fabric.texture, fitTrouserLegs(body, fabric, JUMPSUIT_WAIST));
  }
  await restorePhoto(
    canvas,
    filterLabels(body.labelMap, UPPER_LABELS, (_x, y, index) => y < body.knee && replaced.data[index] === 0),
  );

  const hasInnerLayer = categories.has('top') || categories.has('dress') || !isWearing(body, 'outerwear');
  const upperGarments = selectFabrics('dress', 'top', 'outerwear').map((fabric) => ({
    texture: fabric.texture,
    ...fitUpperGarment(body, fabric, fabric.category === 'outerwear' && hasInnerLayer),
  }));
  for (const { texture, front } of upperGarments) await drawPanels(canvas, texture, front);
  // Arms and sleeves go over every front, because an arm can cross the body.
  await drawVisibleArms(canvas, skinTexture, erased);
  await restorePhoto(canvas, body.armSkin);
  for (const { texture, sleeves } of upperGarments) await drawPanels(canvas, texture, sleeves);

  await restorePhoto(canvas, selectForeground(body));
  for (const fabric of selectFabrics('accessory', 'other', 'bag')) {
    await drawPanels(canvas, fabric.texture, fitAccessory(body, fabric));
    await restorePhoto(canvas, body.hands);
  }
}
