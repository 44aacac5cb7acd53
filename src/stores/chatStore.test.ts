import { CLOSET_ID } from '../../test/recordFactories';
import { startAppStores } from '../../test/startAppStores';
import { createChatStore } from './chatStore';

it('keeps a question that was being sent when the app closed, marked as failed', async () => {
  const { api, getUserStores } = await startAppStores();
  api.isReachable = false;
  const sending = getUserStores().chatStore.actions.sendMessage({ text: 'Gym?', closetId: CLOSET_ID });

  const restartedStore = createChatStore(getUserStores());

  expect(restartedStore.getState().outgoingMessages).toMatchObject([
    { text: 'Gym?', errorMessage: 'Hemline closed before this was sent.' },
  ]);
  await sending;
});
