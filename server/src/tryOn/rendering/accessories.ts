import type { Body } from './body.ts';
import type { Fabric } from './fabric.ts';
import { createProfileSurface, createSpan, widenProfile } from './geometry.ts';
import type { Panel } from './warping.ts';

/** A box in photo pixels. `alignment` is the share of the item's height that lies above `y`. */
type Placement = { x: number; y: number; maxWidth: number; maxHeight: number; alignment: number };

function choosePlacement(body: Body, { category, garmentType }: Fabric): Placement {
  const { height, face, neckX, shoulder, arms } = body;
  const faceX = face.left + face.width / 2;
  const createPlacement = (
    x: number,
    y: number,
    maxWidth: number,
    maxHeight: number,
    alignment = 0,
  ): Placement => ({
    x,
    y,
    maxWidth: maxWidth * height,
    maxHeight: maxHeight * height,
    alignment,
  });
  switch (garmentType) {
    case 'hat':
      return createPlacement(faceX, face.top + 0.32 * face.height, 0.16, 0.105, 1);
    case 'sunglasses':
      return createPlacement(faceX, face.top + 0.42 * face.height, 0.088, 0.04, 0.5);
    case 'scarf':
    case 'tie':
      return createPlacement(neckX, shoulder, 0.14, 0.24);
    case 'jewelry':
      return createPlacement(neckX, shoulder, 0.07, 0.08);
    default: {
      const { wrist, side } = arms.reduce((lowest, arm) => (arm.wrist.y > lowest.wrist.y ? arm : lowest));
      const size = category === 'bag' ? 0.21 : 0.13;
      return createPlacement(wrist.x + side * 0.01 * height, wrist.y + 0.03 * height, 0.85 * size, size);
    }
  }
}

/** Stretches the lower part of the cutout, which is the front of a coiled belt, around the waist. */
function fitBelt({ torso, waist, height }: Body, { mask }: Fabric): Panel {
  return {
    source: createProfileSurface(
      () => ({ left: 0, right: mask.width }),
      0.5 * mask.height,
      0.9 * mask.height,
    ),
    target: createProfileSurface(
      widenProfile(torso.profile, 0.005 * height),
      waist,
      waist + 0.022 * height,
      0.003 * height,
    ),
  };
}

/** Places a rigid item in its own shape: where it is worn, or else in the lower hand. */
export function fitAccessory(body: Body, fabric: Fabric): Panel[] {
  if (fabric.garmentType === 'belt') return [fitBelt(body, fabric)];
  const { width, height } = fabric.mask;
  const { x, y, maxWidth, maxHeight, alignment } = choosePlacement(body, fabric);
  const scale = Math.min(maxWidth / width, maxHeight / height);
  const top = y - alignment * height * scale;
  return [
    {
      source: createProfileSurface(() => ({ left: 0, right: width }), 0, height),
      target: createProfileSurface(() => createSpan(x, (width * scale) / 2), top, top + height * scale),
      getOpacity: (_x, _y, textureOpacity) => textureOpacity,
    },
  ];
}
