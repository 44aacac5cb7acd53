import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { displayExportImages } from '../../../test/collageExport';
import { createErrorResponse } from '../../../test/createFakeApi';
import { pressButton } from '../../../test/interactions';
import { jeans, OUTFIT_RECORDS, shirt, weekendOutfit } from '../../../test/outfitRecords';
import { createShareLink } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';
import { createAutomaticLayout } from '../../domain/collage/collageLayout';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const link = createShareLink({ outfitId: weekendOutfit.id });

async function openSheet({ isShared = false } = {}) {
  const app = await renderApp({
    records: { ...OUTFIT_RECORDS, shareLink: isShared ? [link] : [] },
    route: { name: 'OutfitDetail', params: { outfitId: weekendOutfit.id } },
  });
  app.api.handle('POST /outfits/:id/share', () => {
    app.api.putRecords({ shareLink: [link] });
    return { body: { token: link.token, url: link.url } };
  });
  app.api.handle(`DELETE /share/${link.token}`, () => {
    app.api.putRecords({ shareLink: [{ ...link, revokedAt: link.createdAt }] });
    return { status: 204 };
  });
  await pressButton('Share link');
  return app;
}

async function createLink() {
  await pressButton('Create link');
  await displayExportImages();
}

describe('Share link sheet', () => {
  it('stores the automatic layout and its image for an outfit without a collage', async () => {
    const { api } = await openSheet();

    await createLink();

    expect(await screen.findByText(link.url)).toBeOnTheScreen();
    expect(api.getRecords('outfit')).toMatchObject([
      { collageLayout: createAutomaticLayout([shirt, jeans]), collageImageKey: expect.any(String) },
    ]);
  });

  it('discards a capture that shows an item deleted on another device', async () => {
    const { api } = await openSheet();
    api.deleteRecord('item', jeans.id);

    await createLink();

    await screen.findByText(link.url);
    expect(api.getRecords('outfit')).toMatchObject([
      { collageLayout: createAutomaticLayout([shirt]), collageImageKey: null },
    ]);
  });

  it('creates no link while the collage cannot be synced', async () => {
    const { api } = await openSheet();
    api.handle('POST /sync', () => createErrorResponse(503, 'service_unavailable'));

    await createLink();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(api.getRecords('shareLink')).toEqual([]);
  });

  it('says that links need a connection while offline', async () => {
    const { setOnline } = await openSheet();

    setOnline(false);

    expect(screen.getByText('Links need a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
  });

  it('copies the link', async () => {
    await openSheet({ isShared: true });

    await pressButton('Copy link');

    expect(await screen.findByRole('button', { name: 'Copied' })).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(link.url);
  });

  it('hands the link to the share sheet', async () => {
    const { services } = await openSheet({ isShared: true });

    await pressButton('Send link');

    expect(services.sharing.shareLink).toHaveBeenCalledWith(link.url, 'Weekend');
  });

  it('revokes the link after a confirmation', async () => {
    await openSheet({ isShared: true });

    await pressButton('Revoke link');
    await pressButton('Revoke');

    expect(await screen.findByText('Link revoked')).toBeOnTheScreen();
    expect(screen.queryByText('Shared')).toBeNull();
  });

  it('shows the link as still on when revoking fails', async () => {
    const { api } = await openSheet({ isShared: true });
    api.handle('DELETE /share/:token', () => createErrorResponse(503, 'service_unavailable'));

    await pressButton('Revoke link');
    await pressButton('Revoke');

    expect(await screen.findByText(/Hemline is unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('Link is on')).toBeOnTheScreen();
  });
});
