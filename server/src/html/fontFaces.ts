import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { html, type Html } from './html.ts';

const require = createRequire(import.meta.url);

function createFontFace(weight: number): Html {
  const path = require.resolve(
    `@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-${weight}-normal.woff2`,
  );
  // prettier-ignore
  return html`@font-face {
    font-family: Plus Jakarta Sans; font-weight: ${weight};
    src: url(data:font/woff2;base64,${readFileSync(path, 'base64')});
  }`;
}

/**
 * The app's typeface, embedded so that a page needs no second request. It goes last in the head, because
 * some link previews read only the first 32 kB of a page.
 */
// prettier-ignore
export const FONT_STYLE = html`<style>${[400, 700].map(createFontFace)}</style>`;
