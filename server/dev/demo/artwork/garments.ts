import {
  createBretonStripes,
  createCableKnit,
  createFloralPrint,
  createKnit,
  createPinstripes,
  createPlaid,
  createPolkaDots,
  createRibKnit,
  createTwill,
  createWeave,
} from './fabrics.ts';
import * as accessories from './shapes/accessories.ts';
import * as bottoms from './shapes/bottoms.ts';
import * as dresses from './shapes/dresses.ts';
import * as outerwear from './shapes/outerwear.ts';
import * as shoes from './shapes/shoes.ts';
import * as tops from './shapes/tops.ts';

const DENIM_THREAD_COLOR = '#d9a85c';

/** Garments that drape, which the renderer gives a slight ripple. */
export const CLOTH_DRAWINGS = {
  'white-t-shirt': () => tops.drawTShirt({ color: '#fbfaf7' }),
  'black-t-shirt': () => tops.drawTShirt({ color: '#2b2a2d' }),
  'breton-top': () => tops.drawLongSleeve(createBretonStripes('#f8f3e7', '#26365a')),
  'white-shirt': () => tops.drawShirt({ color: '#fcfcfb' }),
  'blue-shirt': () => tops.drawShirt(createPinstripes('#8fb2dc', '#e9f0f8')),
  'flannel-shirt': () => tops.drawShirt(createPlaid('#b5382f', '#25202b', '#f0dcb8')),
  'pink-blouse': () => tops.drawBlouse({ color: '#e8aea9' }),
  'green-polo': () => tops.drawPolo(createWeave('#39745a')),
  'cream-sweater': () => tops.drawSweater(createCableKnit('#f1e5cb')),
  'burgundy-turtleneck': () => tops.drawTurtleneck(createKnit('#7c2a3a')),
  'orange-cardigan': () => tops.drawCardigan(createKnit('#cf7640')),
  'gray-hoodie': () => tops.drawHoodie(createWeave('#b4b5b8')),
  'purple-tank': () => tops.drawSportTank({ color: '#9b86c4' }, '#f1ecf8'),
  'blue-jeans': () => bottoms.drawJeans(createTwill('#476c99'), DENIM_THREAD_COLOR),
  'black-jeans': () => bottoms.drawJeans(createTwill('#28282c'), '#77777c'),
  'gray-pants': () => bottoms.drawTrousers(createTwill('#56575d'), 0),
  'beige-pants': () => bottoms.drawTrousers(createWeave('#d8c3a0'), 44),
  'navy-leggings': () => bottoms.drawLeggings({ color: '#252f4b' }, '#9b86c4'),
  'denim-shorts': () => bottoms.drawDenimShorts(createTwill('#7b9fc6'), DENIM_THREAD_COLOR),
  'olive-shorts': () => bottoms.drawDrawstringShorts(createWeave('#8b8c5c')),
  'green-skirt': () => bottoms.drawPleatedSkirt({ color: '#3f7a64' }),
  'brown-skirt': () => bottoms.drawMiniSkirt({ color: '#a96f43' }),
  'floral-dress': () => dresses.drawSundress(createFloralPrint('#fbf4e6', '#dd7b78', '#7d9cc9')),
  'navy-dress': () => dresses.drawWrapDress(createPolkaDots('#2a3a64', '#f3eee2')),
  'black-dress': () => dresses.drawEveningDress({ color: '#211f25' }),
  'leather-jacket': () => outerwear.drawBikerJacket({ color: '#834a28' }, '#4a2a22'),
  'denim-jacket': () => outerwear.drawDenimJacket(createTwill('#6188b4'), DENIM_THREAD_COLOR),
  'navy-blazer': () => outerwear.drawBlazer(createTwill('#293554'), '#9a7f68'),
  'wool-coat': () => outerwear.drawWoolCoat(createTwill('#c59a66'), '#7a5538'),
  'yellow-raincoat': () => outerwear.drawRaincoat({ color: '#efbb35' }),
  'olive-puffer': () => outerwear.drawPuffer({ color: '#676d45' }),
  'plaid-scarf': () => accessories.drawScarf(createPlaid('#d9bd92', '#6a4a38', '#b5382f')),
  'canvas-tote': () => accessories.drawTote(createWeave('#efe3c8'), '#9a6238'),
} satisfies Record<string, () => string>;

const RIGID_DRAWINGS = {
  'white-sneakers': () => shoes.drawSneakers({ color: '#fbfaf6' }, '#3f7a64', '#c99a62'),
  'running-shoes': () => shoes.drawSneakers(createWeave('#8d97a6'), '#f08a4b', '#34363c'),
  'black-boots': () => shoes.drawChelseaBoots({ color: '#262325' }),
  'brown-loafers': () => shoes.drawLoafers({ color: '#74401f' }),
  'brown-sandals': () => shoes.drawSandals({ color: '#a9642f' }),
  'red-heels': () => shoes.drawHeels({ color: '#b9262c' }),
  'burgundy-bag': () => accessories.drawHandbag({ color: '#742433' }),
  'navy-backpack': () => accessories.drawBackpack(createWeave('#364665'), '#9a6238'),
  'yellow-beanie': () => accessories.drawBeanie(createRibKnit('#dba63a')),
  'straw-hat': () => accessories.drawStrawHat(createWeave('#e8cd94'), '#2b2a2d'),
  sunglasses: () => accessories.drawSunglasses({ color: '#7d4820' }),
  'brown-belt': () => accessories.drawBelt({ color: '#6d3f22' }),
} satisfies Record<string, () => string>;

export const GARMENT_DRAWINGS = { ...CLOTH_DRAWINGS, ...RIGID_DRAWINGS };

export type GarmentName = keyof typeof GARMENT_DRAWINGS;

export function isGarmentName(name: string): name is GarmentName {
  return Object.hasOwn(GARMENT_DRAWINGS, name);
}
