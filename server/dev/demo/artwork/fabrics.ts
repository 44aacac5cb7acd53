import { drawLine, type Fabric, repeatMarkup, SHADOW_COLOR, transformMarkup } from './primitives.ts';

function createPatternedFabric(
  color: string,
  [width, height]: [number, number],
  content: string,
  rotationDegrees = 0,
): Fabric {
  const attributes = `width="${width}" height="${height}" patternTransform="rotate(${rotationDegrees})"`;
  return { color, pattern: { attributes, content } };
}

export function createTwill(color: string): Fabric {
  const ridges = drawLine('M1,0 L1,4', '#fff', 1.2, 0.1) + drawLine('M3,0 L3,4', SHADOW_COLOR, 1.2, 0.1);
  return createPatternedFabric(color, [4, 4], ridges, 35);
}

export function createKnit(color: string): Fabric {
  const loop =
    drawLine('M0,0 L4,5 L8,0', SHADOW_COLOR, 1, 0.14) + drawLine('M0,0 L0,6', SHADOW_COLOR, 1.6, 0.12);
  return createPatternedFabric(color, [8, 6], loop);
}

export function createRibKnit(color: string): Fabric {
  const rib = drawLine('M2,0 L2,8', SHADOW_COLOR, 2.6, 0.18) + drawLine('M6,0 L6,8', '#fff', 2, 0.08);
  return createPatternedFabric(color, [8, 8], rib);
}

export function createCableKnit(color: string): Fabric {
  const twist =
    'M12,-20 C12,-2 36,2 36,20 M12,20 C12,38 36,42 36,60 M36,-20 C36,-12 32,-6 27,-3 M21,3 C16,6 12,12 12,20 M36,20 C36,28 32,34 27,37';
  const cable = [
    drawLine('M24,0 L24,40', SHADOW_COLOR, 40, 0.1),
    drawLine(twist, SHADOW_COLOR, 14, 0.12),
    drawLine(twist, color, 10),
    drawLine(twist, '#fff', 4, 0.3),
    drawLine('M2,0 L2,40 M46,0 L46,40', SHADOW_COLOR, 1.5, 0.14),
    drawLine('M54,0 L54,40', SHADOW_COLOR, 7, 0.1, '2 3'),
  ];
  return createPatternedFabric(color, [60, 40], cable.join(''));
}

export function createWeave(color: string): Fabric {
  return createPatternedFabric(color, [4, 4], drawLine('M0,1 L4,1 M1,0 L1,4', SHADOW_COLOR, 1, 0.08));
}

export function createBretonStripes(color: string, stripeColor: string): Fabric {
  return createPatternedFabric(color, [24, 24], drawLine('M0,12 L24,12', stripeColor, 9));
}

export function createPinstripes(color: string, stripeColor: string): Fabric {
  return createPatternedFabric(color, [10, 10], drawLine('M5,0 L5,10', stripeColor, 3));
}

export function createPlaid(color: string, bandColor: string, lineColor: string): Fabric {
  const checks = [
    drawLine('M0,20 L72,20', bandColor, 30, 0.5),
    drawLine('M20,0 L20,72', bandColor, 30, 0.5),
    drawLine('M0,54 L72,54 M54,0 L54,72', lineColor, 2.4, 0.7),
    drawLine('M0,20 L72,20 M20,0 L20,72', lineColor, 1, 0.35),
  ];
  return createPatternedFabric(color, [72, 72], checks.join(''));
}

export function createPolkaDots(color: string, dotColor: string): Fabric {
  return createPatternedFabric(color, [22, 22], `<circle cx="11" cy="11" r="3" fill="${dotColor}"/>`, 45);
}

function drawBlossom(placement: string, petalColor: string): string {
  return transformMarkup(
    placement,
    '<path d="M4,4 Q22,2 25,18 Q8,20 4,4 M-4,3 Q-20,6 -19,20 Q-5,17 -4,3" fill="#71906a"/>',
    repeatMarkup(
      5,
      (index) => `<ellipse cy="-7" rx="5" ry="7" fill="${petalColor}" transform="rotate(${index * 72})"/>`,
    ),
    '<circle r="3.2" fill="#f0c65a"/>',
  );
}

export function createFloralPrint(color: string, petalColor: string, budColor: string): Fabric {
  const blossoms = [
    drawBlossom('translate(24,20)', petalColor),
    drawBlossom('translate(68,66) rotate(140) scale(0.85)', petalColor),
    drawBlossom('translate(72,22) rotate(70) scale(0.55)', budColor),
    drawBlossom('translate(22,70) rotate(220) scale(0.6)', budColor),
  ];
  return createPatternedFabric(color, [92, 92], blossoms.join(''), 24);
}
