import type { Response } from 'express';
import { FONT_STYLE } from './fontFaces.ts';
import { html, type Html } from './html.ts';
import { COLORS, FONT_FAMILY } from './theme.ts';

export type Page = {
  title: string;
  /** Extra elements for the head, such as Open Graph tags or a style element. */
  head?: Html;
  /** May use the classes `card`, `button` and `caption`, and the color variables of the style sheet. */
  body: Html;
};

// prettier-ignore
const STYLE_SHEET = html`<style>
  :root {
    --background: ${COLORS.background}; --surface: ${COLORS.surface}; --tile: ${COLORS.tile};
    --border: ${COLORS.border}; --text-primary: ${COLORS.textPrimary};
    --text-secondary: ${COLORS.textSecondary}; --accent: ${COLORS.accent};
    --accent-muted: ${COLORS.accentMuted};
    color-scheme: light;
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; align-items: center; min-height: 100svh; padding: 0 16px 48px;
    background: var(--background); color: var(--text-primary); font: 15px/21px ${FONT_FAMILY};
    overflow-wrap: anywhere;
  }
  body > header { padding: 24px 0; font-size: 20px; font-weight: 700; letter-spacing: -0.4px; }
  body > header span { padding-bottom: 4px; border-bottom: 2px dashed var(--accent); }
  main { width: 100%; max-width: 440px; }
  h1 { font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: -0.5px; }
  p { color: var(--text-secondary); }
  a { color: inherit; }
  .card {
    display: grid; gap: 12px; justify-items: center; margin-top: 8vh; padding: 40px 24px 32px;
    border: 1px solid var(--border); border-radius: 20px; background: var(--surface); text-align: center;
  }
  .emblem { width: 88px; height: 88px; margin-bottom: 8px; padding: 20px; border-radius: 50%; background: var(--accent-muted); }
  .button {
    display: flex; align-items: center; justify-content: center; width: 100%; min-height: 52px;
    margin-top: 12px; padding: 0 24px; border: 0; border-radius: 16px; background: var(--accent);
    color: var(--text-primary); font: inherit; font-size: 16px; font-weight: 700; text-decoration: none;
    cursor: pointer;
  }
  .button:active { opacity: 0.7; }
  .card form { width: 100%; }
  .caption { font-size: 13px; line-height: 18px; }
</style>`;

// prettier-ignore
const HANGER_EMBLEM = html`<svg class="emblem" viewBox="0 0 48 48" aria-hidden="true">
  <path d="M19 13a5 5 0 1 1 7.5 4.3C25 18.2 24 19 24 21.5L5.2 33.6C3.2 34.9 4.1 38 6.5 38h35c2.4 0 3.3-3.1 1.3-4.4L24 21.5"
    fill="none" stroke="${COLORS.textPrimary}" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round" />
</svg>`;

/** The body of a page that says one thing, such as "Link expired". */
export function renderMessageCard(heading: string, message: string, action?: Html): Html {
  return html`<section class="card">
    ${HANGER_EMBLEM}
    <h1>${heading}</h1>
    <p>${message}</p>
    ${action}
  </section>`;
}

/** Pages are addressed by secret tokens, so none is cached or indexed. */
export function sendPage(response: Response, { title, head, body }: Page): void {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content="${COLORS.background}" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE_SHEET} ${head} ${FONT_STYLE}
      </head>
      <body>
        <header><span>Hemline</span></header>
        <main>${body}</main>
      </body>
    </html>`;
  response.set('Cache-Control', 'no-store').type('html').send(page.markup);
}
