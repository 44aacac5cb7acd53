import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createItem } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

const DISCARD_QUESTION = 'Discard your changes?';
const FRAME_DURATION_MS = 17;

const shirt = createItem({ name: 'Blue shirt' });

async function openCrop(): Promise<void> {
  await renderApp({ records: { item: [shirt] }, route: { name: 'Crop', params: { itemId: shirt.id } } });
  fireEvent(screen.getByLabelText('Photo to crop'), 'load', {
    nativeEvent: { source: { width: 300, height: 400 } },
  });
}

function advanceFrame(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}

async function moveCorner(): Promise<void> {
  fireEvent(screen.getByRole('adjustable', { name: 'Top left corner' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceFrame();
}

it('closes without a question when nothing was changed', async () => {
  await openCrop();

  await pressButton('Close');

  expect(screen.getByRole('tab', { name: 'Closet' })).toBeOnTheScreen();
});

it('asks before closing after a corner was moved', async () => {
  await openCrop();
  await moveCorner();

  await pressButton('Close');

  expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
});

it('asks before closing after a rotation', async () => {
  await openCrop();
  await pressButton('Rotate');

  await pressButton('Close');

  expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
});

it('closes without a question after Reset', async () => {
  await openCrop();
  await moveCorner();
  await pressButton('Reset');
  await advanceFrame();

  await pressButton('Close');

  expect(screen.getByRole('tab', { name: 'Closet' })).toBeOnTheScreen();
});

it('closes without a question when the crop is submitted', async () => {
  await openCrop();
  await moveCorner();

  await pressButton('Cut out again');

  expect(screen.getByRole('tab', { name: 'Closet' })).toBeOnTheScreen();
});
