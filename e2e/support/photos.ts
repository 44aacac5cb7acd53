import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export type Photo = { name: string; mimeType: string; buffer: Buffer };

const T_SHIRT_PATH = 'M115 0q45 45 90 0l60 22 55 85-52 30-23-34v197H75V103l-23 34-52-30 55-85z';

async function drawPhoto(page: Page, garmentPath: string, caption: string): Promise<Photo> {
  const dataUrl = await page.evaluate(
    (drawing) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The canvas has no 2d context');
      context.fillStyle = '#D8D2C6';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.translate(80, 170);
      context.fillStyle = '#26355D';
      context.fill(new Path2D(drawing.garmentPath));
      context.fillStyle = '#4A5A88';
      context.fillText(drawing.caption, 135, 280);
      return canvas.toDataURL('image/jpeg');
    },
    { garmentPath, caption },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: `${randomUUID()}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** A navy T-shirt on a wall. Each has a different print, so that none is marked as a duplicate. */
export function createGarmentPhoto(page: Page): Promise<Photo> {
  return drawPhoto(page, T_SHIRT_PATH, randomUUID().slice(0, 8));
}

export function createGarmentPhotos(page: Page, photoCount: number): Promise<Photo[]> {
  return Promise.all(Array.from({ length: photoCount }, () => createGarmentPhoto(page)));
}

/** A bare wall, in which no analyzer finds a garment. */
export function createBlankPhoto(page: Page): Promise<Photo> {
  return drawPhoto(page, '', '');
}

export function createUnreadablePhoto(): Photo {
  return { name: 'unreadable.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
}
