import type { Logger } from 'pino';

export type PushMessage = {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
};

export interface PushSender {
  /** Rejects on a failure that a retry can overcome. `invalid_token` means that the app was uninstalled. */
  send(message: PushMessage): Promise<'sent' | 'invalid_token'>;
}

const GATEWAY_TIMEOUT_MS = 10_000;

export function createHttpPushSender(gatewayUrl: string, timeoutMs = GATEWAY_TIMEOUT_MS): PushSender {
  return {
    async send(message) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(message),
        // A followed redirect would turn the POST into a GET and report a lost push as sent.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (response.ok) return 'sent';
      if (response.status === 410) return 'invalid_token';
      throw new Error(`PUSH_GATEWAY_URL responded with status ${response.status}; expected 2xx or 410`);
    },
  };
}

/** Without `gatewayUrl`, pushes are discarded. */
export function createPushSender(gatewayUrl: string | undefined, logger: Logger): PushSender {
  if (gatewayUrl) return createHttpPushSender(gatewayUrl);
  logger.warn('PUSH_GATEWAY_URL is not set, so push notifications are off');
  return { send: () => Promise.resolve('sent') };
}
