import {
  drawFolds,
  drawHighlight,
  drawInterior,
  drawNeckLabel,
  drawPanel,
  drawRibbing,
  drawSeam,
  drawStrap,
  drawStud,
  type Fabric,
  flipPath,
  mirrorMarkup,
  mirrorPath,
  repeatMarkup,
} from '../primitives.ts';

const SKIRT_FOLDS =
  'M20,290 Q34,500 44,730 M-26,300 Q-44,500 -48,730 M52,296 Q96,500 122,720 M-56,296 Q-100,500 -128,720 M72,310 Q130,480 176,700 M-74,320 Q-136,500 -180,700';

export function drawSundress(fabric: Fabric): string {
  return [
    drawStrap(mirrorPath('M62,126 L66,30 Q70,20 74,30 L80,150'), fabric.color, 7),
    drawPanel(
      mirrorPath('M0,500 L150,490 Q186,590 204,676 Q176,704 140,698 Q110,722 70,710 Q36,728 0,716'),
      fabric,
      drawFolds(
        mirrorPath('M24,520 Q26,620 36,724 M70,520 Q84,620 104,716 M116,510 Q142,600 166,704'),
        13,
        1.6,
      ),
    ),
    drawPanel(
      mirrorPath('M0,270 L80,268 C116,330 140,420 158,508 Q80,540 0,536'),
      fabric,
      drawFolds(
        mirrorPath('M14,280 Q20,400 26,530 M42,280 Q62,400 78,530 M66,280 Q104,390 124,520'),
        11,
        1.3,
      ),
    ),
    drawPanel(
      mirrorPath('M0,156 Q30,116 62,114 Q88,128 100,164 Q92,220 80,274 L0,280'),
      fabric,
      drawSeam(mirrorPath('M62,116 Q54,190 44,278')),
      drawFolds(mirrorPath('M6,190 Q44,226 92,196'), 10),
    ),
    drawRibbing('M-81,274 Q0,286 81,274', fabric.color, 14),
    repeatMarkup(3, (index) => drawStud(0, 178 + index * 34, 4.5, '#f3eee2')),
  ].join('');
}

export function drawWrapDress(fabric: Fabric): string {
  const bodice = 'M44,36 L112,58 C106,110 106,150 112,180 Q96,230 82,282 L-70,284 Q24,170 44,36 Z';
  return [
    mirrorMarkup(
      drawPanel(
        'M108,56 C150,70 176,130 196,186 Q170,214 130,212 L96,170 Z',
        fabric,
        drawFolds('M122,80 Q146,150 150,212 M134,84 Q166,140 176,204', 8, 1.5),
      ),
    ),
    drawInterior('M-44,38 Q0,52 44,38 L30,200 L-30,200 Z', { color: fabric.color }, drawNeckLabel(56)),
    drawPanel(
      'M-82,280 L82,280 C130,380 170,540 200,690 Q150,724 90,716 Q0,740 -90,718 Q-160,724 -200,690 C-170,540 -130,380 -82,280 Z',
      fabric,
      drawFolds(SKIRT_FOLDS, 16, 1.6),
    ),
    drawPanel(
      'M-70,280 L82,280 C130,380 170,540 200,690 Q150,724 90,716 C-20,700 -70,500 -70,280 Z',
      fabric,
      drawFolds('M-56,290 Q0,500 60,706 M-40,290 Q70,480 126,720 M40,300 Q130,480 172,706', 16, 1.7),
    ),
    drawPanel(flipPath(bodice), fabric),
    drawPanel(bodice, fabric, drawFolds('M-50,276 Q30,220 80,110 M-30,280 Q50,250 100,190', 9, 1.5)),
    drawStrap('M-84,280 Q0,292 84,280', fabric.color, 20),
    drawStrap(
      'M-66,284 C-120,240 -140,300 -66,286 C-20,250 -10,310 -66,286 C-90,340 -86,390 -104,440 M-66,286 C-56,340 -66,370 -58,410',
      fabric.color,
      12,
    ),
  ].join('');
}

export function drawEveningDress(fabric: Fabric): string {
  return [
    drawStrap(mirrorPath('M64,122 L60,20 Q64,12 68,20 L82,150'), fabric.color, 4),
    drawPanel(
      mirrorPath(
        'M0,150 Q40,146 64,112 Q86,136 94,172 C88,220 72,250 74,290 C80,340 104,380 104,450 C104,560 124,680 150,772 Q110,796 70,784 Q34,802 0,790',
      ),
      fabric,
      drawHighlight(
        'M-50,200 Q-30,290 -60,420 Q-50,600 -84,780 M52,330 Q70,420 50,520 Q60,660 82,780',
        16,
        0.24,
      ),
      drawFolds(
        'M-62,126 Q0,220 62,126 M-72,152 Q0,256 74,150 M-70,300 Q0,340 84,346 M-78,336 Q0,390 96,400',
        8,
        2,
      ),
      drawFolds(
        'M-10,440 Q-24,620 -30,796 M30,500 Q30,660 40,796 M80,520 Q90,660 116,786 M-80,540 Q-92,660 -118,786',
        14,
        2,
      ),
    ),
  ].join('');
}
