import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export type Photo = { name: string; mimeType: string; buffer: Buffer };

type FixtureName = 'shirt' | 'jeans' | 'dress' | 'boots' | 'jacket' | 'full-body' | 'wall';

/** A drawn photo from e2e/fixtures. No analyzer finds a garment in `wall`. */
export function readPhoto(fixtureName: FixtureName): Photo {
  const name = `${fixtureName}.jpg`;
  return { name, mimeType: 'image/jpeg', buffer: readFileSync(path.join(__dirname, '../fixtures', name)) };
}

/** The shirt photo with a random caption, so that no two are marked as duplicates. */
export async function createUniquePhoto(page: Page): Promise<Photo> {
  const caption = randomUUID();
  const base64 = await page.evaluate(
    async (input) => {
      const bytes = Uint8Array.from(atob(input.base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]), { resizeWidth: 480 });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      canvas.getContext('2d')?.fillText(input.caption, 4, 12);
      return canvas.toDataURL('image/jpeg').replace(/^.*,/, '');
    },
    { base64: readPhoto('shirt').buffer.toString('base64'), caption },
  );
  return { name: `${caption}.jpg`, mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

export function createUniquePhotos(page: Page, photoCount: number): Promise<Photo[]> {
  return Promise.all(Array.from({ length: photoCount }, () => createUniquePhoto(page)));
}

export function createUnreadablePhoto(): Photo {
  return { name: 'unreadable.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
}
