import { selectLabels } from '../../analysis/fullBody/labelMap.ts';
import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { Mask } from '../../analysis/pixels.ts';
import { type Arm, createArmSurface } from './arms.ts';
import type { Body } from './body.ts';
import { type Canvas, copyPixels, drawPanels } from './canvas.ts';
import {
  createProfileSurface,
  createSpan,
  findMedian,
  interpolateLinear,
  type Profile,
  smoothStep,
  type Surface,
} from './geometry.ts';
import { inpaintRows } from './inpainting.ts';
import { growMask, invertMask } from './maskFilters.ts';
import { filterMask } from './maskRows.ts';
import { createFrontSurface } from './upperGarments.ts';

/** Covers the soft edge of the replaced clothes, in standing heights. */
const ERASURE_MARGIN = 0.007;
const SAMPLE_STRIDE = 5;
/** For a person who shows no skin, or no bottom. */
const NEUTRAL_COLOR = [120, 115, 112];
/** The light across a round limb, from one edge to the other. */
const LIMB_SHADES = [0.84, 0.94, 1.02, 1.05, 1.03, 0.97, 0.9, 0.82];

/** Returns a limb in the median color of `photo` under `mask`. Its first row is flat, to join the torso. */
function createLimbTexture(photo: RgbaImage, mask: Mask): RgbaImage {
  const offsets: number[] = [];
  for (let index = 0; index < mask.data.length; index += SAMPLE_STRIDE) {
    if (mask.data[index]! > 0) offsets.push(index * 4);
  }
  const color = NEUTRAL_COLOR.map((neutral, channel) =>
    offsets.length > 0 ? findMedian(offsets.map((offset) => photo.data[offset + channel]!)) : neutral,
  );
  const shades = [...LIMB_SHADES.map(() => 1), ...LIMB_SHADES];
  const pixels = shades.flatMap((shade) => [...color.map((value) => Math.min(255, value * shade)), 255]);
  return { data: Buffer.from(pixels), width: LIMB_SHADES.length, height: 2 };
}

function drawLimbs(canvas: Canvas, texture: RgbaImage, targets: Surface[], clip: Mask): Promise<void> {
  const source: Surface = (u, v) => ({ x: u * texture.width, y: 3 * v });
  return drawPanels(
    { ...canvas, shading: null },
    texture,
    targets.map((target) => ({ source, target })),
    clip,
  );
}

function createSkinTexture({ photo, body }: Canvas): RgbaImage {
  return createLimbTexture(photo, selectLabels(body.labelMap, ['skin']));
}

function createNeck({ face, neckX, shoulder, height }: Body): Surface {
  const [top, bottom] = [shoulder - 0.07 * height, shoulder + 0.02 * height];
  const getSpan: Profile = (y) =>
    createSpan(
      interpolateLinear(face.left + face.width / 2, neckX, smoothStep(top, bottom, y)),
      0.028 * height,
    );
  return createProfileSurface(getSpan, top, bottom);
}

function createBareArm({ body }: Canvas, arm: Arm): Surface {
  // An arm whose hand is hidden runs on behind the hip.
  return createArmSurface(arm, body.height, arm.isHandVisible ? 1.04 : 1.2, -0.001);
}

/** Paints the arms that end in a visible hand over the body, where `clip` covers them. */
export function drawVisibleArms(canvas: Canvas, clip: Mask): Promise<void> {
  const { arms, shoulder, height } = canvas.body;
  const surfaces = arms.filter(({ isHandVisible }) => isHandVisible).map((arm) => createBareArm(canvas, arm));
  // Fading in below the shoulder avoids a seam against the chest.
  const data = clip.data.slice();
  for (let y = 0; y < Math.min(clip.height, shoulder + 0.1 * height); y++) {
    const opacity = smoothStep(shoulder + 0.06 * height, shoulder + 0.1 * height, y);
    for (let index = y * clip.width; index < (y + 1) * clip.width; index++) data[index]! *= opacity;
  }
  return drawLimbs(canvas, createSkinTexture(canvas), surfaces, { ...clip, data });
}

/**
 * Replaces the clothes under `replaced` with background and a plain figure, so that nothing of them
 * shows around the new ones. The legs are bare, or else continue the color of the worn bottom.
 * Resolves to the area that changed.
 */
export async function drawBaseLayer(canvas: Canvas, replaced: Mask, areLegsBare: boolean): Promise<Mask> {
  const { photo, body } = canvas;
  const { height, shoulder, waist, hip, labelMap } = body;
  const worn = selectLabels(labelMap, ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'legwear', 'hair']);
  const erased = filterMask(
    await growMask(replaced, ERASURE_MARGIN * height),
    (_x, _y, index) => worn.data[index]! <= replaced.data[index]!,
  );
  const background = await invertMask(await growMask(body.matte, 1.2 * ERASURE_MARGIN * height));
  copyPixels(canvas, inpaintRows(photo, background, 0.01 * height), erased);

  const skinTexture = createSkinTexture(canvas);
  const neck = createNeck(body);
  const chest = createFrontSurface(body.torso.profile, shoulder, hip, 0.03 * height);
  const arms = body.arms.map((arm) => createBareArm(canvas, arm));
  await drawLimbs(canvas, skinTexture, [neck, ...arms, chest], erased);

  const legTexture = areLegsBare ? skinTexture : createLimbTexture(photo, selectLabels(labelMap, ['bottom']));
  const legs = body.legs.map(({ profile, bareProfile }) =>
    createProfileSurface(areLegsBare ? bareProfile : profile, waist, body.floor - 0.01 * height),
  );
  await drawLimbs(canvas, legTexture, legs, erased);
  return erased;
}
