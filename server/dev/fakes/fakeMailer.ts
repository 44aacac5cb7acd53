import type { Email, Mailer } from '../../src/mail/mailer.ts';

export interface FakeMailer extends Mailer {
  sentEmails: Email[];
}

export function createFakeMailer(): FakeMailer {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    async send(email) {
      sentEmails.push(email);
    },
  };
}
