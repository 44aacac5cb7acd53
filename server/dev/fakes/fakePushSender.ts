import type { PushMessage, PushSender } from '../../src/notifications/pushSender.ts';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    async send(message) {
      sentMessages.push(message);
      return 'sent';
    },
  };
}
