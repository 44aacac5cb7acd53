import sharp, { type OverlayOptions } from 'sharp';
import type { EntityRecord } from '../sync/recordSchemas.ts';

export const COLLAGE_SIZE = { width: 1080, height: 1440 };

/** The app's limit on an item's longer side. It also bounds the memory that one layer takes. */
const MAX_LAYER_SIDE_PIXELS = 1.6 * COLLAGE_SIZE.width;
const DEFAULT_BACKGROUND_COLOR = '#F1EEE6';
const GRID_CELL_FILL = 0.86;
const JPEG_OPTIONS = { quality: 88 };

export type CollageLayout = NonNullable<EntityRecord<'outfit'>['collageLayout']>;
export type CollageItemImage = { itemId: string; image: Buffer };

/** An image fitted into a box of pixels and rotated about the box's center. */
type Layer = { image: Buffer; x: number; y: number; maxWidth: number; maxHeight: number; rotation: number };

/** Returns null for a layout that lacks one of the items, as after edits on two devices. */
function getLayoutLayers(itemImages: CollageItemImage[], layout: CollageLayout | null): Layer[] | null {
  const imagesByItemId = new Map(itemImages.map(({ itemId, image }) => [itemId, image]));
  const layers: Layer[] = [];
  for (const { itemId, x, y, width, rotation } of layout?.placements ?? []) {
    const image = imagesByItemId.get(itemId);
    if (!image) continue;
    imagesByItemId.delete(itemId);
    layers.push({
      image,
      x: x * COLLAGE_SIZE.width,
      y: y * COLLAGE_SIZE.height,
      maxWidth: Math.min(width * COLLAGE_SIZE.width, MAX_LAYER_SIDE_PIXELS),
      maxHeight: MAX_LAYER_SIDE_PIXELS,
      rotation,
    });
  }
  return imagesByItemId.size === 0 ? layers : null;
}

function getGridLayers(itemImages: CollageItemImage[]): Layer[] {
  const columnCount = Math.round(Math.sqrt(itemImages.length));
  const cellWidth = COLLAGE_SIZE.width / columnCount;
  const cellHeight = COLLAGE_SIZE.height / Math.ceil(itemImages.length / columnCount);
  return itemImages.map(({ image }, index) => ({
    image,
    x: ((index % columnCount) + 0.5) * cellWidth,
    y: (Math.floor(index / columnCount) + 0.5) * cellHeight,
    maxWidth: cellWidth * GRID_CELL_FILL,
    maxHeight: cellHeight * GRID_CELL_FILL,
    rotation: 0,
  }));
}

async function renderLayer(layer: Layer): Promise<OverlayOptions> {
  const { data, info } = await sharp(layer.image)
    .resize(Math.ceil(layer.maxWidth), Math.ceil(layer.maxHeight), { fit: 'inside' })
    .ensureAlpha()
    .rotate(layer.rotation, { background: '#00000000' })
    .raw()
    .toBuffer({ resolveWithObject: true });

  // sharp refuses an overlay that is larger than the canvas, so the part outside it is cropped first.
  const layerLeft = Math.floor(layer.x - info.width / 2);
  const layerTop = Math.floor(layer.y - info.height / 2);
  const left = Math.max(0, layerLeft);
  const top = Math.max(0, layerTop);
  const width = Math.max(1, Math.min(COLLAGE_SIZE.width, layerLeft + info.width) - left);
  const height = Math.max(1, Math.min(COLLAGE_SIZE.height, layerTop + info.height) - top);
  const input = await sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } })
    .extract({
      left: Math.min(left - layerLeft, info.width - 1),
      top: Math.min(top - layerTop, info.height - 1),
      width,
      height,
    })
    .toBuffer();
  return { input, raw: { width, height, channels: 4 }, left, top };
}

/** Draws the items as the app does from `layout`, or in a grid if `layout` does not place them all. */
export async function composeCollage(
  itemImages: CollageItemImage[],
  layout: CollageLayout | null,
): Promise<Buffer> {
  const layers = getLayoutLayers(itemImages, layout) ?? getGridLayers(itemImages);
  const background = layout?.backgroundColor ?? DEFAULT_BACKGROUND_COLOR;
  return sharp({ create: { ...COLLAGE_SIZE, channels: 3, background } })
    .composite(await Promise.all(layers.map(renderLayer)))
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

/** Converts a collage that the app uploaded to the size and format that the page declares. */
export function convertCollage(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize({ ...COLLAGE_SIZE, fit: 'contain', background: DEFAULT_BACKGROUND_COLOR })
    .flatten({ background: DEFAULT_BACKGROUND_COLOR })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}
