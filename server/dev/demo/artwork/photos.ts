/** Synthetic photos composed from the garment images, for tests and benchmarks. */
import sharp, { type OverlayOptions } from 'sharp';

import { getGarmentImagePath } from './garmentImages.ts';
import type { GarmentName } from './garments.ts';
import { drawFill, drawLine, mirrorMarkup, mirrorPath, repeatMarkup } from './primitives.ts';

/** Scenes are laid out on a 3:4 canvas with x = 0 at its center, then scaled to the requested height. */
const SCENE_WIDTH = 900;
const SCENE_HEIGHT = 1200;
const DEFAULT_HEIGHT_PX = 800;
const JPEG_QUALITY = 82;
const SKIN_COLOR = '#d9a583';
const HAIR_COLOR = '#3d2a20';

type SceneBox = { top: number; width: number; height: number };

const WALL = `<linearGradient id="wall" x2="1" y2="1"><stop stop-color="#dedad3"/><stop offset="1" stop-color="#d2cdc4"/></linearGradient><rect x="-450" width="900" height="1200" fill="url(#wall)"/>`;

const FLOORBOARDS = repeatMarkup(6, (boardIndex) => {
  const x = -450 + boardIndex * 150;
  const grain = repeatMarkup(7, (lineIndex) =>
    drawLine(
      `M${x + 12 + lineIndex * 20},0 q${((boardIndex + lineIndex) % 3) * 12 - 12},600 0,1200`,
      '#8d6f4c',
      2,
      0.1,
    ),
  );
  const board = drawFill(`M${x},0 h150 v1200 h-150 Z`, boardIndex % 2 === 0 ? '#d8c2a2' : '#d2ba98');
  return (
    board +
    grain +
    drawLine(`M${x},0 v1200 M${x},${200 + ((boardIndex * 430) % 900)} h150`, '#8d6f4c', 2, 0.4)
  );
});

const STANDING_FIGURE = [
  drawFill('M-450,1050 h900 v150 h-900 Z', '#c3ab8b'),
  drawFill(mirrorPath('M0,52 C60,52 76,110 74,160 Q84,220 56,236 L0,236'), HAIR_COLOR),
  drawFill(mirrorPath('M0,180 L24,180 L26,232 L60,250 L0,300'), '#c8926f'),
  drawFill(mirrorPath('M0,92 Q40,96 50,132 C52,180 28,210 0,212'), SKIN_COLOR),
  drawLine(
    `${mirrorPath('M12,134 Q22,128 33,134 M15,147 L29,147')} M-4,170 Q0,173 4,170`,
    HAIR_COLOR,
    3,
    0.8,
  ),
  drawLine('M-13,184 Q0,193 13,184', '#a8544c', 4),
  mirrorMarkup(
    drawFill(
      'M104,330 L152,318 Q178,420 180,470 Q188,560 184,610 Q196,660 174,680 Q150,670 156,610 Q134,520 134,470 Z',
      SKIN_COLOR,
    ),
    drawFill('M36,1020 h42 v60 h-42 Z', SKIN_COLOR),
    drawFill('M32,1066 Q56,1084 82,1066 Q110,1120 104,1140 Q64,1156 28,1140 Q22,1110 32,1066 Z', '#4a2a18'),
    drawLine('M28,1140 Q64,1156 104,1140', '#211510', 7),
    drawLine('M40,1098 Q62,1090 86,1096', '#8a5a38', 6),
  ),
].join('');

async function createGarmentOverlay(
  garmentName: GarmentName,
  box: SceneBox,
  scale: number,
): Promise<OverlayOptions> {
  const input = await sharp(getGarmentImagePath(garmentName))
    .resize(Math.round(box.width * scale), Math.round(box.height * scale), {
      fit: 'contain',
      background: '#0000',
    })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return {
    input,
    top: Math.round(box.top * scale),
    left: Math.round(((SCENE_WIDTH - box.width) / 2) * scale),
  };
}

async function composePhoto(
  backdrop: string,
  garments: [GarmentName, SceneBox][],
  heightPx: number,
): Promise<Buffer> {
  const scale = heightPx / SCENE_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(SCENE_WIDTH * scale)}" height="${heightPx}" viewBox="${-SCENE_WIDTH / 2} 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}" fill="none">${backdrop}</svg>`;
  const overlays = await Promise.all(garments.map(([name, box]) => createGarmentOverlay(name, box, scale)));
  return sharp(Buffer.from(svg)).composite(overlays).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

/** Returns a 3:4 JPEG of one garment lying on a wooden floor. */
export function composeGarmentPhoto(garmentName: GarmentName, heightPx = DEFAULT_HEIGHT_PX): Promise<Buffer> {
  return composePhoto(FLOORBOARDS, [[garmentName, { top: 100, width: 760, height: 1000 }]], heightPx);
}

/** Returns a 3:4 JPEG of a standing figure in a green polo shirt, blue jeans and brown shoes. */
export function composeFullBodyPhoto(heightPx = DEFAULT_HEIGHT_PX): Promise<Buffer> {
  const garments: [GarmentName, SceneBox][] = [
    ['blue-jeans', { top: 480, width: 260, height: 570 }],
    ['green-polo', { top: 218, width: 340, height: 326 }],
  ];
  return composePhoto(WALL + STANDING_FIGURE, garments, heightPx);
}

/** Returns a 3:4 JPEG that shows no garment. */
export function composeWallPhoto(heightPx = DEFAULT_HEIGHT_PX): Promise<Buffer> {
  return composePhoto(WALL, [], heightPx);
}
