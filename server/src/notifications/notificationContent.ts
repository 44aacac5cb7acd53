import { html } from '../html/html.ts';
import { renderMessageCard, type Page } from '../html/pageLayout.ts';
import { renderEmail } from '../mail/emailLayout.ts';
import type { Email } from '../mail/mailer.ts';
import type { EmailRecipient, Subscription } from './notificationRepository.ts';
import type { Notification, NotificationType } from './schemas.ts';

const WORDING: Record<NotificationType, { topic: string; buttonLabel: string }> = {
  weekly_outfit: { topic: 'weekly outfit', buttonLabel: 'Open your stylist' },
  tryon_ready: { topic: 'try-on', buttonLabel: 'See your try-on' },
  product_news: { topic: 'product news', buttonLabel: 'Open Hemline' },
};

export function createNotificationEmail(
  { type, title, body, appPath }: Notification,
  { email, unsubscribeToken }: EmailRecipient,
  publicBaseUrl: string,
): Email {
  const unsubscribeUrl = `${publicBaseUrl}/notifications/unsubscribe?token=${unsubscribeToken}`;
  return {
    to: email,
    subject: title,
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    ...renderEmail({
      heading: title,
      paragraphs: body.split(/\n+/),
      // Mail clients remove links with an app's own scheme, so the button leads through a page.
      button: {
        label: WORDING[type].buttonLabel,
        url: `${publicBaseUrl}/notifications/open?path=${appPath}`,
      },
      footer: `You’re getting this because ${WORDING[type].topic} emails are on in Hemline.`,
      footerLink: { label: 'Unsubscribe', url: unsubscribeUrl },
    }),
  };
}

export function createUnsubscribePage(subscription: Subscription | null): Page {
  const title = 'Unsubscribe from Hemline emails';
  if (!subscription) {
    const message =
      'This link is incomplete or out of date. You can turn emails off in the app, under Settings.';
    return { title, body: renderMessageCard('Link expired', message) };
  }

  const { topic } = WORDING[subscription.type];
  if (!subscription.isEnabled) {
    const message = `We won’t send you ${topic} emails anymore. You can turn them back on in the app, under Settings.`;
    return { title, body: renderMessageCard('You’re unsubscribed', message) };
  }

  // Mail scanners open links, so only this form's POST unsubscribes.
  const form = html`<form method="post"><button class="button">Unsubscribe</button></form>`;
  return {
    title,
    body: renderMessageCard(`Stop ${topic} emails?`, 'Your other notifications stay as they are.', form),
  };
}
