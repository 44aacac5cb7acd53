import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { Account } from './account';
import { readPhoto } from './photos';

/** Resolves to the photo's media key. */
export async function addPersonPhoto(account: Account): Promise<string> {
  const imageKey = await account.uploadPhoto(readPhoto('full-body'), 'person');
  await account.saveRecord('personPhoto', { imageKey });
  return imageKey;
}

export async function completeTryOns(
  account: Account,
  request: { personImageKey: string; itemIds: string[] },
  count: number,
): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await account.apiClient.POST('/tryon', { body: { id: randomUUID(), ...request } });
  }
  const getStatuses = async () => (await account.getRecords('tryOnJob')).map((job) => job.status);
  await expect.poll(getStatuses, { timeout: 90_000 }).toEqual(Array(count).fill('done'));
}

export async function openTryOn(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Outfits' }).click();
  await page.getByRole('button', { name: 'Try on' }).click();
}

export async function pickTryOnItem(page: Page, itemName: string): Promise<void> {
  await page.getByRole('button', { name: /What to wear/ }).click();
  await page.getByRole('button', { name: 'Pick items' }).click();
  await page.getByRole('checkbox', { name: itemName }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
}
