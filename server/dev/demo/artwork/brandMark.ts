import { drawFill, drawLine } from './primitives.ts';

const INK_COLOR = '#1F1D1A';
const ACCENT_COLOR = '#F2C14E';
const CLOTH_COLOR = '#FBF9F5';

const HANGER =
  'M-62,-236 C-62,-316 62,-316 62,-236 C62,-186 0,-190 0,-128 L270,26 C304,48 292,86 254,86 L-254,86 C-292,86 -304,48 -270,26 L0,-128';
const CLOTH = 'M-142,58 L142,58 Q160,58 162,78 L190,272 Q0,336 -190,272 L-162,78 Q-160,58 -142,58 Z';
const HEM_STITCHES = 'M-134,230 Q0,266 134,230';

function createIconDocument(markScale: number, background: string, markup: string): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" fill="none" stroke-linecap="round" stroke-linejoin="round">${background}<g transform="scale(${markScale})">${markup}</g></svg>`,
  );
}

function drawMark(): string {
  return [
    drawLine(HANGER, INK_COLOR, 38),
    drawFill(CLOTH, CLOTH_COLOR),
    drawLine(HEM_STITCHES, INK_COLOR, 16, 1, '30 30.2'),
  ].join('');
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${ACCENT_COLOR}"/>`;
}

export function createAppIcon(): Buffer {
  return createIconDocument(1.1, drawBackground(0), drawMark());
}

/** Android masks the foreground layer to a circle of 61% of its width. */
export function createAdaptiveIconForeground(): Buffer {
  return createIconDocument(0.8, '', drawMark());
}

export function createSplashIcon(): Buffer {
  return createIconDocument(1.05, drawBackground(512), drawMark());
}

/** Android uses only the alpha channel of a notification icon. */
export function createNotificationIcon(): Buffer {
  return createIconDocument(1.45, '', drawLine(HANGER, '#fff', 56) + drawFill(CLOTH, '#fff'));
}
