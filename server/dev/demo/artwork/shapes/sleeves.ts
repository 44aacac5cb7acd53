import {
  drawFolds,
  drawHighlight,
  drawPanel,
  drawRibbing,
  drawSeam,
  drawShadow,
  drawStitches,
  drawStud,
  type Fabric,
  mirrorMarkup,
  transformMarkup,
} from '../primitives.ts';

export type Cuff = 'ribbed' | 'buttoned' | 'plain';

/** Draws a cuff centered on the origin, with the wrist pointing down. */
function drawCuff(fabric: Fabric, cuff: Cuff): string {
  switch (cuff) {
    case 'ribbed':
      return drawRibbing('M-24,18 Q0,20 24,18', fabric.color, 44);
    case 'buttoned':
      return drawPanel(
        'M-27,-4 Q0,0 27,-4 L26,36 Q0,42 -25,38 Z',
        fabric,
        drawStitches('M-27,2 Q0,6 27,2 M-25,33 Q0,37 26,31'),
        drawStud(14, 19, 4, '#e4dccb'),
      );
    case 'plain':
      return drawPanel(
        'M-29,-4 Q0,0 29,-4 L29,24 Q0,30 -28,26 Z',
        fabric,
        drawStitches('M-28,20 Q0,24 29,18'),
      );
  }
}

export function drawStraightSleeve(fabric: Fabric, cuff: Cuff, ...details: string[]): string {
  const sleeve = drawPanel(
    'M136,70 C182,84 198,150 212,232 C222,286 228,310 230,352 C234,400 238,440 230,474 L176,480 C164,440 162,400 156,356 C150,310 138,260 126,205 Z',
    fabric,
    drawHighlight('M168,110 Q196,260 204,450', 22, 0.12, 14),
    drawShadow('M140,170 Q152,320 174,470', 20, 0.2),
    drawFolds('M146,296 Q180,318 222,304 M154,330 Q184,332 214,352 M148,250 Q176,272 200,266', 7),
    drawFolds('M150,120 Q160,190 188,240 M190,480 Q180,440 186,396 M212,478 Q222,440 212,408', 8),
    ...details,
  );
  return sleeve + transformMarkup('translate(203,474) rotate(-6)', drawCuff(fabric, cuff));
}

export function drawStraightSleeves(fabric: Fabric, cuff: Cuff, ...details: string[]): string {
  const sleeve = drawStraightSleeve(fabric, cuff, ...details);
  return sleeve + transformMarkup('scale(-1,1) rotate(2 136 70)', sleeve);
}

/** Draws a sleeve folded across the front, so it belongs above the body in paint order. */
export function drawBentSleeve(fabric: Fabric, cuff: Cuff): string {
  const sleeve = drawPanel(
    'M138,70 C188,88 204,170 226,272 C236,312 226,336 200,360 C170,388 140,412 102,428 L68,386 C92,352 122,322 150,292 C142,262 136,232 134,196 C130,150 130,110 138,70 Z',
    fabric,
    drawHighlight('M170,110 Q214,300 180,330 L100,396', 22, 0.13, 14),
    drawFolds('M148,292 Q186,290 216,316 M148,294 Q174,316 184,356 M146,284 Q172,262 206,264', 8, 1.3),
    drawFolds('M146,130 Q156,190 186,232 M82,398 Q110,366 146,346 M98,416 Q130,402 156,376', 8),
    drawSeam('M138,70 C130,110 130,150 134,196'),
  );
  return sleeve + transformMarkup('translate(87,405) rotate(51)', drawCuff(fabric, cuff));
}

export function drawShortSleeves(fabric: Fabric): string {
  return mirrorMarkup(
    drawPanel(
      'M136,68 C180,84 214,146 242,200 Q210,232 168,246 L124,190 Z',
      fabric,
      drawFolds('M146,190 Q168,190 196,216 M150,110 Q170,150 206,180', 8),
      drawStitches('M236,188 Q204,220 160,234 M234,184 Q202,216 158,230'),
    ),
  );
}
