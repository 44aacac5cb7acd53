/**
 * SVG building blocks for the garment drawings. A drawing is centered on x = 0, and its paths use absolute
 * "x,y" pairs, so that one half can be mirrored into the other.
 */
import { createHash } from 'node:crypto';

/** `pattern` is the attributes and content of an SVG pattern tile that is painted over `color`. */
export type Fabric = { color: string; pattern?: { attributes: string; content: string } };

export const CANVAS = { x: -320, y: 0, width: 640, height: 820 };
export const SHADOW_COLOR = '#17121c';
export const BRASS_COLOR = '#c9a257';
export const STEEL_COLOR = '#c4c6c9';

const BLUR_RADII = [1, 3, 6, 14] as const;
const COORDINATE_PAIR = /(-?[\d.]+),(-?[\d.]+)/g;
const QUADRATIC_CURVE = /M(\S+),(\S+) Q(\S+),(\S+) (\S+),(\S+)/g;

type BlurRadius = (typeof BLUR_RADII)[number];

export function createSvgDocument(markup: string): string {
  const { x, y, width, height } = CANVAS;
  const filters = BLUR_RADII.map(
    (radius) =>
      `<filter id="blur${radius}" filterUnits="userSpaceOnUse" x="${x}" y="${y}" width="${width}" height="${height}" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}" fill="none" stroke-linejoin="round">${filters.join('')}${markup}</svg>`;
}

function createElementId(content: string): string {
  return `id${createHash('sha1').update(content).digest('hex').slice(0, 10)}`;
}

export function flipPath(path: string): string {
  return path.replace(COORDINATE_PAIR, (_pair, x: string, y: string) => `${-Number(x)},${y}`);
}

/** Returns `path` together with its mirror image. An open path from x = 0 to x = 0 becomes one outline. */
export function mirrorPath(path: string): string {
  return `${path} ${flipPath(path)}`;
}

export function transformMarkup(transform: string, ...markup: string[]): string {
  return `<g transform="${transform}">${markup.join('')}</g>`;
}

export function mirrorMarkup(...markup: string[]): string {
  return markup.join('') + transformMarkup('scale(-1,1)', ...markup);
}

export function repeatMarkup(count: number, drawAtIndex: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawAtIndex(index)).join('');
}

function blurMarkup(radius: BlurRadius, markup: string): string {
  return `<g filter="url(#blur${radius})">${markup}</g>`;
}

export function drawFill(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path: string, color: string, width: number, opacity = 1, dashes = 'none'): string {
  return `<path d="${path}" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-dasharray="${dashes}"/>`;
}

export function drawShadow(path: string, width: number, opacity: number, radius: BlurRadius = 6): string {
  return blurMarkup(radius, drawLine(path, SHADOW_COLOR, width, opacity));
}

export function drawHighlight(path: string, width: number, opacity: number, radius: BlurRadius = 6): string {
  return blurMarkup(radius, drawLine(path, '#fff8ee', width, opacity));
}

/** Draws one piece of cloth with a cast shadow and shaded edges. `details` are clipped to `outline`. */
export function drawPanel(outline: string, fabric: Fabric, ...details: string[]): string {
  const clipId = createElementId(outline);
  const patternId = createElementId(JSON.stringify(fabric));
  const pattern = fabric.pattern
    ? `<pattern id="${patternId}" patternUnits="userSpaceOnUse" ${fabric.pattern.attributes}>${fabric.pattern.content}</pattern>${drawFill(outline, `url(#${patternId})`)}`
    : '';
  return [
    blurMarkup(3, transformMarkup('translate(0,3)', drawFill(outline, SHADOW_COLOR, 0.28))),
    drawFill(outline, fabric.color),
    pattern,
    `<clipPath id="${clipId}"><path d="${outline}"/></clipPath>`,
    `<g clip-path="url(#${clipId})">${drawShadow(outline, 12, 0.17)}${details.join('')}</g>`,
    drawLine(outline, SHADOW_COLOR, 1, 0.24),
  ].join('');
}

/** Draws the inside of a garment, as seen through a neckline or an opening. */
export function drawInterior(outline: string, fabric: Fabric, ...details: string[]): string {
  return drawPanel(outline, fabric, drawFill(outline, SHADOW_COLOR, 0.2), ...details);
}

/** Draws each "M x,y Q x,y x,y" curve of `curves` as a tapered crease with a lit ridge beside it. */
export function drawFolds(curves: string, width = 10, strength = 1): string {
  const creases = [...curves.matchAll(QUADRATIC_CURVE)].map((match) => {
    const [x1 = 0, y1 = 0, controlX = 0, controlY = 0, x2 = 0, y2 = 0] = match.slice(1).map(Number);
    const scale = width / Math.hypot(x2 - x1, y2 - y1);
    const offsetX = (y1 - y2) * scale;
    const offsetY = (x2 - x1) * scale;
    return `M${x1},${y1} Q${controlX + offsetX},${controlY + offsetY} ${x2},${y2} Q${controlX - offsetX},${controlY - offsetY} ${x1},${y1}`;
  });
  const path = creases.join(' ');
  const ridge = transformMarkup(
    `translate(${-width * 0.8},${-width * 0.6})`,
    drawFill(path, '#fff8ee', 0.13 * strength),
  );
  return blurMarkup(width > 12 ? 6 : 3, ridge + drawFill(path, SHADOW_COLOR, 0.17 * strength));
}

export function drawSeam(path: string): string {
  return (
    transformMarkup('translate(1,1.2)', drawLine(path, '#fff', 1.2, 0.16)) +
    drawLine(path, SHADOW_COLOR, 1.3, 0.32)
  );
}

export function drawStitches(path: string, color = SHADOW_COLOR): string {
  return drawLine(path, color, 1.2, color === SHADOW_COLOR ? 0.3 : 0.85, '4 2.5');
}

export function drawStrap(path: string, color: string, width: number): string {
  return [
    transformMarkup('translate(0,2)', drawShadow(path, width + 2, 0.26, 3)),
    drawLine(path, color, width + 2),
    drawLine(path, SHADOW_COLOR, width + 2, 0.28),
    drawLine(path, color, width),
    drawLine(path, '#fff', width * 0.4, 0.06),
  ].join('');
}

export function drawRibbing(path: string, color: string, width: number): string {
  return drawStrap(path, color, width) + drawLine(path, SHADOW_COLOR, width, 0.15, '1.8 3.2');
}

export function drawZipper(path: string, color = STEEL_COLOR): string {
  return drawLine(path, SHADOW_COLOR, 8, 0.5) + drawLine(path, color, 5, 0.95, '1.8 1.4');
}

export function drawZipperPull(x: number, y: number, color = STEEL_COLOR): string {
  return `<rect x="${x - 3.5}" y="${y}" width="7" height="20" rx="3" fill="${color}" stroke="${SHADOW_COLOR}" stroke-opacity="0.5" stroke-width="0.8"/>`;
}

export function drawStud(x: number, y: number, radius: number, color = BRASS_COLOR): string {
  return transformMarkup(
    `translate(${x},${y}) scale(${radius / 10})`,
    `<circle cy="2" r="11" fill="${SHADOW_COLOR}" fill-opacity="0.3"/><circle r="10" fill="${color}"/>`,
    `<circle r="6.8" stroke="${SHADOW_COLOR}" stroke-opacity="0.22" stroke-width="1.2"/>`,
    drawLine('M-8,-2 Q-7,-8 0,-8.5', '#fff', 1.6, 0.5),
  );
}

export function drawButton(x: number, y: number, radius: number, color: string): string {
  const thread = drawLine('M-3,-3 L3,3 M3,-3 L-3,3', SHADOW_COLOR, 1.5, 0.4);
  return (
    drawStud(x, y, radius, color) + transformMarkup(`translate(${x},${y}) scale(${radius / 10})`, thread)
  );
}

export function drawBuckle(x: number, y: number, size: number, color = BRASS_COLOR): string {
  const frame =
    'M-6,-10 L6,-10 Q10,-10 10,-6 L10,6 Q10,10 6,10 L-6,10 Q-10,10 -10,6 L-10,-6 Q-10,-10 -6,-10 M-10,0 L5,0';
  return transformMarkup(
    `translate(${x},${y}) scale(${size / 20})`,
    drawLine(frame, SHADOW_COLOR, 3.6, 0.4),
    drawLine(frame, color, 2.6),
    drawLine(frame, '#fff', 0.7, 0.45),
  );
}

export function drawNeckLabel(y: number): string {
  return (
    drawFill(`M-15,${y} L15,${y} L15,${y + 14} L-15,${y + 14} Z`, '#efe7d6') +
    drawLine(`M-9,${y + 5} L9,${y + 5} M-5,${y + 9} L5,${y + 9}`, '#6b6353', 1.2, 0.7)
  );
}
