import sharp, { type Sharp } from 'sharp';

import { createSvgDocument } from './primitives.ts';

const RENDER_DENSITY_DPI = 108;
const CHANNEL_COUNT = 4;
/** Panels cast shadows on each other. Pixels below this alpha are shadows outside the garment. */
const SHADOW_ALPHA_LIMIT = 120;

/** Shifts and shades pixels along smooth waves, so that mirrored halves differ as real cloth does. */
function applyRipple(source: Buffer, width: number, height: number, amplitude: number): Buffer {
  const output = Buffer.alloc(source.length);
  const readChannel = (x: number, y: number, channel: number): number =>
    source[(y * width + x) * CHANNEL_COUNT + channel] ?? 0;

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const wave =
        Math.sin(x / 24 + y / 70 + 2.4 * Math.sin(y / 130 + x / 170)) * Math.sin(x / 110 - y / 150);
      const sourceX = x + amplitude * (3.5 * Math.sin(y / 115 + x / 260) + 1.1 * Math.sin(y / 27 + x / 60));
      const sourceY = y + amplitude * (3.5 * Math.sin(x / 150 + 1) + 1.4 * wave);
      const [left, top] = [Math.floor(sourceX), Math.floor(sourceY)];
      const [weightX, weightY] = [sourceX - left, sourceY - top];
      const brightness = 1 + amplitude * 0.028 * (wave - 0.4);

      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upper =
          readChannel(left, top, channel) * (1 - weightX) + readChannel(left + 1, top, channel) * weightX;
        const lower =
          readChannel(left, top + 1, channel) * (1 - weightX) +
          readChannel(left + 1, top + 1, channel) * weightX;
        const value = upper * (1 - weightY) + lower * weightY;
        const adjusted =
          channel === 3
            ? ((value - SHADOW_ALPHA_LIMIT) * 255) / (255 - SHADOW_ALPHA_LIMIT)
            : value * brightness;
        output[(y * width + x) * CHANNEL_COUNT + channel] = Math.max(0, Math.min(255, Math.round(adjusted)));
      }
    }
  }
  return output;
}

/** Renders a drawing to a transparent image trimmed to its bounds. `rippleAmplitude` is 0 for rigid objects. */
export async function rasterizeDrawing(markup: string, rippleAmplitude: number): Promise<Sharp> {
  const { data, info } = await sharp(Buffer.from(createSvgDocument(markup)), { density: RENDER_DENSITY_DPI })
    .extend({ top: 12, bottom: 12, background: '#0000' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = applyRipple(data, width, height, rippleAmplitude);
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } }).trim({
    background: '#0000',
    threshold: 1,
  });
}
