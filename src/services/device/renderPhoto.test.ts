import { ImageManipulator } from 'expo-image-manipulator';
import type { PixelSize } from './deviceServices';
import { renderPhoto } from './renderPhoto';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const JPEG_SOURCE = { uri: 'file:///cache/photo.jpg', header: Buffer.from('\xff\xd8\xff', 'latin1') };

/** Tracks the size as the native context does, and rejects a crop out of bounds as Android does. */
function createFakeContext(sourceSize: PixelSize) {
  let size = sourceSize;
  const context = {
    rotate(degrees: number) {
      size = degrees === 180 ? size : { width: size.height, height: size.width };
    },
    crop({ originX, originY, width, height }: PixelSize & { originX: number; originY: number }) {
      if (originX + width > size.width || originY + height > size.height) {
        throw new RangeError('The crop rectangle exceeds the image');
      }
      size = { width, height };
    },
    resize(targetSize: PixelSize) {
      size = targetSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///cache/out.${format}`, ...size }),
      release: () => {},
    }),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

it('downscales a 48-megapixel photo to 2048 pixels on its longest side', async () => {
  createFakeContext({ width: 6000, height: 8000 });

  expect(await renderPhoto(JPEG_SOURCE)).toMatchObject({ width: 1536, height: 2048 });
});

it('does not enlarge a small photo', async () => {
  createFakeContext({ width: 640, height: 480 });

  expect(await renderPhoto(JPEG_SOURCE)).toMatchObject({ width: 640, height: 480 });
});

it.each([
  ['HEIC', 'jpeg', '\0\0\0\x18ftypheic'],
  ['JPEG', 'jpeg', '\xff\xd8\xff\xe0\0\x10JFIF'],
  ['PNG', 'webp', '\x89PNG\r\n\x1a\n'],
  ['WebP', 'webp', 'RIFF\n\0\0\0WEBP'],
  ['AVIF', 'webp', '\0\0\0\x1cftypavif'],
])('encodes %s bytes under a .jpg name as %s', async (_format, extension, header) => {
  createFakeContext({ width: 640, height: 480 });

  const photo = await renderPhoto({ ...JPEG_SOURCE, header: Buffer.from(header, 'latin1') });

  expect(photo).toMatchObject({ uri: `file:///cache/out.${extension}`, extension });
});

it('crops in fractions of the rotated image', async () => {
  createFakeContext({ width: 1000, height: 600 });

  const photo = await renderPhoto(JPEG_SOURCE, {
    rotationDegrees: 90,
    crop: { x: 0, y: 0, width: 0.5, height: 0.25 },
  });

  expect(photo).toMatchObject({ width: 300, height: 250 });
});

it('keeps a crop inside the image when its origin and size both round up', async () => {
  createFakeContext({ width: 101, height: 101 });

  const photo = await renderPhoto(JPEG_SOURCE, {
    rotationDegrees: 0,
    crop: { x: 0.5, y: 0.5, width: 0.5, height: 0.5 },
  });

  expect(photo).toMatchObject({ width: 50, height: 50 });
});

it('releases the native context when the photo is unreadable', async () => {
  const context = createFakeContext({ width: 1, height: 1 });
  context.renderAsync = () => Promise.reject(new Error('Could not load the image'));

  await expect(renderPhoto(JPEG_SOURCE)).rejects.toThrow('Could not load the image');
  expect(context.release).toHaveBeenCalled();
});
