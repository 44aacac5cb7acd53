import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../../src/limits.ts';
import { UPLOAD_QUOTA } from '../../src/media/uploadService.ts';
import { getQuotaStatus, reserveQuota } from '../../src/quotas/dailyQuota.ts';
import { withUserLock } from '../../src/sync/userTransaction.ts';
import { downloadImage, postMedia, uploadPhoto } from '../support/apiCalls.ts';
import { createPhoto } from '../support/photos.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const RED = [200, 40, 40];
const BLUE = [40, 80, 200];
const COLOR_TOLERANCE = 12;
/** Perceptual rendering stretches print's narrower range. Ignoring the profile is off by more than 30. */
const CMYK_TOLERANCE = 18;

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

/** 60 × 80 and blue, with a red top-left quarter. The HEIC fixtures show the same. */
function createMarkerImage(): Sharp {
  const pixels = Array.from({ length: 60 * 80 }, (_, index) =>
    index % 60 < 30 && index < 60 * 40 ? RED : BLUE,
  );
  return sharp(Buffer.from(pixels.flat()), { raw: { width: 60, height: 80, channels: 3 } });
}

function readFixture(fileName: string): Promise<Buffer> {
  return readFile(new URL(`fixtures/${fileName}`, import.meta.url));
}

function createPlainImage(width: number, height: number, background = 'gray'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function uploadAndDownload(file: Buffer, size?: string): Promise<Buffer> {
  return downloadImage(user, await uploadPhoto(user, file), size);
}

async function readPixel(image: Buffer, left: number, top: number): Promise<number[]> {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

function expectColor(actual: number[], expected: number[], tolerance = COLOR_TOLERANCE): void {
  const differences = expected.map((value, channel) => Math.abs(value - actual[channel]!));
  expect(Math.max(...differences), `${actual} differs from ${expected}`).toBeLessThanOrEqual(tolerance);
}

async function expectUprightMarker(image: Buffer, tolerance?: number): Promise<void> {
  expect(await sharp(image).metadata()).toMatchObject({
    width: 60,
    height: 80,
    space: 'srgb',
    depth: 'uchar',
  });
  expectColor(await readPixel(image, 15, 20), RED, tolerance);
  expectColor(await readPixel(image, 45, 60), BLUE, tolerance);
}

describe('a stored image', () => {
  it.each<[number, (image: Sharp) => Sharp]>([
    [2, (image) => image.flop()],
    [3, (image) => image.rotate(180)],
    [4, (image) => image.flip()],
    [5, (image) => image.flip().rotate(90)],
    [6, (image) => image.rotate(270)],
    [7, (image) => image.flop().rotate(90)],
    [8, (image) => image.rotate(90)],
  ])('is upright for EXIF orientation %i', async (orientation, applySensorOrientation) => {
    const sensorImage = await applySensorOrientation(createMarkerImage()).png().toBuffer();
    const file = await sharp(sensorImage).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer();

    await expectUprightMarker(await uploadAndDownload(file));
  });

  it.each<[string, () => Promise<Buffer>]>([
    ['PNG', () => createMarkerImage().png().toBuffer()],
    ['WebP', () => createMarkerImage().webp().toBuffer()],
    ['AVIF', () => createMarkerImage().avif({ effort: 0 }).toBuffer()],
    ['HEIC', () => readFixture('marker.heic')],
  ])('is read from %s bytes that are named photo.jpg', async (_format, createFile) => {
    await expectUprightMarker(await uploadAndDownload(await createFile()));
  });

  it.each<[string, (image: Sharp) => Sharp]>([
    ['16-bit', (image) => image.toColorspace('rgb16').png()],
    ['Display P3', (image) => image.withIccProfile('p3').jpeg({ quality: 95 })],
  ])('has the sRGB colors of a %s photo', async (_name, convert) => {
    await expectUprightMarker(await uploadAndDownload(await convert(createMarkerImage()).toBuffer()), 5);
  });

  it('has the sRGB colors of a Display P3 HEIC photo', async () => {
    await expectUprightMarker(await uploadAndDownload(await readFixture('marker-display-p3.heic')), 5);
  });

  it('has the sRGB color of a CMYK photo', async () => {
    const file = await createPlainImage(20, 20, '#8A5A38')
      .withIccProfile('cmyk')
      .toColorspace('cmyk')
      .jpeg()
      .toBuffer();

    expectColor(await readPixel(await uploadAndDownload(file), 10, 10), [0x8a, 0x5a, 0x38], CMYK_TOLERANCE);
  });

  it('has three channels for a grayscale photo', async () => {
    const file = await createPlainImage(20, 20, '#777777').toColorspace('b-w').jpeg().toBuffer();

    expect((await sharp(await uploadAndDownload(file)).metadata()).channels).toBe(3);
  });

  it.each(['full', 'thumbnail'])('keeps the transparency around a dark garment at size %s', async (size) => {
    const file = await createPlainImage(20, 20, '#111111')
      .ensureAlpha()
      .extend({ top: 20, bottom: 20, left: 20, right: 20, background: '#0000' })
      .png()
      .toBuffer();

    const image = await uploadAndDownload(file, size);

    expect([(await readPixel(image, 5, 5))[3], (await readPixel(image, 30, 30))[3]]).toEqual([0, 255]);
  });

  it.each(['full', 'thumbnail'])('has no GPS tags at size %s', async (size) => {
    const file = await createMarkerImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();

    expect((await sharp(await uploadAndDownload(file, size)).metadata()).exif).toBeUndefined();
  });

  it.each([
    ['full', 2048],
    ['thumbnail', 480],
  ])('fits size %s into %i pixels', async (size, width) => {
    const file = await createPlainImage(4096, 256).jpeg().toBuffer();

    expect(await sharp(await uploadAndDownload(file, size)).metadata()).toMatchObject({
      width,
      height: width / 16,
    });
  });
});

describe('a refused file', () => {
  const truncate = (file: Buffer): Buffer => file.subarray(0, file.length - 100);

  it.each<[string, () => Promise<Buffer>]>([
    ['empty', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['truncated JPEG', async () => truncate(await createPhoto())],
    ['truncated PNG', async () => truncate(await createMarkerImage().png().toBuffer())],
    ['truncated HEIC', async () => truncate(await readFixture('marker.heic'))],
  ])('is unreadable_image when it is %s', async (_name, createFile) => {
    const response = await postMedia(user, await createFile());

    expect([response.status, response.body.error.code]).toEqual([422, 'unreadable_image']);
  });

  it('is image_too_large above 8 MB', async () => {
    const response = await postMedia(user, Buffer.concat([await createPhoto()], LIMITS.imageBytes + 1));

    expect([response.status, response.body.error.code]).toEqual([413, 'image_too_large']);
  });

  it('is image_too_large above 50 megapixels', async () => {
    const file = await createPlainImage(7100, 7100).jpeg({ optimizeCoding: false }).toBuffer();

    expect((await postMedia(user, file)).body.error.code).toBe('image_too_large');
  });
});

describe('POST /media', () => {
  it('accepts a file of exactly 8 MB', async () => {
    const response = await postMedia(user, Buffer.concat([await createPhoto()], LIMITS.imageBytes));

    expect(response.status).toBe(200);
  });

  it('keeps the first image when an id is repeated', async () => {
    const id = randomUUID();
    const { key } = (await postMedia(user, await createMarkerImage().png().toBuffer(), { id })).body;

    const response = await postMedia(user, await createPhoto(), { id });

    expect(response.body.key).toBe(key);
    await expectUprightMarker(await downloadImage(user, key));
  });

  it('gives two users who send the same id separate keys', async () => {
    const id = randomUUID();
    const first = await postMedia(user, await createPhoto(), { id });

    const second = await postMedia(await user.server.signIn(), await createPhoto(), { id });

    expect(second.body.key).not.toBe(first.body.key);
  });

  it('refuses an upload past the daily limit', async () => {
    await withUserLock(user.server.dependencies, user.id, (transaction) =>
      reserveQuota(transaction, UPLOAD_QUOTA),
    );
    await user.server.pool.query('update daily_quotas set used_count = $1', [LIMITS.uploadsPerDay]);

    const response = await postMedia(user, await createPhoto());

    expect([response.status, response.body.error.code]).toEqual([429, 'upload_limit_reached']);
  });

  it('stores the image when an upload is retried after a storage failure', async () => {
    const id = randomUUID();
    vi.spyOn(user.server.dependencies.mediaStorage, 'put').mockRejectedValueOnce(new Error('ENOSPC'));
    await postMedia(user, await createPhoto(), { id });

    const response = await postMedia(user, await createMarkerImage().png().toBuffer(), { id });

    await expectUprightMarker(await downloadImage(user, response.body.key));
  });

  it('does not count a storage failure toward the daily limit', async () => {
    vi.spyOn(user.server.dependencies.mediaStorage, 'put').mockRejectedValue(new Error('ENOSPC'));
    await postMedia(user, await createPhoto());

    const { remainingCount } = await withUserLock(user.server.dependencies, user.id, (transaction) =>
      getQuotaStatus(transaction, UPLOAD_QUOTA),
    );

    expect(remainingCount).toBe(LIMITS.uploadsPerDay);
  });
});
