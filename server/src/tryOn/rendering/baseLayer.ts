import { LABEL, type Label } from '../../analysis/fullBody/labels.ts';
import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { Mask } from '../../analysis/pixels.ts';
import { type Arm, createArmSurface, createHandSurface } from './arms.ts';
import type { Body } from './body.ts';
import { type Canvas, copyPixels, drawPanels } from './canvas.ts';
import {
  createProfileSurface,
  createSpan,
  findQuantile,
  interpolateLinear,
  type Point,
  type Profile,
  smoothStep,
  type Surface,
} from './geometry.ts';
import { inpaintRows } from './inpainting.ts';
import { growMask, selectSurroundings } from './maskFilters.ts';
import { filterMask, samplePixels } from './maskSelection.ts';
import { createFrontSurface } from './upperGarments.ts';

/** Covers the soft edge of the replaced clothes, in standing heights. */
const ERASURE_MARGIN = 0.007;
/** What the margin around the replaced clothes must not erase. */
const KEPT_LABELS: number[] = [
  LABEL.top,
  LABEL.bottom,
  LABEL.dress,
  LABEL.outerwear,
  LABEL.shoes,
  LABEL.legwear,
  LABEL.hair,
];
/** For a person who shows no skin, or no bottom. */
const NEUTRAL_COLOR = [120, 115, 112];
/** A limb gets its shadows when it is drawn, so it starts from a lit color instead of the median. */
const LIT_QUANTILE = 0.7;
/** The light across a round limb, from one edge to the other. */
const LIMB_SHADES = [0.84, 0.94, 1.02, 1.05, 1.03, 0.97, 0.9, 0.82];

/** Returns a limb in the color of the pixels with `label`. Its first row is flat, to join the torso. */
export function createLimbTexture({ photo, body: { labelMap } }: Canvas, label: Label): RgbaImage {
  const offsets = samplePixels(labelMap, label).map((index) => index * 4);
  const color = NEUTRAL_COLOR.map((neutral, channel) =>
    offsets.length > 0
      ? findQuantile(
          offsets.map((offset) => photo.data[offset + channel]!),
          LIT_QUANTILE,
        )
      : neutral,
  );
  const shades = [...LIMB_SHADES.map(() => 1), ...LIMB_SHADES];
  const pixels = shades.flatMap((shade) => [...color.map((value) => Math.min(255, value * shade)), 255]);
  return { data: Buffer.from(pixels), width: LIMB_SHADES.length, height: 2 };
}

function drawLimbs(canvas: Canvas, texture: RgbaImage, targets: Surface[], clip?: Mask): Promise<void> {
  const source: Surface = (u, v) => ({ x: u * texture.width, y: 3 * v });
  return drawPanels(
    { ...canvas, shading: null },
    texture,
    targets.map((target) => ({ source, target })),
    clip,
  );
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
  return createArmSurface(arm, body.height, 1.04, -0.001);
}

/** A hand that was in a pocket or a sleeve of the erased clothes is painted, so that its arm has an end. */
function createMissingHands({ arms, height }: Body, erased: Mask): Surface[] {
  const isErased = ({ x, y }: Point): boolean =>
    Boolean(erased.data[Math.round(y) * erased.width + Math.round(x)]);
  return arms
    .filter(({ isHandVisible, elbow, wrist }) => !isHandVisible && isErased(elbow) && isErased(wrist))
    .map((arm) => createHandSurface(arm, height));
}

/** Paints the arms that end in a visible hand over the body, where `clip` covers them. */
export function drawVisibleArms(canvas: Canvas, skinTexture: RgbaImage, clip: Mask): Promise<void> {
  const { arms, shoulder, height } = canvas.body;
  const surfaces = arms.filter(({ isHandVisible }) => isHandVisible).map((arm) => createBareArm(canvas, arm));
  // Fading in below the shoulder avoids a seam against the chest.
  const data = new Uint8Array(clip.data);
  for (let y = 0; y < Math.min(clip.height, shoulder + 0.1 * height); y++) {
    const opacity = smoothStep(shoulder + 0.06 * height, shoulder + 0.1 * height, y);
    for (let index = y * clip.width; index < (y + 1) * clip.width; index++) data[index]! *= opacity;
  }
  return drawLimbs(canvas, skinTexture, surfaces, { ...clip, data });
}

/**
 * Replaces the clothes under `replaced` with background and a plain figure, so that nothing of them
 * shows around the new ones. The legs are bare, or else continue the color of the worn bottom.
 * Resolves to the area that changed.
 */
export async function drawBaseLayer(
  canvas: Canvas,
  skinTexture: RgbaImage,
  replaced: Mask,
  areLegsBare: boolean,
): Promise<Mask> {
  const { photo, body } = canvas;
  const { height, shoulder, waist, hip, labelMap } = body;
  const [grown, background] = await Promise.all([
    growMask(replaced, ERASURE_MARGIN * height),
    selectSurroundings(body.matte, 1.2 * ERASURE_MARGIN * height),
  ]);
  const erased = filterMask(
    grown,
    (_x, _y, index) => replaced.data[index]! > 0 || !KEPT_LABELS.includes(labelMap.data[index]!),
  );
  copyPixels(canvas, inpaintRows(photo, background, 0.01 * height), erased);

  const neck = createNeck(body);
  const chest = createFrontSurface(body.torso.profile, shoulder, hip, 0.03 * height);
  const arms = body.arms.map((arm) => createBareArm(canvas, arm));
  await drawLimbs(canvas, skinTexture, [neck, ...arms, chest], erased);

  const legTexture = areLegsBare ? skinTexture : createLimbTexture(canvas, 'bottom');
  const legs = body.legs.map(({ profile, bareProfile }) =>
    createProfileSurface(areLegsBare ? bareProfile : profile, waist, body.floor - 0.01 * height),
  );
  await drawLimbs(canvas, legTexture, legs, erased);
  await drawLimbs(canvas, skinTexture, createMissingHands(body, erased));
  return erased;
}
