import {
  drawButton,
  drawFill,
  drawFolds,
  drawHighlight,
  drawInterior,
  drawLine,
  drawPanel,
  drawRibbing,
  drawSeam,
  drawShadow,
  drawStitches,
  drawStrap,
  drawStud,
  type Fabric,
  mirrorMarkup,
  mirrorPath,
  repeatMarkup,
  SHADOW_COLOR,
} from '../primitives.ts';

const HIP = 'M0,70 L112,62 C128,110 142,160 144,230';

function drawWaistband(fabric: Fabric, stitchColor?: string): string {
  return [
    drawInterior('M-108,34 Q0,20 108,34 L108,60 L-108,60 Z', fabric),
    drawPanel(
      'M-109,34 Q0,56 109,34 L114,64 Q0,88 -114,64 Z',
      fabric,
      drawStitches('M-109,39 Q0,61 109,39 M-113,59 Q0,83 113,59', stitchColor),
    ),
    drawStrap(mirrorPath('M52,41 L54,79 M100,35 L105,72'), fabric.color, 8),
  ].join('');
}

function drawDenimFront(stitchColor: string): string {
  return [
    drawHighlight(mirrorPath('M24,196 L112,170 M26,216 L120,204 M30,238 L110,240'), 4, 0.22, 3),
    drawFolds(mirrorPath('M10,214 Q60,190 116,182 M12,228 Q60,220 118,222'), 6),
    drawShadow(mirrorPath('M58,74 Q64,122 128,126'), 5, 0.4, 3),
    drawSeam(`M0,70 L0,246 ${mirrorPath('M58,72 Q64,124 130,128')}`),
    drawStitches(mirrorPath('M53,74 Q60,130 130,133 M48,74 Q55,135 132,138'), stitchColor),
    drawStitches(
      'M28,76 L28,176 Q26,198 2,204 M23,76 L23,174 Q22,193 2,198 M4,76 L4,244 M-108,86 L-76,90 L-78,112',
      stitchColor,
    ),
    mirrorMarkup(drawStud(54, 84, 3.2), drawStud(122, 131, 3.2)),
  ].join('');
}

function drawTailoredFront(): string {
  return [
    drawSeam(`M0,70 L0,250 ${mirrorPath('M94,66 Q104,120 136,160')}`),
    drawStitches('M24,76 L24,180 Q22,200 2,206'),
    drawFolds(mirrorPath('M56,60 Q64,140 68,230 M4,246 Q26,236 50,206'), 7, 1.4),
  ].join('');
}

export function drawJeans(fabric: Fabric, stitchColor: string): string {
  return [
    drawPanel(
      mirrorPath(
        `${HIP} C146,340 136,440 136,520 C136,600 134,680 134,752 Q90,762 44,754 C42,660 38,580 32,500 C26,400 16,310 0,250`,
      ),
      fabric,
      drawHighlight(mirrorPath('M78,200 Q82,380 86,560'), 48, 0.2, 14),
      drawDenimFront(stitchColor),
      drawFolds(
        'M36,480 Q80,506 130,490 M40,520 Q84,520 124,544 M-34,496 Q-80,490 -128,514 M-40,536 Q-80,550 -126,540 M46,690 Q84,716 132,700 M-46,712 Q-90,690 -132,680 M20,290 Q40,360 70,420 M-22,300 Q-36,370 -60,430',
        8,
      ),
      drawStitches(
        mirrorPath('M44,740 Q90,748 134,738 M6,252 C22,310 32,400 38,500 C44,580 48,660 50,740'),
        stitchColor,
      ),
      drawSeam(mirrorPath('M128,134 C142,240 128,440 129,520 L127,752')),
    ),
    drawWaistband(fabric, stitchColor),
    drawStud(8, 61, 7.5),
  ].join('');
}

/** `hemFlare` is how far each hem extends beyond a straight leg, in canvas units. */
export function drawTrousers(fabric: Fabric, hemFlare: number): string {
  const outerX = 130 + hemFlare;
  const innerX = 46 - hemFlare / 2;
  const creaseX = (outerX + innerX) / 2;
  const crease = mirrorPath(`M66,190 L${creaseX},770`);
  return [
    drawPanel(
      mirrorPath(
        `${HIP} Q${outerX + 6},480 ${outerX},762 Q${creaseX},776 ${innerX},766 Q${innerX - 10},460 0,254`,
      ),
      fabric,
      drawHighlight(mirrorPath(`M54,200 L${creaseX - 12},770`), 20, 0.12),
      drawShadow(mirrorPath(`M74,220 L${creaseX + 8},770`), 10, 0.14),
      drawLine(crease, '#fff', 1.4, 0.2),
      drawTailoredFront(),
      drawFolds(
        `M120,280 Q112,500 ${outerX - 16},740 M-116,340 Q-110,520 ${20 - outerX},760 M-20,290 Q-44,420 -48,560`,
        14,
      ),
      drawStitches(mirrorPath(`M${outerX},744 Q${creaseX},758 ${innerX},748`)),
    ),
    drawWaistband(fabric),
    drawButton(10, 61, 6.5, '#4a3526'),
  ].join('');
}

export function drawLeggings(fabric: Fabric, trimColor: string): string {
  return [
    drawInterior('M-94,36 Q0,22 94,36 L94,70 L-94,70 Z', fabric),
    drawPanel(
      mirrorPath(
        'M0,90 L100,86 C118,140 128,190 124,250 C120,350 102,430 102,490 C108,570 90,660 84,744 L42,746 C38,660 26,570 32,490 C26,400 12,310 0,246',
      ),
      fabric,
      drawHighlight(mirrorPath('M66,150 Q72,320 66,450 Q70,560 62,700'), 22, 0.2, 14),
      drawSeam('M0,100 L0,246'),
      drawLine(
        mirrorPath('M96,104 C112,240 96,400 34,500 M102,106 C118,244 102,408 34,514'),
        trimColor,
        2.4,
        0.9,
      ),
      drawFolds(mirrorPath('M40,706 Q62,718 86,706 M34,530 Q64,544 100,530 M4,240 Q30,230 56,206'), 6),
    ),
    drawPanel(
      'M-95,36 Q0,54 95,36 L104,98 Q0,122 -104,98 Z',
      fabric,
      drawHighlight('M-80,70 Q0,88 80,70', 16, 0.12),
    ),
  ].join('');
}

export function drawDenimShorts(fabric: Fabric, stitchColor: string): string {
  return [
    drawPanel(
      mirrorPath(`${HIP} L156,290 L18,318 L0,250`),
      fabric,
      drawHighlight(mirrorPath('M80,160 L88,290'), 54, 0.2, 14),
      drawDenimFront(stitchColor),
    ),
    mirrorMarkup(
      drawPanel(
        'M13,298 Q90,292 156,268 L162,300 Q92,326 19,330 Z',
        fabric,
        drawLine('M10,314 Q90,310 162,283', '#fff', 36, 0.36),
        drawFolds('M20,316 Q80,316 140,290', 5),
      ),
    ),
    drawWaistband(fabric, stitchColor),
    drawStud(8, 61, 7.5),
  ].join('');
}

export function drawDrawstringShorts(fabric: Fabric): string {
  return [
    drawInterior('M-108,38 Q0,22 108,38 L108,60 L-108,60 Z', fabric),
    drawPanel(
      mirrorPath(`${HIP} L166,340 Q96,370 20,366 L0,254`),
      fabric,
      drawTailoredFront(),
      drawFolds(
        mirrorPath(
          'M24,70 Q28,110 26,150 M80,66 Q92,110 94,170 M96,200 Q104,290 122,356 M50,250 Q54,310 58,366',
        ),
        9,
      ),
      drawStitches(mirrorPath('M163,324 Q96,354 18,350')),
    ),
    drawRibbing('M-112,52 Q0,74 112,52', fabric.color, 32),
    drawStrap(
      'M0,64 C-40,40 -56,90 0,66 C50,44 50,92 0,66 C-14,100 -8,130 -22,160 M0,66 C14,96 12,120 24,146',
      '#f3eee2',
      4.5,
    ),
  ].join('');
}

export function drawPleatedSkirt(fabric: Fabric): string {
  const pleatCount = 18;
  const getWaistX = (index: number): number => -94 + (188 * index) / pleatCount;
  const getHemPoint = (index: number): string => {
    const angle = (index / pleatCount - 0.5) * 0.5;
    return `${(Math.sin(angle) * 860).toFixed(1)},${(Math.cos(angle) * 860 - 300).toFixed(1)}`;
  };
  const getPleat = (start: number, end: number): string =>
    `M${getWaistX(start).toFixed(1)},66 L${getHemPoint(start)} L${getHemPoint(end)} L${getWaistX(end).toFixed(1)},66 Z`;
  const hem = repeatMarkup(pleatCount + 1, (index) => `L${getHemPoint(index)} `);
  return [
    drawInterior('M-90,38 Q0,26 90,38 L90,60 L-90,60 Z', fabric),
    drawPanel(
      `M-94,66 ${hem} L94,66 Z`,
      fabric,
      repeatMarkup(
        pleatCount,
        (index) =>
          drawFill(getPleat(index, index + 0.4), SHADOW_COLOR, 0.22) +
          drawFill(getPleat(index + 0.8, index + 1), '#fff', 0.13),
      ),
      drawHighlight('M-120,250 Q0,300 120,250', 70, 0.12, 14),
    ),
    drawPanel('M-91,38 Q0,54 91,38 L96,68 Q0,86 -96,68 Z', fabric),
  ].join('');
}

export function drawMiniSkirt(fabric: Fabric): string {
  return [
    drawPanel(
      mirrorPath('M0,70 L112,62 C138,140 156,250 170,350 Q90,378 0,376'),
      fabric,
      drawHighlight(mirrorPath('M66,120 L84,340'), 40, 0.12, 14),
      drawFolds('M96,190 Q104,290 124,370 M-60,200 Q-66,290 -72,376 M-118,220 Q-128,300 -138,364', 16),
      drawSeam(mirrorPath('M15,70 L15,378 M66,72 Q72,130 134,140')),
      drawStitches(mirrorPath('M168,336 Q90,364 16,362 M60,74 Q66,136 136,146')),
    ),
    drawWaistband(fabric),
    repeatMarkup(6, (index) => drawStud(0, 61 + index * 55, 7.5)),
  ].join('');
}
