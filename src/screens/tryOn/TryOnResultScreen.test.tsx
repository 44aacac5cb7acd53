import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createItem, createTryOnJob } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { TryOnJob } from '../../types/records';

const shirt = createItem({ name: 'Blue shirt' });
const finishedJob = createTryOnJob({ itemIds: [shirt.id] });

function openResult(fields: Partial<TryOnJob> = {}): Promise<TestApp> {
  return renderApp({
    records: { item: [shirt], tryOnJob: [{ ...finishedJob, ...fields }] },
    route: { name: 'TryOnResult', params: { jobId: finishedJob.id } },
    arrange: ({ api }) =>
      api.handle('GET /tryon/quota', () => ({
        body: { remainingCount: 5, resetsAt: finishedJob.createdAt },
      })),
  });
}

it('replaces the progress with the comparison when the job finishes', async () => {
  const { api, syncNow } = await openResult({ status: 'running', resultImageKey: null });

  api.putRecords({ tryOnJob: [finishedJob] });
  await syncNow();

  expect(screen.getByRole('adjustable', { name: 'Before and after' })).toBeOnTheScreen();
});

it('saves the result to the gallery', async () => {
  const { services } = await openResult();

  await pressButton('Save to gallery');

  expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
  expect(services.gallery.saveImage).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/));
});

it('offers the system settings when the gallery is denied', async () => {
  const { services } = await openResult();
  services.gallery.saveImage.mockResolvedValue('denied');

  await pressButton('Save to gallery');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('discards the result with Undo', async () => {
  await openResult();

  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

it('says when the photo shows no person', async () => {
  await openResult({ status: 'failed', error: 'no_person', resultImageKey: null });

  expect(screen.getByText('No person found in this photo')).toBeOnTheScreen();
});

it('returns to the same items after a timeout', async () => {
  await openResult({ status: 'failed', error: 'timeout', resultImageKey: null });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'What to wear, Blue shirt' })).toBeOnTheScreen();
});

it('pulls a job that this device has not seen, as when a notification opens it', async () => {
  const { api, navigate } = await renderApp({ records: { item: [shirt] } });
  api.putRecords({ tryOnJob: [finishedJob] });

  await navigate({ name: 'TryOnResult', params: { jobId: finishedJob.id } });

  expect(await screen.findByRole('adjustable', { name: 'Before and after' })).toBeOnTheScreen();
});
