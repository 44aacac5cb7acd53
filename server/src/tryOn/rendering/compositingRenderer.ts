import sharp from 'sharp';
import type { HumanParser } from '../../analysis/fullBody/humanParser.ts';
import { parsePerson } from '../../analysis/fullBody/personParsing.ts';
import type { MatteModel } from '../../analysis/matteModel.ts';
import { openRgbaImage, readRgbaImage } from '../../analysis/pixels.ts';
import type { TryOnRenderer } from '../tryOnRenderer.ts';
import { estimateBody } from './body.ts';
import { loadFabric } from './fabric.ts';
import { drawOutfit } from './layering.ts';
import { extractShading } from './shading.ts';

const MAX_RESULT_SIZE = 1280;
const JPEG_QUALITY = 90;
/** In standing heights. Textures near their drawn size do not alias under bilinear sampling. */
const TEXTURE_SIZE = 0.5;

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

      const body = estimateBody(person);
      const textureSize = Math.ceil(TEXTURE_SIZE * body.height);
      const fabrics = await Promise.all(garments.map((garment) => loadFabric(garment, textureSize)));
      const image = { ...photo, data: Buffer.from(photo.data) };
      const canvas = { image, photo, body, shading: await extractShading(photo, body) };
      await drawOutfit(
        canvas,
        fabrics.filter((fabric) => fabric !== null),
      );
      return openRgbaImage(image).jpeg({ quality: JPEG_QUALITY }).toBuffer();
    },
  };
}
