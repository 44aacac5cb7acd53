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
  drawZipper,
  drawZipperPull,
  type Fabric,
  mirrorMarkup,
  mirrorPath,
  repeatMarkup,
  SHADOW_COLOR,
  transformMarkup,
} from '../primitives.ts';

const THREAD_COLOR = '#e6cfa6';

function createEllipsePath(centerY: number, radiusX: number, radiusY: number): string {
  const arc = `A${radiusX} ${radiusY} 0 1 0`;
  return `M${-radiusX},${centerY} ${arc} ${radiusX},${centerY} ${arc} ${-radiusX},${centerY} Z`;
}

export function drawTote(fabric: Fabric, leatherColor: string): string {
  return [
    drawStrap('M-62,250 C-70,30 86,30 78,250', leatherColor, 14),
    drawInterior('M-190,236 Q0,214 190,236 L180,270 L-180,270 Z', fabric),
    drawPanel(
      mirrorPath('M0,252 Q100,252 192,236 C186,340 176,440 164,530 Q160,550 136,552 L0,556'),
      fabric,
      drawFolds('M170,260 Q136,380 146,500 M-168,270 Q-134,380 -148,500 M-20,300 Q0,400 -14,490', 16),
      drawStitches(mirrorPath('M0,272 Q100,272 190,256')),
      drawPanel(
        'M-180,480 Q0,498 180,480 L180,570 L-180,570 Z',
        { color: leatherColor },
        drawStitches('M-180,488 Q0,506 180,488', THREAD_COLOR),
      ),
    ),
    drawStrap('M-76,330 L-76,250 C-80,50 80,50 76,250 L76,330', leatherColor, 17),
    mirrorMarkup(drawStud(76, 286, 4.5), drawStud(76, 314, 4.5)),
  ].join('');
}

export function drawHandbag(fabric: Fabric): string {
  return [
    drawStrap('M-116,250 C-130,20 130,20 116,250', fabric.color, 15),
    drawStitches('M-116,250 C-130,20 130,20 116,250', THREAD_COLOR),
    mirrorMarkup(drawBuckle(116, 236, 22)),
    drawPanel(
      mirrorPath('M0,250 L150,250 C170,320 184,400 180,450 Q176,492 130,494 L0,496'),
      fabric,
      drawHighlight('M-140,460 Q0,474 140,460', 14, 0.14),
      drawStitches(mirrorPath('M160,320 Q174,400 171,450 Q168,484 130,486 L0,488'), THREAD_COLOR),
    ),
    drawPanel(
      mirrorPath('M0,244 L140,244 Q154,246 156,262 L166,350 C150,400 70,416 0,418'),
      fabric,
      drawHighlight('M-130,272 L120,272', 16, 0.3),
      drawHighlight('M-110,320 Q-60,350 10,350', 36, 0.12, 14),
      drawStitches(mirrorPath('M147,256 L157,348 C142,392 68,407 0,409'), THREAD_COLOR),
    ),
    drawPanel(
      'M-26,384 L26,384 L26,428 Q0,440 -26,428 Z',
      { color: BRASS_COLOR },
      drawHighlight('M-20,392 L20,420', 8, 0.6, 3),
    ),
    drawStud(0, 408, 10),
  ].join('');
}

export function drawBackpack(fabric: Fabric, leatherColor: string): string {
  return [
    drawStrap('M-36,110 C-40,30 40,30 36,110', leatherColor, 13),
    drawStrap(mirrorPath('M90,130 C190,170 200,380 150,490'), leatherColor, 20),
    drawPanel(
      mirrorPath('M0,96 C100,96 138,130 146,220 C154,320 164,420 158,490 Q152,530 110,532 L0,536'),
      fabric,
      drawFolds(mirrorPath('M136,250 Q120,360 140,480'), 16, 1.4),
      drawPanel('M-170,490 Q0,506 170,490 L170,550 L-170,550 Z', { color: leatherColor }),
    ),
    drawPanel(
      mirrorPath('M0,344 L96,344 Q108,410 102,462 Q98,478 80,478 L0,480'),
      fabric,
      drawHighlight('M-70,420 L70,420', 40, 0.1, 14),
      drawZipper('M-88,370 L88,370', BRASS_COLOR),
    ),
    drawZipperPull(-64, 370, leatherColor),
    drawPanel(
      mirrorPath('M0,90 C100,90 136,116 142,190 Q146,262 90,270 L0,276'),
      fabric,
      drawHighlight('M-100,140 Q0,110 100,140', 30, 0.14, 14),
      drawStitches(mirrorPath('M134,180 Q138,254 88,262 L0,268'), THREAD_COLOR),
    ),
    mirrorMarkup(
      drawStrap('M62,190 L62,328', leatherColor, 19),
      drawBuckle(62, 286, 26),
      drawStud(62, 204, 4),
    ),
  ].join('');
}

export function drawScarf(fabric: Fabric): string {
  const drawFringe = (x: number, y: number): string =>
    repeatMarkup(13, (index) =>
      drawLine(
        `M${x + index * 9},${y} q${(index % 3) * 3 - 3},22 ${(index % 4) * 2 - 3},44`,
        fabric.color,
        4.5,
      ),
    );
  return [
    drawInterior('M-110,110 C-90,30 90,30 110,110 L80,150 C50,96 -50,96 -80,150 Z', fabric),
    transformMarkup(
      'rotate(-7 0 220)',
      drawFringe(-14, 536),
      drawPanel(
        'M-10,220 L74,220 Q98,380 98,540 L-18,540 Q-20,380 -10,220 Z',
        fabric,
        drawFolds('M30,240 Q44,380 40,530', 16, 1.5),
      ),
    ),
    transformMarkup(
      'rotate(6 0 220)',
      drawFringe(-96, 596),
      drawPanel(
        'M-74,220 L10,220 Q20,400 16,600 L-100,600 Q-98,400 -74,220 Z',
        fabric,
        drawFolds('M-40,240 Q-56,400 -50,580 M-12,250 Q-10,360 -16,470', 13, 1.5),
      ),
    ),
    drawPanel(
      'M-100,84 C-80,170 80,170 100,84 C150,130 130,260 0,272 C-130,260 -150,130 -100,84 Z',
      fabric,
      drawFolds('M-116,120 Q-30,270 110,150 M-110,180 Q10,300 116,184 M-70,156 Q30,210 108,116', 11, 2),
    ),
  ].join('');
}

export function drawBeanie(fabric: Fabric): string {
  const pompom = repeatMarkup(90, (index) =>
    transformMarkup(
      `translate(0,112) rotate(${index * 137.5})`,
      drawLine(`M0,0 L0,${58 - index * 0.45}`, fabric.color, 7),
      drawLine(`M3,8 L3,${58 - index * 0.45}`, SHADOW_COLOR, 1.4, 0.22),
    ),
  );
  return [
    drawPanel(
      mirrorPath('M0,150 C100,150 150,240 152,380 L0,380'),
      fabric,
      drawHighlight('M-50,200 L-70,340', 50, 0.14, 14),
      drawFolds(mirrorPath('M14,152 Q50,190 64,260 M40,158 Q100,200 116,280'), 9, 1.5),
    ),
    drawPanel(
      'M-158,346 Q0,326 158,346 Q168,400 158,456 Q0,476 -158,456 Q-168,400 -158,346 Z',
      fabric,
      drawHighlight('M-140,380 Q0,362 140,380', 26, 0.14, 14),
    ),
    drawPanel(
      'M60,384 L108,386 L108,424 L60,424 Z',
      { color: '#7a5234' },
      drawStitches('M64,388 L104,390 L104,420 L64,420 Z', THREAD_COLOR),
    ),
    pompom,
  ].join('');
}

export function drawStrawHat(fabric: Fabric, ribbonColor: string): string {
  const brimRows = repeatMarkup(13, (index) =>
    drawLine(createEllipsePath(330, 126 + index * 10, 62 + index * 6.4), '#7a5a2a', 1.6, 0.3, '7 2'),
  );
  const crownRows = repeatMarkup(12, (index) =>
    drawLine(
      `M-130,${160 + index * 13} Q0,${226 + index * 14} 130,${160 + index * 13}`,
      '#7a5a2a',
      1.6,
      0.3,
      '7 2',
    ),
  );
  return transformMarkup(
    'rotate(-10 0 320)',
    drawPanel(
      createEllipsePath(330, 254, 144),
      fabric,
      brimRows,
      drawShadow('M-100,370 Q40,430 150,330', 40, 0.2, 14),
    ),
    drawPanel(
      'M-122,326 C-124,220 -90,160 0,160 C90,160 124,220 122,326 C90,392 -90,392 -122,326 Z',
      fabric,
      crownRows,
      drawHighlight('M-50,200 L-64,290', 44, 0.3, 14),
      drawShadow('M100,200 L110,340', 30, 0.18, 14),
    ),
    drawPanel('M104,340 Q160,380 176,440 L146,430 L132,452 Q126,390 92,352 Z', { color: ribbonColor }),
    drawPanel(
      'M-121,288 C-84,350 84,350 121,288 L123,328 C90,394 -90,394 -123,328 Z',
      { color: ribbonColor },
      drawHighlight('M-70,330 L-70,370', 30, 0.2),
    ),
  );
}

export function drawSunglasses(frame: Fabric): string {
  const lens = 'M36,268 C60,246 160,244 190,264 C204,310 176,366 116,368 C60,368 30,316 36,268 Z';
  return [
    mirrorMarkup(drawStrap('M212,250 L-60,170 Q-104,160 -130,196', frame.color, 12)),
    drawPanel(
      mirrorPath(
        'M0,254 Q16,254 28,246 C70,224 170,226 226,240 L224,274 Q212,280 210,300 C202,356 170,386 116,386 C56,386 26,340 18,292 Q12,278 0,278',
      ),
      frame,
      drawHighlight(mirrorPath('M36,250 C80,232 160,234 214,246'), 4, 0.5, 1),
    ),
    mirrorMarkup(
      drawPanel(lens, { color: '#2f3330' }, drawHighlight('M50,350 L190,350', 50, 0.16, 14)),
      drawStud(210, 258, 4),
    ),
    drawFill('M70,256 L104,252 L60,330 L46,306 Z M-150,254 L-116,251 L-168,338 L-184,316 Z', '#fff', 0.13),
  ].join('');
}

export function drawBelt(fabric: Fabric): string {
  const front = 'M-210,280 C-190,370 190,370 210,280 L210,330 C190,422 -190,422 -210,330 Z';
  return [
    drawInterior(
      'M-210,280 C-190,180 190,180 210,280 L210,330 C190,230 -190,230 -210,330 Z',
      { color: '#c99f6e' },
      drawSeam('M-210,288 C-190,188 190,188 210,288'),
    ),
    drawPanel(
      front,
      fabric,
      drawHighlight('M-150,356 Q-90,374 -50,374', 16, 0.3),
      drawStitches('M-210,287 C-190,377 190,377 210,287 M-210,323 C-190,415 190,415 210,323', THREAD_COLOR),
    ),
    drawPanel(
      'M-20,348 Q80,350 150,336 Q182,346 160,384 Q80,404 -20,399 Z',
      fabric,
      repeatMarkup(3, (index) => drawStud(78 + index * 26, 372 - index * 3.5, 3, SHADOW_COLOR)),
    ),
    drawStrap('M44,344 L46,403', fabric.color, 15),
    drawBuckle(-16, 373, 62),
  ].join('');
}
