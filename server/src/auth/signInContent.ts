import { html } from '../html/html.ts';
import { renderMessageCard, type Page } from '../html/pageLayout.ts';
import { renderEmail } from '../mail/emailLayout.ts';
import type { Email } from '../mail/mailer.ts';

export function createSignInEmail(to: string, linkUrl: string, lifetimeMinutes: number): Email {
  return {
    to,
    subject: 'Your Hemline sign-in link',
    ...renderEmail({
      heading: 'Your closet is a tap away',
      paragraphs: [
        `Open this email on your phone and tap the button. The link works once, for ${lifetimeMinutes} minutes.`,
      ],
      button: { label: 'Sign in to Hemline', url: linkUrl },
      footer: 'Didn’t ask for this? You can ignore this email. Nobody can sign in without the link.',
    }),
  };
}

export function createOpenAppPage(appUrl: string): Page {
  return {
    title: 'Sign in to Hemline',
    head: html`<meta http-equiv="refresh" content="0;url=${appUrl}" />`,
    body: renderMessageCard(
      'Almost there',
      'Hemline should open by itself. If it doesn’t, tap the button.',
      html`<a class="button" href="${appUrl}">Open Hemline</a>
        <p class="caption">On a computer? Open the email on the phone that has Hemline.</p>`,
    ),
  };
}
