import sharp from 'sharp';
import type { TryOnRenderer } from '../../src/tryOn/tryOnRenderer.ts';

const FIXED_FIGURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900">
  <rect width="600" height="900" fill="#efe9df"/>
  <ellipse cx="300" cy="838" rx="130" ry="16" fill="#ddd4c6"/>
  <path d="M272 560v260m56-260v260M226 240l-34 230m182-230l34 230M300 150v70" fill="none"
    stroke="#b9825f" stroke-width="34" stroke-linecap="round"/>
  <ellipse cx="300" cy="112" rx="54" ry="60" fill="#33261f"/>
  <ellipse cx="300" cy="132" rx="42" ry="50" fill="#b9825f"/>
  <path d="M222 218l52-16q26 34 52 0l52 16-30 160 62 270q-110 28-220 0l62-270z" fill="#3f6b57"/>
  <path d="M240 826h46m28 0h46" stroke="#33261f" stroke-width="26" stroke-linecap="round"/>
</svg>`;

/** Returns the same drawn figure for every photo and outfit. */
export function createFakeTryOnRenderer(): TryOnRenderer {
  return { render: () => sharp(Buffer.from(FIXED_FIGURE_SVG)).jpeg().toBuffer() };
}
