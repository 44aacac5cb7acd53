import sharp from 'sharp';
import type { HumanParser } from '../../analysis/fullBody/humanParser.ts';
import { type ParsedPerson, parsePerson } from '../../analysis/fullBody/personParsing.ts';
import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { MatteModel } from '../../analysis/matteModel.ts';
import { openRgbaImage, type PixelRectangle, readRgbaImage } from '../../analysis/pixels.ts';
import type { TryOnGarment, TryOnRenderer } from '../tryOnRenderer.ts';
import { cropImage, cropMask, pasteImage } from './areas.ts';
import { estimateBody } from './body.ts';
import { loadFabric } from './fabric.ts';
import { drawOutfit } from './layering.ts';
import { extractShading } from './shading.ts';

const MAX_RESULT_SIZE = 1280;
const JPEG_QUALITY = 90;
/** In standing heights. Textures near their drawn size do not alias under bilinear sampling. */
const TEXTURE_SIZE = 0.5;

/** Room beside the person for a wide skirt or a bag, in fractions of the person's height. */
const SIDE_MARGIN = 0.12;

/** Returns the full-height strip of the photo in which anything can change. */
function findWorkArea({ bounds, matte }: ParsedPerson): PixelRectangle {
  const margin = Math.ceil(SIDE_MARGIN * bounds.height);
  const left = Math.max(0, bounds.left - margin);
  const right = Math.min(matte.width, bounds.left + bounds.width + margin);
  return { left, top: 0, width: right - left, height: matte.height };
}

async function dressPerson(
  photo: RgbaImage,
  person: ParsedPerson,
  garments: TryOnGarment[],
): Promise<RgbaImage> {
  const body = estimateBody(person);
  const textureSize = Math.ceil(TEXTURE_SIZE * body.height);
  const [shading, fabrics] = await Promise.all([
    extractShading(photo, body),
    Promise.all(garments.map((garment) => loadFabric(garment, textureSize))),
  ]);
  const image = { ...photo, data: Buffer.from(photo.data) };
  await drawOutfit(
    { image, photo, body, shading },
    fabrics.filter((fabric) => fabric !== null),
  );
  return image;
}

export function createCompositingRenderer(matteModel: MatteModel, humanParser: HumanParser): TryOnRenderer {
  return {
    async render(personPhoto, garments) {
      const photo = await readRgbaImage(
        sharp(personPhoto)
          .resize(MAX_RESULT_SIZE, MAX_RESULT_SIZE, { fit: 'inside', withoutEnlargement: true })
          .flatten({ background: 'white' }),
      );
      const person = await parsePerson(matteModel, humanParser, photo);
      if (!person) return null;

      const area = findWorkArea(person);
      const matte = cropMask(person.matte, area);
      const bounds = { ...person.bounds, left: person.bounds.left - area.left };
      pasteImage(
        photo,
        await dressPerson(cropImage(photo, area), { ...person, matte, bounds }, garments),
        area,
      );
      return openRgbaImage(photo)
        .removeAlpha()
        .jpeg({ quality: JPEG_QUALITY, optimizeCoding: false })
        .toBuffer();
    },
  };
}
