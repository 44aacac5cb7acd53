/**
 * Renders the committed artwork: `npx tsx dev/demo/artwork/main.ts [garment name...]`. A garment takes several
 * seconds, so arguments limit the run to those garments. The app's assets and the test photos are always rewritten.
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import {
  createAdaptiveIconForeground,
  createAppIcon,
  createNotificationIcon,
  createSplashIcon,
} from './brandMark.ts';
import { getGarmentImagePath } from './garmentImages.ts';
import { CLOTH_DRAWINGS, GARMENT_DRAWINGS, type GarmentName, isGarmentName } from './garments.ts';
import { composeFullBodyPhoto, composeGarmentPhoto, composeWallPhoto } from './photos.ts';
import { rasterizeDrawing } from './rasterize.ts';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../../../', import.meta.url));
const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
const FIXTURE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'e2e/fixtures');
const GARMENT_IMAGE_SIZE_PX = 900;
const GARMENT_ASSET_SIZE_PX = 360;

const APP_GARMENT_NAMES: GarmentName[] = [
  'leather-jacket',
  'floral-dress',
  'blue-shirt',
  'blue-jeans',
  'black-boots',
  'pink-blouse',
  'yellow-raincoat',
  'green-skirt',
  'burgundy-bag',
];

async function writeGarmentImage(name: string): Promise<void> {
  if (!isGarmentName(name)) {
    throw new RangeError(`garment name is "${name}"; expected a key of GARMENT_DRAWINGS`);
  }
  const image = await rasterizeDrawing(GARMENT_DRAWINGS[name](), name in CLOTH_DRAWINGS ? 1 : 0);
  await image
    .resize(GARMENT_IMAGE_SIZE_PX, GARMENT_IMAGE_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 84 })
    .toFile(getGarmentImagePath(name));
}

async function writeAppAssets(): Promise<void> {
  await sharp(createAppIcon()).removeAlpha().toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
  await sharp(createAdaptiveIconForeground()).toFile(path.join(ASSET_DIRECTORY, 'adaptive-icon.png'));
  await sharp(createSplashIcon()).toFile(path.join(ASSET_DIRECTORY, 'splash-icon.png'));
  await sharp(createNotificationIcon())
    .resize(96)
    .toFile(path.join(ASSET_DIRECTORY, 'notification-icon.png'));
  for (const name of APP_GARMENT_NAMES) {
    await sharp(getGarmentImagePath(name))
      .resize(GARMENT_ASSET_SIZE_PX, GARMENT_ASSET_SIZE_PX, { fit: 'inside' })
      .toFile(path.join(ASSET_DIRECTORY, 'garments', `${name}.webp`));
  }
}

async function writeTestPhotos(): Promise<void> {
  const photosByFileName = {
    'shirt.jpg': await composeGarmentPhoto('blue-shirt'),
    'jeans.jpg': await composeGarmentPhoto('blue-jeans'),
    'dress.jpg': await composeGarmentPhoto('navy-dress'),
    'boots.jpg': await composeGarmentPhoto('black-boots'),
    'jacket.jpg': await composeGarmentPhoto('leather-jacket'),
    'wall.jpg': await composeWallPhoto(),
    'full-body.jpg': await composeFullBodyPhoto(1200),
  };
  for (const [fileName, photo] of Object.entries(photosByFileName)) {
    await writeFile(path.join(FIXTURE_DIRECTORY, fileName), photo);
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(GARMENT_DRAWINGS)) {
  await writeGarmentImage(name);
}
await writeAppAssets();
await writeTestPhotos();
