import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { openAccount, type Account } from './account';

export type Mail = { to: string; subject: string; text: string; html: string };
export type Push = { token: string; platform: string; title: string; body: string; url: string };

export type DevServer = {
  url: string;
  /** Creates a user with an empty "My Closet". */
  createAccount(email?: string): Promise<Account>;
  /** Creates a user with a private copy of the demo wardrobe. */
  createDemoAccount(): Promise<Account>;
  /** Oldest first. */
  getMails(email: string): Promise<Mail[]>;
  getPushes(): Promise<Push[]>;
  /** Returns the link in the latest sign-in email to `email`. */
  getSignInLink(email: string): Promise<string>;
  /** Requests a sign-in email through the API and returns its link. */
  requestSignInLink(email: string): Promise<string>;
  /** Sets the forecast for `city`, or else for everywhere; `null` is an outage. It outlives the test. */
  setWeather(forecast: object[] | null, city?: string): Promise<void>;
};

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export function connectDevServer(page: Page, url: string): DevServer {
  async function sendRequest(method: string, path: string, body?: unknown) {
    return page.request.fetch(url + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      data: body === undefined ? undefined : Buffer.from(JSON.stringify(body)),
      timeout: 90_000,
      failOnStatusCode: true,
    });
  }

  const server: DevServer = {
    url,

    async createAccount(email = createUniqueEmail()) {
      const link = await server.requestSignInLink(email);
      return openAccount(page, url, new URL(link).searchParams.get('token') ?? '');
    },

    async createDemoAccount() {
      const response = await sendRequest('POST', '/dev/demo-sign-in', { email: createUniqueEmail() });
      return openAccount(page, url, (await response.json()).token);
    },

    async getMails(email) {
      const mails: Mail[] = await (await sendRequest('GET', '/dev/mail.json')).json();
      return mails.filter((mail) => mail.to === email);
    },

    getPushes: async () => (await sendRequest('GET', '/dev/push.json')).json(),

    async getSignInLink(email) {
      const mails = await server.getMails(email);
      const links = mails.flatMap((mail) => mail.text.match(/http\S+\/auth\/open\S+/) ?? []);
      expect(links, `sign-in links sent to ${email}`).not.toHaveLength(0);
      return links.at(-1) ?? '';
    },

    async requestSignInLink(email) {
      await sendRequest('POST', '/auth/email', { email });
      return server.getSignInLink(email);
    },

    async setWeather(forecast, city) {
      await sendRequest('PUT', `/dev/weather?${new URLSearchParams(city ? { city } : {})}`, forecast);
    },
  };
  return server;
}
