import {
  drawButton,
  drawFolds,
  drawHighlight,
  drawInterior,
  drawLine,
  drawNeckLabel,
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
  STEEL_COLOR,
  transformMarkup,
} from '../primitives.ts';
import { createRibKnit } from '../fabrics.ts';
import { drawBentSleeve, drawShortSleeves, drawStraightSleeve, drawStraightSleeves } from './sleeves.ts';

const PEARL_COLOR = '#f3eee2';
const SHOULDER_AND_SIDE = 'L140,70 C134,120 132,165 144,205 C138,290 138,380';
const STRAIGHT_BODY = mirrorPath(`M0,102 C36,102 54,78 58,42 ${SHOULDER_AND_SIDE} 146,478 Q70,490 0,488`);
const GATHERED_BODY = mirrorPath(
  `M0,102 C36,102 54,78 58,42 ${SHOULDER_AND_SIDE} 144,410 Q144,440 128,454 L0,460`,
);
const SHIRT_BODY = mirrorPath(`M0,104 L48,44 ${SHOULDER_AND_SIDE} 146,462 C110,470 90,520 0,522`);

export function drawTorsoShading(): string {
  return [
    drawHighlight('M-70,130 Q-30,260 -50,440 M70,130 L66,220', 56, 0.09, 14),
    drawShadow(mirrorPath('M146,190 Q130,320 146,520'), 26, 0.15, 14),
    drawFolds('M138,200 Q104,240 84,330 M-138,206 Q-110,260 -102,350 M-40,290 Q-56,390 -44,490', 16),
    drawFolds(
      'M136,370 Q80,420 10,430 M-136,400 Q-104,432 -60,444 M136,196 Q116,190 96,160 M-136,198 Q-112,196 -92,172 M130,420 Q104,446 62,456',
      8,
    ),
  ].join('');
}

function drawCrewNeckline(fabric: Fabric, body: string): string {
  return [
    drawInterior('M-58,44 Q0,62 58,44 L58,120 L-58,120 Z', fabric, drawNeckLabel(66)),
    drawRibbing('M-58,46 Q0,64 58,46', fabric.color, 12),
    body,
    drawRibbing('M-59,42 C-54,82 -34,104 0,104 C34,104 54,82 59,42', fabric.color, 14),
  ].join('');
}

function drawJerseyBody(fabric: Fabric): string {
  const hem = drawStitches(mirrorPath('M0,474 Q70,476 146,464 M0,470 Q70,472 146,460'));
  return drawCrewNeckline(fabric, drawPanel(STRAIGHT_BODY, fabric, drawTorsoShading(), hem));
}

function drawRibbedHem(fabric: Fabric): string {
  return drawRibbing('M-129,468 Q0,480 129,468', fabric.color, 40);
}

function drawSweaterSleeves(fabric: Fabric, body: string): string {
  return (
    transformMarkup('scale(-1,1)', drawStraightSleeve(fabric, 'ribbed')) +
    body +
    drawBentSleeve(fabric, 'ribbed')
  );
}

export function drawShirtCollar(fabric: Fabric, stitchColor?: string): string {
  return [
    drawInterior(
      'M-46,26 Q0,18 46,26 L40,70 L0,106 L-40,70 Z',
      fabric,
      drawSeam('M-46,48 Q0,40 46,48'),
      drawNeckLabel(54),
    ),
    mirrorMarkup(
      drawPanel(
        'M44,24 Q62,40 72,62 Q70,104 54,138 Q24,122 1,102 Q38,72 44,24 Z',
        fabric,
        drawHighlight('M48,36 Q44,80 14,104', 8, 0.2, 3),
        drawStitches('M67,60 Q65,100 52,131 Q28,118 8,101', stitchColor),
      ),
    ),
  ].join('');
}

export function drawTShirt(fabric: Fabric): string {
  return drawShortSleeves(fabric) + drawJerseyBody(fabric);
}

export function drawLongSleeve(fabric: Fabric): string {
  return drawStraightSleeves(fabric, 'plain') + drawJerseyBody(fabric);
}

export function drawShirt(fabric: Fabric): string {
  return [
    drawStraightSleeves(fabric, 'buttoned'),
    drawPanel(
      SHIRT_BODY,
      fabric,
      drawTorsoShading(),
      drawSeam(mirrorPath('M60,74 L137,96')),
      drawStitches(mirrorPath('M146,456 C108,464 88,514 0,516')),
    ),
    drawPanel('M44,182 L108,182 L108,246 L76,258 L44,246 Z', fabric, drawStitches('M44,196 L108,196')),
    drawPanel('M-12,100 L12,100 L12,522 L-12,522 Z', fabric, drawStitches(mirrorPath('M8,100 L8,522'))),
    repeatMarkup(6, (index) => drawButton(0, 136 + index * 66, 5.5, PEARL_COLOR)),
    drawShirtCollar(fabric),
  ].join('');
}

export function drawPolo(fabric: Fabric): string {
  return [
    drawShortSleeves(fabric),
    mirrorMarkup(
      drawRibbing('M240,197 Q208,229 166,243', fabric.color, 16),
      drawLine('M241,199 Q209,231 167,245', PEARL_COLOR, 3),
    ),
    drawPanel(STRAIGHT_BODY, fabric, drawTorsoShading(), drawStitches(mirrorPath('M0,474 Q70,476 146,464'))),
    drawPanel('M-14,100 L14,100 L14,222 L-14,222 Z', fabric, drawStitches('M-14,208 L14,208')),
    repeatMarkup(3, (index) => drawButton(0, 126 + index * 32, 5.5, PEARL_COLOR)),
    drawShirtCollar(fabric, PEARL_COLOR),
  ].join('');
}

export function drawBlouse(fabric: Fabric): string {
  const sleeve = drawPanel(
    'M120,72 C176,70 190,160 212,260 C232,340 252,420 216,452 L172,456 C140,430 140,320 116,200 Z',
    fabric,
    drawFolds(
      'M184,456 Q160,380 164,270 M198,456 Q200,360 180,220 M210,452 Q230,400 208,310 M134,80 Q160,130 164,210',
      9,
      1.5,
    ),
  );
  const bow = drawPanel(
    'M0,104 C30,74 82,92 78,126 C72,158 26,136 0,108 Z',
    fabric,
    drawFolds('M4,106 Q36,106 66,126', 7, 2),
  );
  return [
    mirrorMarkup(
      sleeve,
      drawStrap('M170,468 L218,464', fabric.color, 28),
      drawStud(206, 466, 4, PEARL_COLOR),
    ),
    drawInterior('M-44,44 Q0,52 44,44 L0,120 Z', fabric),
    drawPanel(
      mirrorPath(
        'M0,104 Q36,84 44,44 L124,72 C120,130 122,170 132,205 C122,300 130,390 146,462 Q80,500 0,492',
      ),
      fabric,
      drawHighlight(mirrorPath('M76,120 Q70,260 90,440'), 24, 0.24, 14),
      drawFolds(
        'M50,150 Q50,330 70,490 M-60,170 Q-74,330 -62,490 M104,230 Q104,360 122,480 M-108,250 Q-104,380 -120,480 M0,260 Q-8,380 6,496',
        14,
        1.3,
      ),
    ),
    drawStrap('M-44,44 Q-36,86 0,104 Q36,86 44,44', fabric.color, 15),
    drawPanel('M-2,108 C-16,170 -40,220 -46,276 L-12,300 C-10,230 4,170 4,108 Z', fabric),
    drawPanel('M-2,108 C6,170 14,220 22,270 L54,246 C40,200 20,160 6,108 Z', fabric),
    mirrorMarkup(bow),
    drawPanel('M-11,94 Q0,90 11,94 L9,120 Q0,124 -9,120 Z', fabric),
  ].join('');
}

export function drawSweater(fabric: Fabric): string {
  const body = drawCrewNeckline(fabric, drawPanel(GATHERED_BODY, fabric, drawTorsoShading()));
  return drawSweaterSleeves(fabric, drawRibbedHem(fabric) + body);
}

export function drawTurtleneck(fabric: Fabric): string {
  return [
    drawStraightSleeves(fabric, 'ribbed'),
    drawRibbedHem(fabric),
    drawPanel(GATHERED_BODY, fabric, drawTorsoShading()),
    drawInterior('M-50,12 Q0,-2 50,12 L50,40 L-50,40 Z', fabric),
    drawPanel(
      'M-51,11 Q0,32 51,11 Q54,50 62,82 Q0,130 -62,82 Q-54,50 -51,11 Z',
      createRibKnit(fabric.color),
      drawFolds('M-50,50 Q0,80 48,58', 8),
    ),
  ].join('');
}

export function drawCardigan(fabric: Fabric): string {
  return [
    drawStraightSleeves(fabric, 'ribbed'),
    drawInterior('M-56,44 Q0,58 56,44 L40,250 L-40,250 Z', fabric, drawNeckLabel(68)),
    drawRibbing('M-56,48 Q0,62 56,48', fabric.color, 14),
    drawRibbedHem(fabric),
    drawPanel(
      mirrorPath(`M0,240 Q44,140 56,42 ${SHOULDER_AND_SIDE} 144,410 Q144,440 128,454 L0,460`),
      fabric,
      drawTorsoShading(),
    ),
    mirrorMarkup(
      drawPanel('M46,352 L114,350 L114,424 Q80,432 46,426 Z', fabric),
      drawRibbing('M46,356 L114,354', fabric.color, 15),
    ),
    drawRibbing('M56,42 Q44,140 0,240', fabric.color, 22),
    drawRibbing('M-56,42 Q-44,140 0,236 L0,494', fabric.color, 22),
    repeatMarkup(4, (index) => drawButton(0, 254 + index * 70, 9, '#5a3a24')),
  ].join('');
}

export function drawHoodie(fabric: Fabric): string {
  const pocket = 'M-66,320 L66,320 Q76,372 108,388 L102,440 L-102,440 L-108,388 Q-76,372 -66,320 Z';
  return [
    drawStraightSleeves(fabric, 'ribbed'),
    drawRibbedHem(fabric),
    drawPanel(GATHERED_BODY, fabric, drawTorsoShading()),
    drawPanel(pocket, fabric, drawStitches(mirrorPath('M0,325 L58,325 Q68,378 102,394 L97,435 L0,435'))),
    drawHood(fabric, fabric),
    drawStrap('M-24,126 C-32,170 -20,210 -28,252 M24,126 C30,170 22,196 30,236', PEARL_COLOR, 5),
    mirrorMarkup(drawStud(24, 126, 4.5, STEEL_COLOR)),
  ].join('');
}

export function drawHood(fabric: Fabric, lining: Fabric): string {
  return (
    drawInterior(
      'M0,12 C60,12 80,50 60,100 L0,140 L-60,100 C-80,50 -60,12 0,12 Z',
      lining,
      drawSeam('M0,12 L0,140'),
      drawShadow('M-56,90 Q-60,30 0,24 Q60,30 56,90', 26, 0.3),
    ) +
    drawPanel(
      mirrorPath(
        'M0,4 C60,2 106,30 106,76 C102,116 50,146 0,146 L0,128 C36,108 62,80 58,52 C54,30 26,22 0,22',
      ),
      fabric,
      drawFolds(mirrorPath('M84,44 Q92,100 30,132'), 8, 1.3),
      drawStitches(mirrorPath('M8,138 C46,114 72,82 68,50 C62,22 30,14 0,14')),
    )
  );
}

export function drawSportTank(fabric: Fabric, trimColor: string): string {
  return [
    drawInterior(mirrorPath('M0,76 Q40,74 56,40 L84,46 Q40,120 120,210 L0,210'), fabric, drawNeckLabel(90)),
    drawPanel(
      mirrorPath(
        'M0,150 C44,150 58,100 56,40 L88,46 C88,130 100,190 128,206 C112,300 114,380 134,462 Q70,486 0,484',
      ),
      fabric,
      drawTorsoShading(),
      drawLine(mirrorPath('M112,196 C88,290 90,390 110,476'), trimColor, 3, 0.9),
      drawStitches(mirrorPath('M134,450 Q70,474 0,472')),
    ),
    drawStrap(mirrorPath('M0,150 C44,150 58,100 56,40 M88,46 C88,130 100,190 128,206'), trimColor, 6),
  ].join('');
}
