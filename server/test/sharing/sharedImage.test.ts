import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import type { CollageLayout } from '../../src/sharing/composeCollage.ts';
import type { RecordFields } from '../../src/sync/recordRepository.ts';
import { createDeletion, createUpsert, pushEdit } from '../support/apiCalls.ts';
import { createImage, createItem, createOutfit } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import { shareOutfit } from './shareOutfit.ts';

const [RED, GREEN, BLUE, WHITE] = ['#FF0000', '#00FF00', '#0000FF', '#FFFFFF'];

let user: TestUser;
let redItemId: string;
let blueItemId: string;

function createRectangle(background: string, width = 80, height = 20): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
}

async function createColoredItem(color: string): Promise<string> {
  const cutoutImageKey = await createImage(user, 'cutout', await createRectangle(color));
  return (await createItem(user, { cutoutImageKey })).id;
}

/** The red item is at the top, and the blue one in front of it at the bottom unless `bluePlacement` moves it. */
function createLayout(bluePlacement: Partial<CollageLayout['placements'][number]> = {}): CollageLayout {
  return {
    backgroundColor: WHITE,
    placements: [
      { itemId: redItemId, x: 0.5, y: 0.25, width: 0.6, rotation: 0 },
      { itemId: blueItemId, x: 0.5, y: 0.75, width: 0.6, rotation: 0, ...bluePlacement },
    ],
  };
}

async function createSharedOutfit(fields: Partial<RecordFields<'outfit'>>) {
  const outfit = await createOutfit(user, { itemIds: [redItemId, blueItemId], ...fields });
  return { outfitId: outfit.id, token: await shareOutfit(user, outfit.id) };
}

async function createUploadedCollage() {
  const collageImageKey = await createImage(user, 'collage', await createRectangle(GREEN, 60, 80));
  return createSharedOutfit({ collageImageKey, collageLayout: createLayout() });
}

async function downloadImage(token: string): Promise<Buffer> {
  return (await user.server.anonymousClient.get(`/s/${token}/image`).expect(200)).body;
}

/** Reads the colors at canvas fractions. Each channel is rounded to 00 or FF, which removes the JPEG error. */
async function readColors(token: string, ...points: [x: number, y: number][]): Promise<string[]> {
  const { data, info } = await sharp(await downloadImage(token))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    return `#${[...data.subarray(offset, offset + 3)].map((value) => (value > 127 ? 'FF' : '00')).join('')}`;
  });
}

beforeEach(async () => {
  user = await createTestUser();
  redItemId = await createColoredItem(RED);
  blueItemId = await createColoredItem(BLUE);
});

describe('GET /s/:token/image', () => {
  it('is a JPEG of the size that the page declares', async () => {
    const { token } = await createUploadedCollage();

    const metadata = await sharp(await downloadImage(token)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 1440 });
  });

  it('shows the uploaded collage', async () => {
    const { token } = await createUploadedCollage();

    expect(await readColors(token, [0.5, 0.25])).toEqual([GREEN]);
  });

  it('draws the stored layout when there is no uploaded collage', async () => {
    const { token } = await createSharedOutfit({ collageLayout: createLayout() });

    expect(await readColors(token, [0.5, 0.25], [0.5, 0.5], [0.5, 0.75])).toEqual([RED, WHITE, BLUE]);
  });

  it('rotates an item clockwise about its center', async () => {
    const { token } = await createSharedOutfit({ collageLayout: createLayout({ rotation: 45 }) });

    expect(await readColors(token, [0.66, 0.87], [0.34, 0.87])).toEqual([BLUE, WHITE]);
  });

  it('draws later placements in front', async () => {
    const { token } = await createSharedOutfit({ collageLayout: createLayout({ y: 0.25 }) });

    expect(await readColors(token, [0.5, 0.25])).toEqual([BLUE]);
  });

  it.each([
    { x: 0, y: 0, width: 2, rotation: 30 },
    { x: 1, y: 1, width: 2, rotation: -120 },
    { x: 1, y: 1, width: 0.0001, rotation: 0 },
    { x: 0, y: 0, width: 0.0001, rotation: 45 },
  ])('accepts the extreme placement %o', async (placement) => {
    const { token } = await createSharedOutfit({ collageLayout: createLayout(placement) });

    expect(await readColors(token, [0.22, 0.29])).toEqual([RED]);
  });

  it('shows every item of an outfit without a layout', async () => {
    const { token } = await createSharedOutfit({ collageLayout: null });

    expect(await readColors(token, [0.5, 0.25], [0.5, 0.75])).toEqual([RED, BLUE]);
  });

  it('shows a changed layout in place of the uploaded collage', async () => {
    const { outfitId, token } = await createUploadedCollage();
    await downloadImage(token);

    await pushEdit(user, createUpsert('outfit', outfitId, { collageLayout: createLayout({ y: 0.5 }) }));

    expect(await readColors(token, [0.5, 0.5], [0.5, 0.75])).toEqual([BLUE, WHITE]);
  });

  it('stops showing a deleted item', async () => {
    const { token } = await createUploadedCollage();
    await downloadImage(token);

    await pushEdit(user, createDeletion('item', blueItemId));

    expect(await readColors(token, [0.5, 0.25], [0.5, 0.75])).toEqual([RED, WHITE]);
  });

  it('shows the background when every item is deleted', async () => {
    const { token } = await createUploadedCollage();

    await pushEdit(user, createDeletion('item', redItemId));
    await pushEdit(user, createDeletion('item', blueItemId));

    expect(await readColors(token, [0.5, 0.25], [0.5, 0.75])).toEqual([WHITE, WHITE]);
  });
});
