import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeImage } from '../../src/analysis/pixels.ts';
import { getCategory } from '../../src/items/vocabulary.ts';
import type { GarmentType } from '../../src/items/vocabulary.ts';
import { createCompositingRenderer } from '../../src/tryOn/rendering/compositingRenderer.ts';
import type { TryOnGarment } from '../../src/tryOn/tryOnRenderer.ts';
import {
  createFakeHumanParser,
  createFakeMatteModel,
  drawEmptyPhoto,
  drawFigurePhoto,
  drawShape,
  FIGURE_COLORS,
  FIGURE_WIDTH,
  findNearestColor,
  LONG_COAT,
  renderSvg,
  type Rgb,
} from '../fullBody/figure.ts';

const NEW_COLORS = { green: [20, 220, 20], purple: [170, 20, 230] } satisfies Record<string, Rgb>;
const PALETTE = { ...FIGURE_COLORS, ...NEW_COLORS };
const SLEEVED_SHAPE = 'M60 10h80l58 50-20 24-28-20v126H50V64L22 84 2 60z';
const TROUSER_SHAPE = 'M60 5h80l10 190h-42l-8-130-8 130H50z';
const SKIRT_SHAPE = 'M50 30h100l25 140H25z';

const POINTS = {
  face: [150, 80],
  hairOnShoulder: [180, 148],
  chest: [150, 200],
  ribs: [120, 200],
  forearm: [94, 268],
  hand: [93, 320],
  hips: [135, 268],
  besideHip: [82, 320],
  leftShin: [122, 480],
  rightShin: [178, 480],
  betweenKnees: [150, 395],
  foot: [120, 558],
  besideKnee: [80, 410],
  wall: [20, 300],
} as const;

const renderer = createCompositingRenderer(createFakeMatteModel(), createFakeHumanParser());

async function createGarment(
  garmentType: GarmentType,
  color: keyof typeof NEW_COLORS,
  shape = SLEEVED_SHAPE,
): Promise<TryOnGarment> {
  const image = await renderSvg(`<path d="${shape}" fill="rgb(${NEW_COLORS[color].join()})"/>`, 200, 200);
  return { image, garmentType, category: getCategory(garmentType) };
}

/** Resolves to the name of the color that the result shows at each of POINTS. */
async function renderColors(garments: TryOnGarment[], photo?: Buffer): Promise<Record<string, string>> {
  const result = await renderer.render(photo ?? (await drawFigurePhoto()), garments);
  if (!result) throw new Error('render resolved to null; expected an image');
  const image = await decodeImage(result);

  return Object.fromEntries(
    Object.entries(POINTS).map(([name, [x, y]]) => [
      name,
      findNearestColor(PALETTE, image, y * FIGURE_WIDTH + x),
    ]),
  );
}

describe('the compositing renderer', () => {
  it('fits a sweater to the torso and along the arms', async () => {
    const colors = await renderColors([await createGarment('sweater', 'green')]);

    expect(colors).toMatchObject({ chest: 'green', forearm: 'green' });
  });

  it('keeps the face, hair and hands in front', async () => {
    const colors = await renderColors([await createGarment('coat', 'green')]);

    expect(colors).toMatchObject({ face: 'skin', hairOnShoulder: 'hair', hand: 'skin' });
  });

  it('leaves the other clothes and the background as they are', async () => {
    const colors = await renderColors([await createGarment('sweater', 'green')]);

    expect(colors).toMatchObject({ leftShin: 'bottom', foot: 'shoes', wall: 'background' });
  });

  it('bares the forearms when a T-shirt replaces long sleeves', async () => {
    const colors = await renderColors([await createGarment('t-shirt', 'green')]);

    expect(colors.forearm).toBe('skin');
  });

  it('fits trousers to each leg', async () => {
    const colors = await renderColors([await createGarment('jeans', 'green', TROUSER_SHAPE)]);

    expect(colors).toMatchObject({ leftShin: 'green', rightShin: 'green' });
  });

  it('keeps the worn top over a new waistband', async () => {
    const colors = await renderColors([await createGarment('jeans', 'green', TROUSER_SHAPE)]);

    expect(colors.hips).toBe('top');
  });

  it('hangs a skirt across both legs and bares the shins', async () => {
    const colors = await renderColors([await createGarment('skirt', 'green', SKIRT_SHAPE)]);

    expect(colors).toMatchObject({ betweenKnees: 'green', leftShin: 'skin' });
  });

  it('draws a jacket open over a top, whatever their order in the request', async () => {
    const garments = [await createGarment('jacket', 'purple'), await createGarment('t-shirt', 'green')];

    expect(await renderColors(garments)).toMatchObject({ chest: 'green', ribs: 'purple' });
  });

  it('replaces a worn coat with background where the new outfit is narrower', async () => {
    const garments = [await createGarment('sweater', 'green')];

    const colors = await renderColors(garments, await drawFigurePhoto(LONG_COAT));

    expect(colors.besideKnee).toBe('background');
  });

  it('paints a hand where the replaced sleeve hid it', async () => {
    const photo = await drawFigurePhoto(drawShape('top', 'M82 290h24v50h-24z'));

    const colors = await renderColors([await createGarment('sweater', 'green')], photo);

    expect(colors.hand).toBe('skin');
  });

  it('paints no hand when only the pants that hid it are replaced', async () => {
    const photo = await drawFigurePhoto(drawShape('bottom', 'M70 262h40v90h-40zM190 262h40v90h-40z'));

    const colors = await renderColors([await createGarment('jeans', 'green', TROUSER_SHAPE)], photo);

    expect(colors.besideHip).toBe('background');
  });

  it('puts shoes on the feet', async () => {
    const colors = await renderColors([await createGarment('sneakers', 'green', SKIRT_SHAPE)]);

    expect(colors.foot).toBe('green');
  });

  it('dresses a person whose feet are out of frame', async () => {
    const photo = await sharp(await drawFigurePhoto())
      .extract({ left: 0, top: 0, width: FIGURE_WIDTH, height: 490 })
      .toBuffer();
    const garments = [
      await createGarment('jeans', 'green', TROUSER_SHAPE),
      await createGarment('boots', 'purple'),
    ];

    expect(await renderColors(garments, photo)).toMatchObject({ chest: 'top', leftShin: 'green' });
  });

  it('uses the whole photo of an item that has no cutout', async () => {
    const colors = await renderColors([await createGarment('sweater', 'green', 'M0 0h200v200H0z')]);

    expect(colors.chest).toBe('green');
  });

  it('skips an item whose image is fully transparent', async () => {
    const colors = await renderColors([await createGarment('sweater', 'green', '')]);

    expect(colors.chest).toBe('top');
  });

  it.each(['hat', 'sunglasses', 'scarf', 'belt', 'tote', 'jumpsuit'] as const)(
    'shows a %s on the person',
    async (garmentType) => {
      const result = await renderer.render(await drawFigurePhoto(), [
        await createGarment(garmentType, 'green'),
      ]);

      const image = await decodeImage(result!);
      const colors = Array.from({ length: image.width * image.height }, (_, index) =>
        findNearestColor(PALETTE, image, index),
      );
      expect(colors.filter((color) => color === 'green').length).toBeGreaterThan(100);
    },
  );

  it('resolves to null for a photo with no person', async () => {
    expect(
      await renderer.render(await drawEmptyPhoto(), [await createGarment('sweater', 'green')]),
    ).toBeNull();
  });
});
