import { act, fireEvent, screen } from '@testing-library/react-native';
import { displayExportImages, findExportImages } from '../../../test/collageExport';
import { pressButton, pressRadio } from '../../../test/interactions';
import { jeans, OUTFIT_RECORDS, shirt, weekendOutfit } from '../../../test/outfitRecords';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { createAutomaticLayout } from '../../domain/collage/collageLayout';

const shirtPlacement = { itemId: shirt.id, x: 0.5, y: 0.3, width: 0.4, rotation: 0 };
const jeansPlacement = { itemId: jeans.id, x: 0.5, y: 0.7, width: 0.4, rotation: 0 };
const collageLayout = { backgroundColor: '#F1EEE6', placements: [shirtPlacement, jeansPlacement] };

function renderCollage() {
  return renderApp({
    records: { ...OUTFIT_RECORDS, outfit: [{ ...weekendOutfit, collageLayout, collageImageKey: 'collage' }] },
    route: { name: 'Collage', params: { outfitId: weekendOutfit.id } },
  });
}

function performShirtAction(actionName: string) {
  fireEvent(screen.getByRole('img', { name: 'Café shirt' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function getSyncedOutfit({ api, syncNow }: TestApp) {
  await syncNow();
  return api.getRecords('outfit')[0];
}

describe('Collage editor', () => {
  it('moves an item by a screen reader action', async () => {
    const app = await renderCollage();

    performShirtAction('moveRight');

    expect((await getSyncedOutfit(app))?.collageLayout?.placements[0]?.x).toBeCloseTo(0.55);
  });

  it('clears the shared image when an offline change syncs', async () => {
    const app = await renderCollage();
    app.setOnline(false);

    await pressRadio('White background');
    app.setOnline(true);

    expect(await getSyncedOutfit(app)).toMatchObject({
      collageImageKey: null,
      collageLayout: { backgroundColor: '#FFFFFF' },
    });
  });

  it('brings the selected item to the front', async () => {
    const app = await renderCollage();

    performShirtAction('activate');
    await pressButton('To front');

    expect((await getSyncedOutfit(app))?.collageLayout?.placements).toEqual([jeansPlacement, shirtPlacement]);
  });

  it('undoes only the last change', async () => {
    const app = await renderCollage();
    performShirtAction('rotateRight');
    performShirtAction('enlarge');

    await pressButton('Undo');

    const outfit = await getSyncedOutfit(app);
    expect(outfit?.collageLayout?.placements[0]).toEqual({ ...shirtPlacement, rotation: 15 });
  });

  it('resets to the layout that it opened with', async () => {
    const app = await renderCollage();
    performShirtAction('rotateRight');
    performShirtAction('enlarge');

    await pressButton('Reset');

    expect((await getSyncedOutfit(app))?.collageLayout).toEqual(collageLayout);
  });

  it('returns to the automatic layout', async () => {
    const app = await renderCollage();

    await pressButton('Auto layout');

    expect((await getSyncedOutfit(app))?.collageLayout).toEqual(createAutomaticLayout([shirt, jeans]));
  });
});

describe('Collage export', () => {
  it('captures nothing while an image is still loading', async () => {
    const { services } = await renderCollage();

    await pressButton('Save to device');
    const [firstImage] = await findExportImages();
    await act(async () => fireEvent(firstImage!, 'display'));

    expect(services.viewCapture.captureView).not.toHaveBeenCalled();
  });

  it('saves the capture to the gallery', async () => {
    const { services } = await renderCollage();

    await pressButton('Save to device');
    await displayExportImages();

    expect(await screen.findByText('Saved to your photos')).toBeOnTheScreen();
    expect(services.gallery.saveImage).toHaveBeenCalledWith('file:///capture.png');
  });

  it('hands the capture to the share sheet', async () => {
    const { services } = await renderCollage();

    await pressButton('Share image');
    await displayExportImages();

    expect(services.sharing.shareFile).toHaveBeenCalledWith('file:///capture.png', {
      mimeType: 'image/png',
      title: 'Weekend',
    });
  });

  it('offers the system settings when the gallery permission is denied', async () => {
    const { services } = await renderCollage();
    services.gallery.saveImage.mockResolvedValue('denied');

    await pressButton('Save to device');
    await displayExportImages();
    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it('reports an image that fails to load', async () => {
    await renderCollage();

    await pressButton('Save to device');
    const [firstImage] = await findExportImages();
    fireEvent(firstImage!, 'error', { nativeEvent: { error: 'Unreadable file' } });

    expect(await screen.findByText(/Couldn’t export the collage/)).toBeOnTheScreen();
  });
});
