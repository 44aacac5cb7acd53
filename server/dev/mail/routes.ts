import { Router } from 'express';
import { html, type Html } from '../../src/html/html.ts';
import { renderMessageCard, sendPage } from '../../src/html/pageLayout.ts';
import { EXPO_PORT } from '../environment.ts';
import type { ReceivedEmail } from './smtpSink.ts';

const MAX_SHOWN_EMAIL_COUNT = 20;

// prettier-ignore
const INBOX_STYLE = html`<style>
  article { margin-top: 24px; }
  article h2 { font-size: 18px; line-height: 24px; }
  iframe { width: 100%; height: 460px; margin-top: 8px; border: 1px solid var(--border); border-radius: 20px; }
</style>`;

function renderEmailPreview(email: ReceivedEmail, hostname: string): Html {
  const signInToken = email.text.match(/\/auth\/open\?token=([\w-]+)/)?.[1];
  const previewUrl = `http://${hostname}:${EXPO_PORT}/sign-in?token=${signInToken}`;
  return html`<article>
    <h2>${email.subject}</h2>
    <p>To ${email.to} ${signInToken && html`· <a href="${previewUrl}">Sign in to the browser preview</a>`}</p>
    <iframe title="${email.subject}" srcdoc="${`${email.html}<base target="_top">`}"></iframe>
  </article>`;
}

export function createMailRouter(emails: ReceivedEmail[]): Router {
  const router = Router();

  router.get('/dev/mail.json', (_request, response) => {
    response.json(emails);
  });

  router.get('/dev/mail', (request, response) => {
    const newestEmails = emails.slice(-MAX_SHOWN_EMAIL_COUNT).reverse();
    const body =
      emails.length === 0
        ? renderMessageCard('No mail yet', 'Ask for a sign-in link in the app, then reload this page.')
        : html`<h1>Dev inbox</h1>
            ${newestEmails.map((email) => renderEmailPreview(email, request.hostname))}`;
    sendPage(response, { title: 'Hemline dev inbox', head: INBOX_STYLE, body });
  });

  return router;
}
