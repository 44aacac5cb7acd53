import { act, screen, waitFor } from '@testing-library/react-native';
import { addHours, startOfTomorrow } from 'date-fns';
import { createErrorResponse, type FakeApi } from '../../../test/createFakeApi';
import { pressButton, typeText } from '../../../test/interactions';
import {
  CLOSET_ID,
  createChatMessage,
  createItem,
  createUser,
  type RecordLists,
} from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { getToday } from '../../domain/dates';

type ChatBody = { id: string; text: string };

const shirt = createItem({ name: 'White shirt' });
const sweater = createItem({ name: 'Gray sweater' });
const polo = createItem({ name: 'Green polo' });
const jeans = createItem({ name: 'Blue jeans', category: 'bottom', garmentType: 'jeans' });

function handleChat(api: FakeApi): void {
  api.handle<ChatBody>('POST /chat', ({ body }) => {
    const timeMs = Date.now();
    const question = createChatMessage({
      id: body.id,
      text: body.text,
      createdAt: new Date(timeMs).toISOString(),
    });
    const reply = createChatMessage({
      role: 'assistant',
      text: 'Try the sweater.',
      outfitSuggestion: [sweater.id, jeans.id],
      createdAt: new Date(timeMs + 1).toISOString(),
    });
    api.putRecords({ chatMessage: [question, reply] });
    return { body: { reply } };
  });
}

async function renderStylist({
  records,
  itemId,
  arrange,
}: { records?: RecordLists; itemId?: string; arrange?: (api: FakeApi) => void } = {}): Promise<TestApp> {
  const app = await renderApp({
    records: {
      user: [createUser({ locationMode: 'city', city: 'Leeds' })],
      item: [shirt, sweater, polo, jeans],
      ...records,
    },
    route: { name: 'Tabs', params: { screen: 'Stylist', params: { itemId } } },
    arrange: ({ api }) => {
      api.handle('GET /stylist/suggestion', () => ({
        body: { text: 'A mild day.', outfitSuggestion: [shirt.id, jeans.id] },
      }));
      handleChat(api);
      arrange?.(api);
    },
  });
  await waitFor(() => expect(screen.queryByLabelText('Picking today’s outfit')).toBeNull());
  return app;
}

async function askStylist(text: string): Promise<void> {
  typeText('Message', text);
  await pressButton('Send');
}

function getChatBodies(api: FakeApi): unknown[] {
  return api.requests.filter(({ route }) => route === 'POST /chat').map(({ body }) => body);
}

describe('today’s pick', () => {
  it('appears without a message being sent', async () => {
    const { api } = await renderStylist();

    expect(await screen.findByText('A mild day.')).toBeOnTheScreen();
    expect(getChatBodies(api)).toEqual([]);
  });

  it('is saved as an outfit', async () => {
    const { api } = await renderStylist();

    await pressButton('Save outfit');

    await waitFor(() => expect(api.getRecords('outfit')).toMatchObject([{ itemIds: [shirt.id, jeans.id] }]));
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  it('is logged as worn today', async () => {
    const { api } = await renderStylist();

    await pressButton('Wear today');

    await waitFor(() =>
      expect(api.getRecords('wearLog')).toMatchObject([{ date: getToday(), itemIds: [shirt.id, jeans.id] }]),
    );
  });

  it('goes through every alternative on repeated swaps, then starts again', async () => {
    await renderStylist({
      arrange: (api) =>
        api.handle<{ itemId: string }>('POST /stylist/swap', ({ body }) => ({
          body: { alternativeItemIds: [shirt.id, sweater.id, polo.id].filter((id) => id !== body.itemId) },
        })),
    });

    await pressButton('Swap White shirt');
    await pressButton('Swap Gray sweater');
    await pressButton('Swap Green polo');

    expect(await screen.findByRole('button', { name: 'Swap White shirt' })).toBeOnTheScreen();
  });

  it('says when an item has no alternative', async () => {
    await renderStylist({
      arrange: (api) => api.handle('POST /stylist/swap', () => ({ body: { alternativeItemIds: [] } })),
    });

    await pressButton('Swap Blue jeans');

    expect(await screen.findByText(/Nothing else in Bottoms/)).toBeOnTheScreen();
  });

  it('offers Retry when it fails to load', async () => {
    let removeFailure = (): void => {};
    await renderStylist({
      arrange: (api) =>
        (removeFailure = api.handle('GET /stylist/suggestion', () =>
          createErrorResponse(500, 'internal_error'),
        )),
    });
    await screen.findByText('Retry');
    removeFailure();

    await pressButton(/Retry/);

    expect(await screen.findByText('A mild day.')).toBeOnTheScreen();
  });

  it('gives way to an invitation when the closet is empty', async () => {
    await renderStylist({ records: { item: [] } });

    expect(screen.getByRole('button', { name: 'Go to your closet' })).toBeOnTheScreen();
  });
});

describe('the chat', () => {
  it('shows a question and its reply once each', async () => {
    const { syncNow } = await renderStylist();

    await askStylist('What should I wear?');
    await screen.findByText('Try the sweater.');
    await syncNow();

    expect(screen.getAllByText('What should I wear?')).toHaveLength(1);
    expect(screen.getAllByText('Try the sweater.')).toHaveLength(1);
  });

  it('sends unsent edits before the question', async () => {
    let namesAtQuestion: string[] = [];
    const { api, getUserStores } = await renderStylist();
    api.handle('POST /chat', () => {
      namesAtQuestion = api.getRecords('item').map(({ name }) => name);
      return createErrorResponse(500, 'internal_error');
    });
    api.isReachable = false;
    await act(async () =>
      getUserStores().recordActions.updateRecord('item', shirt.id, { name: 'Linen shirt' }),
    );
    api.isReachable = true;

    await askStylist('What goes with the linen shirt?');

    await waitFor(() => expect(namesAtQuestion).toContain('Linen shirt'));
  });

  it('keeps a failed question and sends it again under the same id', async () => {
    const { api } = await renderStylist();
    const removeFailure = api.handle('POST /chat', () => createErrorResponse(503, 'service_unavailable'));
    await askStylist('What should I wear?');
    await screen.findByText(/Not sent/);
    removeFailure();

    await pressButton('Retry');

    expect(await screen.findByText('Try the sweater.')).toBeOnTheScreen();
    const [firstBody, secondBody] = getChatBodies(api);
    expect(secondBody).toEqual(firstBody);
  });

  it('disables the input while offline', async () => {
    const { setOnline } = await renderStylist();

    await setOnline(false);

    expect(screen.getByText('Stylist needs a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toBeDisabled();
  });

  it('gives the reset time at the daily limit', async () => {
    const resetsAt = addHours(startOfTomorrow(), 3).toISOString();
    await renderStylist({
      arrange: (api) =>
        api.handle('POST /chat', () => createErrorResponse(429, 'chat_limit_reached', resetsAt)),
    });

    await pressButton('My trends');

    expect(
      await screen.findByText(/50 stylist messages\. You can ask again tomorrow at 3:00/),
    ).toBeOnTheScreen();
  });

  it('asks once about the item of "Style this"', async () => {
    const { api } = await renderStylist({ itemId: jeans.id });

    await screen.findByText('Try the sweater.');

    expect(getChatBodies(api)).toMatchObject([
      { text: 'What goes with “Blue jeans”?', itemId: jeans.id, closetId: CLOSET_ID },
    ]);
  });

  it('shows earlier messages on request', async () => {
    const chatMessage = Array.from({ length: 30 }, (_, index) =>
      createChatMessage({ text: `Question ${index}` }),
    );
    await renderStylist({ records: { chatMessage } });
    expect(screen.queryByText('Question 0')).toBeNull();

    await pressButton('Show earlier messages');

    expect(screen.getByText('Question 0')).toBeOnTheScreen();
  });

  it('says when the items of an old suggestion are gone', async () => {
    const reply = createChatMessage({
      role: 'assistant',
      outfitSuggestion: [createItem().id, createItem().id],
    });

    await renderStylist({ records: { chatMessage: [reply] } });

    expect(screen.getByText('These pieces are no longer in your closet')).toBeOnTheScreen();
  });
});
