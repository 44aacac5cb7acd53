import type { Page } from '@playwright/test';
import { getButton, pressButton } from './controls';
import type { Device } from './device';
import type { Photo } from './photos';

/** Opens the add sheet from the closet, whether it is empty or not, or from Review. */
export async function openAddSheet(page: Page): Promise<void> {
  await pressButton(page, /^Add (items|more photos)$/);
}

export async function addGalleryPhotos(device: Device, photos: Photo[]): Promise<void> {
  await openAddSheet(device.page);
  await device.pickPhotos(getButton(device.page, 'Gallery'), photos);
}

export async function addFullBodyPhoto(device: Device, photo: Photo): Promise<void> {
  await openAddSheet(device.page);
  await pressButton(device.page, 'Full-body photo');
  await device.pickPhotos(getButton(device.page, 'Choose from gallery'), [photo]);
}

export async function dragCropCorner(
  page: Page,
  cornerName: string,
  deltaX: number,
  deltaY: number,
): Promise<void> {
  const handle = page.getByRole('slider', { name: cornerName });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The handle "${cornerName}" has no bounding box`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2 + deltaY, { steps: 8 });
  await page.mouse.up();
}
