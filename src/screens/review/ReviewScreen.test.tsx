import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/createFakeApi';
import { pressButton, pressCheckbox } from '../../../test/interactions';
import { createItem } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { Item } from '../../types/records';

const shirt = createItem({ status: 'review', name: 'Blue shirt' });
const jeans = createItem({ status: 'review', name: 'Blue jeans', category: 'bottom', garmentType: 'jeans' });
const failedItem = createItem({
  status: 'failed',
  name: '',
  cutoutImageKey: null,
  failureReason: 'no_garment',
});
const processingItem = createItem({ status: 'processing', isProcessing: true, cutoutImageKey: null });

const renderReview = (items: Item[]) => renderApp({ records: { item: items }, route: { name: 'Review' } });

async function getServerItems(app: TestApp): Promise<Item[]> {
  await app.syncNow();
  return app.api.getRecords('item');
}

function findProcessRequests(app: TestApp, item: Item) {
  return app.api.requests.filter(({ route }) => route === `POST /items/${item.id}/process`);
}

it('saves one card and leaves the others', async () => {
  const app = await renderReview([shirt, jeans]);

  await pressButton('Save Blue shirt');

  expect(await getServerItems(app)).toMatchObject([{ status: 'active' }, { status: 'review' }]);
});

it('saves only the ready cards with Save all', async () => {
  const app = await renderReview([shirt, jeans, failedItem, processingItem]);

  await pressButton('Save all 2');

  expect((await getServerItems(app)).map((item) => item.status)).toEqual([
    'active',
    'active',
    'failed',
    'processing',
  ]);
});

it('returns to the closet once everything is saved', async () => {
  await renderReview([shirt, jeans]);

  await pressButton('Save all 2');

  expect(await screen.findByRole('button', { name: 'Blue jeans' })).toBeOnTheScreen();
});

it('brings a discarded card back on Undo', async () => {
  await renderReview([shirt, jeans]);
  await pressButton('Discard Blue shirt');
  expect(screen.queryByText('Blue shirt')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Blue shirt')).toBeOnTheScreen();
});

it('sets a season on the selected cards', async () => {
  const app = await renderReview([shirt, jeans]);
  await pressButton('Select items');
  await pressCheckbox('Blue jeans');

  await pressButton('Edit selected');
  await pressCheckbox('Winter');
  await pressButton('Apply');

  expect(await getServerItems(app)).toMatchObject([{ seasons: [] }, { seasons: ['winter'] }]);
});

it('marks a possible duplicate', async () => {
  await renderReview([
    { ...shirt, status: 'active' },
    { ...jeans, duplicateOfItemId: shirt.id },
  ]);

  expect(screen.getByText('Possible duplicate')).toBeOnTheScreen();
});

it('processes the same photo again on Retry', async () => {
  const app = await renderReview([failedItem]);

  await pressButton('Retry');

  expect(await screen.findByText('Removing background…')).toBeOnTheScreen();
  expect(findProcessRequests(app, failedItem)).toMatchObject([
    { body: { originalImageKey: failedItem.originalImageKey } },
  ]);
});

it('makes a failed card ready with Keep original photo', async () => {
  const app = await renderReview([failedItem]);

  await pressButton('Keep original photo');

  expect(await getServerItems(app)).toMatchObject([{ status: 'review', failureReason: null }]);
});

describe('photo repair', () => {
  it('drops the cutout with Use original photo', async () => {
    const app = await renderReview([shirt]);

    await pressButton('Fix photo of Blue shirt');
    await pressButton('Use original photo');

    expect(await getServerItems(app)).toMatchObject([{ cutoutImageKey: null, name: 'Blue shirt' }]);
  });

  it('sends a replacement photo for the same item', async () => {
    const app = await renderReview([shirt]);

    await pressButton('Fix photo of Blue shirt');
    await pressButton('Replace from gallery');

    await waitFor(() => expect(findProcessRequests(app, shirt)).toHaveLength(1));
    expect(await getServerItems(app)).toHaveLength(1);
  });

  it('keeps the current photo when its replacement is refused', async () => {
    const app = await renderReview([shirt]);
    app.api.handle('POST /media', () => createErrorResponse(422, 'unreadable_image'));
    await pressButton('Fix photo of Blue shirt');
    await pressButton('Replace from gallery');

    await pressButton('Keep current photo');

    expect(screen.getByRole('button', { name: 'Save Blue shirt' })).toBeOnTheScreen();
  });

  it('resizes a rotated copy of the original and sends it for the same item', async () => {
    const app = await renderReview([shirt]);
    await pressButton('Fix photo of Blue shirt');
    await pressButton('Crop or rotate');

    await pressButton('Rotate');
    await pressButton('Cut out again');

    await waitFor(() => expect(findProcessRequests(app, shirt)).toHaveLength(1));
    expect(app.services.photoFiles.preparePhoto).toHaveBeenCalledWith(
      expect.stringContaining(shirt.originalImageKey),
      expect.any(String),
      { rotationDegrees: 90, crop: { x: 0, y: 0, width: 1, height: 1 } },
    );
  });
});

describe('full-body photo', () => {
  const groupFields = { processingMode: 'full_body', fullBodyImageKey: 'full-body' } as const;
  const boundingBox = { x: 0.2, y: 0.2, width: 0.5, height: 0.3 };

  it('groups the garments under their photo', async () => {
    await renderReview([shirt, jeans].map((item) => ({ ...item, ...groupFields, boundingBox })));

    expect(screen.getByRole('img', { name: 'Your photo, with 2 pieces marked' })).toBeOnTheScreen();
  });

  it('adds a missed item to the group', async () => {
    const app = await renderReview([{ ...shirt, ...groupFields, boundingBox }]);

    await pressButton('Add a missed item');
    await pressButton('Cut out this piece');

    expect(await screen.findByText('Removing background…')).toBeOnTheScreen();
    expect((await getServerItems(app))[1]).toMatchObject({
      processingMode: 'single',
      fullBodyImageKey: 'full-body',
    });
  });

  it('never offers to keep the whole person as an item', async () => {
    await renderReview([{ ...failedItem, ...groupFields, failureReason: 'processing_error' }]);

    expect(screen.getByRole('button', { name: 'Crop manually' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Keep original photo' })).toBeNull();
  });
});
