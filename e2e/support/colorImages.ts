import type { Page } from '@playwright/test';
import type { Photo } from './photos';

export type Rgb = [red: number, green: number, blue: number];

/** Filled with `color`, except for a white corner, without which the analyzer would find no garment. */
export async function createColorPhoto(page: Page, color: Rgb): Promise<Photo> {
  const base64 = await page.evaluate((fillStyle) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 300, height: 400 });
    const context = Object.assign(canvas.getContext('2d')!, { fillStyle });
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'white';
    context.fillRect(0, 0, 40, 40);
    return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
  }, `rgb(${color.join()})`);
  return { name: 'color.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** Returns the image's size and, for each of `colors`, the fraction of its pixels that are close to it. */
export function measureColors(
  page: Page,
  dataUrl: string,
  colors: Rgb[],
): Promise<{ width: number; height: number; fractions: number[] }> {
  return page.evaluate(
    async (input) => {
      const image = await createImageBitmap(await (await fetch(input.dataUrl)).blob());
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, width, height);
      const fractions = input.colors.map((color) => {
        let pixelCount = 0;
        for (let offset = 0; offset < data.length; offset += 4) {
          if (color.every((value, channel) => Math.abs(value - data[offset + channel]!) < 12))
            pixelCount += 1;
        }
        return pixelCount / (width * height);
      });
      return { width, height, fractions };
    },
    { dataUrl, colors },
  );
}
