/** Linear-light sRGB channels, where 1 is white. */
export type LinearRgb = { red: number; green: number; blue: number };

/** Björn Ottosson's perceptual color space. `lightness` is 0 to 1; `a` and `b` stay within ±0.4. */
export type Oklab = { lightness: number; a: number; b: number };

export function decodeSrgbChannel(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

export function convertToOklab({ red, green, blue }: LinearRgb): Oklab {
  const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  return {
    lightness: 0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    a: 1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    b: 0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  };
}

export function getChroma({ a, b }: Oklab): number {
  return Math.hypot(a, b);
}

export function getHueDegrees({ a, b }: Oklab): number {
  return ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
}
