import { createRibKnit } from '../fabrics.ts';
import {
  BRASS_COLOR,
  drawBuckle,
  drawFill,
  drawFolds,
  drawHighlight,
  drawInterior,
  drawLine,
  drawPanel,
  drawSeam,
  drawShadow,
  drawStitches,
  drawStrap,
  drawStud,
  type Fabric,
  mirrorMarkup,
  repeatMarkup,
  SHADOW_COLOR,
  transformMarkup,
} from '../primitives.ts';

const INSOLE_COLOR = '#d9b98f';

function drawSideViewPair(...shoe: string[]): string {
  return (
    transformMarkup('translate(44,-6) scale(0.94)', ...shoe) + transformMarkup('translate(-30,70)', ...shoe)
  );
}

function drawTopViewPair(...shoe: string[]): string {
  return mirrorMarkup(transformMarkup('translate(84,0) rotate(-3 0 300)', ...shoe));
}

export function drawSneakers(fabric: Fabric, trimColor: string, soleColor: string): string {
  const shoe = [
    drawInterior('M-204,176 Q-140,160 -56,160 L-60,230 L-190,230 Z', { color: fabric.color }),
    drawPanel('M-84,196 Q-72,150 -44,142 Q-22,146 -10,180 L80,240 L-40,250 Z', fabric),
    drawPanel(
      'M-206,174 C-180,176 -160,210 -120,208 C-90,206 -70,186 -48,176 C10,206 70,238 130,250 C190,258 226,276 228,312 L-216,312 C-228,260 -216,216 -206,174 Z',
      fabric,
      drawHighlight('M-150,244 Q20,250 190,278', 22, 0.2, 14),
      drawPanel('M-230,160 L-196,170 Q-176,180 -160,198 Q-180,230 -230,232 Z', { color: trimColor }),
      drawFill('M-110,312 L-52,232 L-30,242 L-80,312 Z M-62,312 L-16,248 L6,258 L-32,312 Z', trimColor, 0.9),
      drawSeam(
        'M-66,186 Q-60,216 -30,226 L84,274 Q100,262 102,244 M-220,246 Q-150,246 -130,312 M150,252 Q124,280 132,312',
      ),
      drawStitches(
        'M-71,190 Q-64,221 -32,231 L86,280 M-220,252 Q-155,252 -137,312 M156,254 Q130,280 138,312',
      ),
    ),
    repeatMarkup(6, (index) => {
      const [x, y] = [-40 + index * 23, 204 + index * 11];
      return (
        drawStud(x, y, 4.5, '#b9b4a8') +
        drawStrap(`M${x},${y} Q${x + 4},${y - 16} ${x + 18},${y - 19}`, '#fbf9f4', 6)
      );
    }),
    drawPanel(
      'M-220,298 Q0,312 228,298 Q238,318 226,336 Q180,350 60,350 L-206,350 Q-226,346 -220,298 Z',
      { color: '#f8f5ee' },
      drawLine('M-226,346 L60,349 Q180,348 232,331', soleColor, 16),
      drawStitches('M-220,310 Q0,324 230,309'),
    ),
  ];
  return transformMarkup('translate(30,0)', ...shoe) + transformMarkup('translate(-30,150)', ...shoe);
}

export function drawChelseaBoots(fabric: Fabric): string {
  return drawSideViewPair(
    drawStrap('M-166,110 L-172,62 Q-164,52 -156,62 L-152,110', '#8a6a48', 11),
    drawInterior('M-176,96 Q-100,78 -28,100 L-30,130 L-176,130 Z', { color: '#8a6a48' }),
    drawPanel(
      'M-190,390 L-84,396 L-88,446 L-184,446 Z',
      { color: '#4b3425' },
      drawLine('M-190,418 L-80,418 M-190,430 L-80,430', SHADOW_COLOR, 1.2, 0.4),
    ),
    drawPanel(
      'M-178,96 Q-104,120 -26,100 C-28,170 -26,220 4,262 C40,310 110,330 160,342 C200,352 212,380 208,412 L40,424 Q-40,400 -190,394 C-208,330 -176,270 -174,220 Z',
      fabric,
      drawHighlight('M-46,130 Q-46,240 0,288 Q60,340 170,362', 12, 0.3),
      drawHighlight('M-172,310 Q-180,340 -170,370 M130,352 Q170,356 188,378', 8, 0.36, 3),
      drawFolds('M6,262 Q-10,290 -40,300 M40,298 Q30,324 6,338 M74,316 Q70,340 52,358', 6, 1.8),
      drawPanel('M-142,100 L-66,100 L-72,240 Q-100,286 -130,240 Z', createRibKnit('#38332f')),
      drawStitches('M-148,106 L-136,242 Q-100,298 -66,242 L-60,108 M-100,272 L-96,398', '#77695c'),
    ),
    drawPanel(
      'M-194,388 Q-50,390 40,414 Q140,418 214,402 L214,424 Q140,446 36,440 Q-40,412 -193,406 Z',
      { color: '#5c402c' },
      drawStitches('M-192,395 Q-50,397 40,421 Q140,426 214,409', INSOLE_COLOR),
    ),
  );
}

export function drawHeels(fabric: Fabric): string {
  return drawSideViewPair(
    drawPanel(
      'M-186,200 L-122,240 C-150,270 -156,340 -156,420 L-170,420 C-170,330 -180,270 -186,200 Z',
      fabric,
      drawHighlight('M-170,250 L-163,400', 4, 0.4, 1),
      drawLine('M-176,416 L-150,416', SHADOW_COLOR, 9),
    ),
    drawInterior('M-166,112 C-100,150 -20,280 104,342 L40,390 L-160,200 Z', { color: '#eccfa9' }),
    drawPanel(
      'M-166,110 C-130,170 -70,250 -10,318 C20,350 70,352 104,340 C140,364 190,386 214,408 Q210,420 150,422 L50,422 C0,420 -30,370 -70,316 C-100,272 -140,250 -180,240 C-204,200 -190,150 -166,110 Z',
      fabric,
      drawHighlight('M-172,150 Q-182,190 -166,214 M90,366 Q140,378 184,402', 7, 0.55, 3),
      drawHighlight('M-130,210 Q-70,276 -20,350', 12, 0.2),
      drawLine(
        'M-180,240 C-140,250 -100,272 -70,316 C-30,370 0,420 50,422 L150,422 Q210,420 214,410',
        '#3a231c',
        9,
      ),
    ),
  );
}

export function drawLoafers(fabric: Fabric): string {
  const outline =
    'M0,50 C40,50 54,84 54,140 C54,220 72,290 70,360 C68,430 34,490 -6,490 C-50,490 -68,420 -68,350 C-66,280 -52,220 -54,140 C-54,84 -40,50 0,50 Z';
  return drawTopViewPair(
    drawLine(outline, '#3a281d', 11),
    drawPanel(
      outline,
      fabric,
      drawHighlight('M-14,340 Q-20,400 -8,448', 22, 0.3),
      drawStrap('M-46,300 C-52,390 -36,458 -4,460 C30,458 52,390 48,300', fabric.color, 5),
      drawStitches('M-39,320 C-43,390 -30,450 -4,452 C26,450 44,390 41,320', INSOLE_COLOR),
    ),
    drawPanel(
      'M0,62 C32,62 43,90 43,140 L46,262 Q0,228 -44,262 L-43,140 C-43,90 -32,62 0,62 Z',
      { color: INSOLE_COLOR },
      drawShadow('M-44,260 L-43,110 Q0,30 43,110 L46,260 Q0,228 -44,260', 20, 0.5),
      drawLine('M0,120 L0,176', '#6b4a2c', 14, 0.5),
    ),
    drawPanel(
      'M-62,282 Q0,262 64,282 L68,320 Q0,300 -66,320 Z',
      fabric,
      drawFill('M-22,292 Q0,280 22,292 Q0,300 -22,292 Z', SHADOW_COLOR, 0.7),
      drawStitches('M-62,287 Q0,267 64,287 M-66,315 Q0,295 68,315', INSOLE_COLOR),
    ),
  );
}

export function drawSandals(fabric: Fabric): string {
  const sole =
    'M0,50 C38,50 50,84 50,140 C50,220 72,290 70,370 C68,440 30,486 -14,486 C-56,486 -68,430 -66,360 C-62,290 -40,230 -48,140 C-50,84 -38,50 0,50 Z';
  const drawSandalStrap = (path: string): string =>
    drawStrap(path, fabric.color, 26) + drawHighlight(path, 7, 0.2, 3);
  return drawTopViewPair(
    drawLine(sole, '#6a4a32', 9),
    drawPanel(
      sole,
      { color: '#e2c59c' },
      drawShadow('M0,100 L0,150 M-20,420 L24,400', 46, 0.13, 14),
      transformMarkup('translate(0,21) scale(0.86,0.92)', drawStitches(sole)),
    ),
    drawSandalStrap('M-62,310 Q0,330 72,396'),
    drawSandalStrap('M70,310 Q0,330 -69,396'),
    drawStrap('M-52,170 C-66,60 66,60 54,170', fabric.color, 12),
    drawStrap('M-54,166 Q0,214 58,166', fabric.color, 16),
    drawBuckle(34, 182, 22, BRASS_COLOR),
  );
}
