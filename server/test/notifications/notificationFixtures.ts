import { createFakePushSender, type FakePushSender } from '../../dev/fakes/fakePushSender.ts';
import type { NotificationType } from '../../src/notifications/schemas.ts';
import { createUpsert, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createTestServer, type TestServer, type TestUser } from '../support/testServer.ts';

export async function createNotificationServer(): Promise<TestServer & { pushSender: FakePushSender }> {
  const pushSender = createFakePushSender();
  return Object.assign(await createTestServer({ pushSender }), { pushSender });
}

export async function registerPushToken(user: TestUser, token = `token-${user.id}`): Promise<void> {
  await user.client.put('/notifications/push-token').send({ token, platform: 'ios' }).expect(204);
}

export async function setChannels(
  user: TestUser,
  type: NotificationType,
  channels: { push?: boolean; email?: boolean },
): Promise<void> {
  const pref = (await pullRecords(user, 'notificationPref')).find((candidate) => candidate.type === type);
  await pushEdit(user, createUpsert('notificationPref', pref!.id, channels, user.server.clock.now()));
}
