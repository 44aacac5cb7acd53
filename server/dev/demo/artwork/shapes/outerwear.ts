import { createBretonStripes } from '../fabrics.ts';
import {
  drawBuckle,
  drawButton,
  drawFolds,
  drawHighlight,
  drawInterior,
  drawNeckLabel,
  drawPanel,
  drawSeam,
  drawShadow,
  drawStitches,
  drawStrap,
  drawStud,
  drawZipper,
  drawZipperPull,
  type Fabric,
  flipPath,
  mirrorMarkup,
  mirrorPath,
  repeatMarkup,
  STEEL_COLOR,
  transformMarkup,
} from '../primitives.ts';
import { drawStraightSleeves } from './sleeves.ts';
import { drawHood, drawShirtCollar, drawTorsoShading } from './tops.ts';

const HORN_COLOR = '#4a3223';
const SHOULDER = 'L142,68 C136,120 134,165 146,205';
const CROPPED_BODY = mirrorPath(`M0,104 L48,42 ${SHOULDER} Q140,320 134,424 L0,434`);

function drawLining(fabric: Fabric, liningColor: string): string {
  return (
    drawInterior(
      'M-50,36 L50,36 L60,320 L-60,320 Z',
      { color: liningColor },
      drawSeam('M0,50 L0,320'),
      drawNeckLabel(72),
    ) + drawPanel('M-48,26 Q0,16 48,26 L50,56 Q0,46 -50,56 Z', fabric)
  );
}

/** `spread` widens the lapel's point, and `breakY` is where the lapels cross. */
function drawNotchedLapels(fabric: Fabric, spread: number, breakY: number): string {
  return mirrorMarkup(
    drawPanel(`M46,24 Q70,44 ${90 + spread},104 L66,122 L40,98 Q48,60 46,24 Z`, fabric),
    drawPanel(
      `M40,96 L68,120 L${96 + spread},128 Q${66 + spread},220 -4,${breakY} Q26,190 40,96 Z`,
      fabric,
      drawHighlight(`M48,110 Q34,190 8,${breakY - 24}`, 10, 0.14, 3),
      drawStitches(`M68,125 L${89 + spread},132 Q${61 + spread},216 2,${breakY - 12}`),
    ),
  );
}

function drawFlapPockets(fabric: Fabric, y: number): string {
  return mirrorMarkup(
    drawPanel(
      `M58,${y} L130,${y - 4} L131,${y + 24} L66,${y + 29} Q58,${y + 28} 58,${y + 20} Z`,
      fabric,
      drawStitches(`M58,${y + 5} L130,${y + 1}`),
    ),
  );
}

export function drawBlazer(fabric: Fabric, liningColor: string): string {
  const front = `M48,40 ${SHOULDER} C128,290 130,380 152,500 Q100,520 44,516 C10,500 -10,420 -10,300 Q34,170 48,40 Z`;
  const details = [drawTorsoShading(), drawSeam(mirrorPath('M84,230 Q78,310 84,392'))];
  return [
    drawStraightSleeves(
      fabric,
      'plain',
      repeatMarkup(3, (index) => drawStud(222, 432 + index * 13, 4)),
    ),
    drawInterior('M-60,300 L60,300 L60,502 L-60,502 Z', { color: liningColor }),
    drawLining(fabric, liningColor),
    drawPanel(front, fabric, ...details),
    drawPanel(flipPath(front), fabric, ...details),
    drawStrap('M76,196 L126,190', fabric.color, 12),
    drawFlapPockets(fabric, 392),
    drawNotchedLapels(fabric, 0, 304),
    drawStud(-4, 320, 8),
    drawStud(-4, 380, 8),
  ].join('');
}

export function drawWoolCoat(fabric: Fabric, liningColor: string): string {
  const side = `${SHOULDER} C134,270 128,310 130,350 C150,460 168,620 178,760`;
  const folds = drawFolds(
    'M60,370 Q80,560 86,770 M-80,370 Q-104,560 -112,770 M104,380 Q134,560 146,760 M-10,400 Q-4,600 -14,776',
    16,
  );
  return [
    transformMarkup(
      'translate(0,-5) scale(1,1.07)',
      drawStraightSleeves(fabric, 'plain', drawStrap('M166,440 L238,432', fabric.color, 15)),
    ),
    drawLining(fabric, liningColor),
    drawPanel(`M48,40 ${side} Q90,780 -20,774 L-20,290 Q34,170 48,40 Z`, fabric, drawTorsoShading(), folds),
    drawPanel(
      flipPath(`M48,40 ${side} Q60,784 -52,776 L-48,300 Q26,200 48,40 Z`),
      fabric,
      drawTorsoShading(),
      folds,
      drawStitches('M42,300 L46,776'),
    ),
    drawStrap(mirrorPath('M96,430 L118,514'), fabric.color, 15),
    drawNotchedLapels(fabric, 18, 276),
    repeatMarkup(2, (index) => mirrorMarkup(drawButton(32, 304 + index * 116, 9, HORN_COLOR))),
    drawStrap('M-131,352 Q0,366 131,352', fabric.color, 26),
    drawStrap('M14,362 C40,420 36,480 58,546', fabric.color, 24),
    drawBuckle(0, 360, 34, HORN_COLOR),
  ].join('');
}

export function drawRaincoat(fabric: Fabric): string {
  const shine = drawHighlight('M-92,170 Q-84,300 -108,420 M70,170 Q84,250 72,360', 10, 0.4);
  return [
    drawStraightSleeves(fabric, 'buttoned', drawHighlight('M176,120 Q200,220 206,290', 7, 0.4, 3)),
    drawPanel(
      mirrorPath(`M0,104 L48,42 ${SHOULDER} C142,320 156,480 170,596 Q90,618 0,614`),
      fabric,
      drawTorsoShading(),
      shine,
      drawSeam(mirrorPath('M0,214 Q80,216 140,196')),
      drawStitches(mirrorPath('M168,582 Q90,604 0,600')),
    ),
    mirrorMarkup(drawPanel('M60,440 L132,436 L136,524 Q100,534 62,528 Z', fabric)),
    drawFlapPockets(fabric, 426),
    mirrorMarkup(drawStud(96, 441, 5, HORN_COLOR)),
    drawPanel('M-17,130 L17,130 L17,615 L-17,615 Z', fabric, drawStitches(mirrorPath('M12,130 L12,615'))),
    repeatMarkup(5, (index) => drawStud(0, 180 + index * 92, 7, HORN_COLOR)),
    drawHood(fabric, createBretonStripes('#f6f2e8', '#2c3a58')),
    drawStrap(mirrorPath('M34,128 C40,160 32,190 40,222'), '#f6f2e8', 4),
  ].join('');
}

export function drawPuffer(fabric: Fabric): string {
  const drawBaffle = (centerX: number, y: number, halfWidth: number): string => {
    const [left, right] = [centerX - halfWidth, centerX + halfWidth];
    return drawPanel(
      `M${left + 8},${y} Q${centerX},${y + 10} ${right - 8},${y} Q${right + 8},${y + 36} ${right - 6},${y + 72} Q${centerX},${y + 86} ${left + 6},${y + 72} Q${left - 8},${y + 36} ${left + 8},${y} Z`,
      fabric,
      drawHighlight(`M${left + 18},${y + 32} Q${centerX},${y + 42} ${right - 18},${y + 32}`, 18, 0.2),
      drawShadow(`M${left},${y + 70} Q${centerX},${y + 84} ${right},${y + 70}`, 16, 0.26),
    );
  };
  const sleeve = [
    drawStrap('M182,498 L234,494', '#2d2f26', 26),
    transformMarkup(
      'rotate(-8 150 90)',
      repeatMarkup(5, (index) => drawBaffle(152, 420 - index * 68, 38 + index * 2)),
    ),
    drawPanel(
      'M130,66 C180,76 204,120 210,160 Q170,182 120,176 Z',
      fabric,
      drawHighlight('M160,96 L186,146', 18, 0.2),
    ),
  ];
  return [
    mirrorMarkup(...sleeve),
    repeatMarkup(5, (index) => drawBaffle(0, 404 - index * 68, 152)),
    drawPanel(
      mirrorPath('M0,60 L58,44 Q110,52 140,70 Q152,104 146,138 Q70,152 0,150'),
      fabric,
      drawHighlight('M-124,104 Q0,124 124,104', 20, 0.2),
    ),
    drawInterior('M-58,16 Q0,0 58,16 L50,60 L-50,60 Z', fabric),
    drawPanel(
      mirrorPath('M0,44 Q36,38 59,15 Q74,46 66,78 Q36,104 0,104'),
      fabric,
      drawHighlight('M-54,54 Q0,90 54,54', 14, 0.2),
    ),
    drawZipper(`M0,44 L0,482 ${mirrorPath('M96,352 L108,424')}`, '#8d8c7c'),
    drawZipperPull(0, 56),
  ].join('');
}

export function drawDenimJacket(fabric: Fabric, stitchColor: string): string {
  return [
    drawStraightSleeves(fabric, 'buttoned', drawHighlight('M170,120 Q196,260 200,420', 26, 0.14, 14)),
    drawPanel(
      CROPPED_BODY,
      fabric,
      drawTorsoShading(),
      drawHighlight(mirrorPath('M76,250 L70,410 M30,146 L130,142'), 26, 0.16, 14),
      drawSeam(mirrorPath('M16,164 L138,160 M58,196 L60,428 M98,196 L80,428')),
      drawStitches(
        mirrorPath('M16,159 L138,155 M54,250 L56,428 M98,250 L85,428 M14,104 L14,432'),
        stitchColor,
      ),
      drawSeam('M18,104 L18,432'),
    ),
    mirrorMarkup(
      drawPanel(
        'M46,176 L112,174 L108,244 L79,258 L50,246 Z',
        fabric,
        drawStitches('M51,180 L54,243 L79,253 L104,241 L107,178', stitchColor),
      ),
      drawPanel(
        'M43,168 L115,166 L114,194 L79,208 L44,196 Z',
        fabric,
        drawStitches('M48,170 L48,193 L79,203 L110,191 L110,168', stitchColor),
      ),
      drawStud(79, 191, 6),
    ),
    drawPanel(
      'M-135,416 Q0,430 135,416 L134,450 Q0,464 -134,450 Z',
      fabric,
      drawStitches('M-135,421 Q0,435 135,421 M-134,445 Q0,459 134,445', stitchColor),
    ),
    repeatMarkup(5, (index) => drawStud(0, 148 + index * 73, 6.5)),
    transformMarkup('translate(0,-2) scale(1.15,1.04)', drawShirtCollar(fabric, stitchColor)),
  ].join('');
}

export function drawBikerJacket(fabric: Fabric, liningColor: string): string {
  const sleeveShine = drawHighlight(
    'M172,112 Q196,190 200,256 M170,312 L206,316 M206,366 L212,420',
    8,
    0.3,
    3,
  );
  return [
    drawStraightSleeves(fabric, 'plain', sleeveShine, drawZipper('M216,400 L218,476')),
    drawLining(fabric, liningColor),
    drawPanel(
      mirrorPath(`M0,220 L48,42 ${SHOULDER} Q130,320 138,424 L0,436`),
      fabric,
      drawTorsoShading(),
      drawHighlight('M-96,220 Q-84,290 -100,390 M84,250 Q74,300 82,340', 12, 0.24),
      drawFolds('M-130,300 Q-80,330 -20,322 M130,330 Q90,350 50,346 M-120,260 Q-80,284 -40,280', 7, 1.6),
      drawSeam(mirrorPath('M136,170 Q100,260 106,426')),
      drawZipper(`M44,196 Q24,300 26,436 ${mirrorPath('M76,320 L96,392')} M-112,256 L-56,276`),
    ),
    drawZipperPull(34, 262),
    mirrorMarkup(
      drawZipperPull(77, 320),
      drawStrap('M84,60 L136,76', fabric.color, 14),
      drawStud(124, 72, 4, STEEL_COLOR),
    ),
    mirrorMarkup(
      drawPanel(
        'M46,24 Q84,44 114,104 L70,124 L38,96 Q48,60 46,24 Z',
        fabric,
        drawHighlight('M58,50 L84,100', 10, 0.2, 3),
      ),
      drawStud(98, 101, 4, STEEL_COLOR),
    ),
    drawPanel(
      'M-38,96 L-112,146 Q-60,210 22,246 Q-20,180 -38,96 Z',
      fabric,
      drawHighlight('M-54,126 Q-40,180 -6,220', 12, 0.22),
      drawStitches('M-42,106 L-104,147 Q-58,204 8,234'),
    ),
    drawPanel(
      'M38,96 L118,150 Q76,206 32,262 L2,206 Q28,160 38,96 Z',
      fabric,
      drawHighlight('M54,126 Q46,170 26,210', 12, 0.22),
      drawZipper('M116,150 Q74,206 31,260'),
    ),
    mirrorMarkup(drawStud(94, 150, 4.5, STEEL_COLOR)),
    drawStrap('M-138,432 Q0,446 138,432', fabric.color, 28),
    drawBuckle(-20, 439, 30, STEEL_COLOR),
  ].join('');
}
