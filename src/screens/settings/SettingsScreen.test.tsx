import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/createFakeApi';
import { pressButton, pressCheckbox } from '../../../test/interactions';
import { createItem, createUser, USER_ID } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { TestOptions } from '../../../test/startAppStores';

function renderSettings(options: TestOptions = {}): Promise<TestApp> {
  return renderApp({ route: { name: 'Settings' }, ...options });
}

async function chooseCurrency(currency: string): Promise<void> {
  await pressButton(/^Currency/);
  await pressCheckbox(currency);
}

function findSignInForm() {
  return screen.findByRole('button', { name: 'Email me a link' });
}

it('shows the typed city and the temperature unit', async () => {
  await renderSettings({
    records: { user: [createUser({ locationMode: 'city', city: 'Leeds', units: 'F' })] },
  });

  expect(screen.getByRole('button', { name: 'Location, Leeds' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Temperature, °F' })).toBeVisible();
});

it('saves the chosen currency', async () => {
  const { api, syncNow } = await renderSettings();

  await chooseCurrency('EUR');
  await syncNow();

  expect(api.getRecords('user')).toMatchObject([{ currency: 'EUR' }]);
});

describe('signing out', () => {
  it('leaves none of the user’s records or images on the device', async () => {
    const { services } = await renderSettings({ records: { item: [createItem()] } });
    await waitFor(() => expect(services.filePaths.size).toBeGreaterThan(0));

    await pressButton('Sign out');
    await findSignInForm();

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
    expect([...services.filePaths]).toEqual([]);
  });

  it('warns first when a change is unsent', async () => {
    const { setOnline } = await renderSettings();
    setOnline(false);
    await chooseCurrency('EUR');

    await pressButton('Sign out');

    expect(screen.getByText(/You’ll lose 1 change that only this phone has/)).toBeVisible();
  });

  it('goes ahead after the warning is confirmed', async () => {
    const { setOnline } = await renderSettings();
    setOnline(false);
    await chooseCurrency('EUR');
    await pressButton('Sign out');

    await pressButton('Sign out anyway');

    expect(await findSignInForm()).toBeVisible();
  });
});

describe('exporting', () => {
  it('opens the share sheet with the downloaded ZIP', async () => {
    const { services } = await renderSettings();
    await pressButton('Export your data');

    await pressButton('Export');

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.stringMatching(new RegExp(`${USER_ID}/.*hemline-export-.*\\.zip$`)),
        expect.objectContaining({ mimeType: 'application/zip' }),
      ),
    );
  });

  it('offers Retry after a failed download', async () => {
    const { services } = await renderSettings();
    services.photoFiles.downloadFile.mockRejectedValue(new Error('Connection reset'));
    await pressButton('Export your data');

    await pressButton('Export');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('is disabled offline', async () => {
    const { setOnline } = await renderSettings();
    setOnline(false);

    await pressButton('Export your data');

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

describe('deleting the account', () => {
  it('names what is lost before it asks', async () => {
    await renderSettings({ records: { item: [createItem(), createItem()] } });

    await pressButton('Delete account');

    expect(screen.getByText('2 items')).toBeVisible();
  });

  it('signs out once the server has deleted it', async () => {
    const { api } = await renderSettings();
    api.handle('DELETE /account', () => ({ status: 204 }));
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(await findSignInForm()).toBeVisible();
  });

  it('stays signed in and says so when the server fails', async () => {
    const { api } = await renderSettings();
    api.handle('DELETE /account', () => createErrorResponse(500, 'internal_error'));
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(await screen.findByText(/We couldn’t confirm the deletion/)).toBeVisible();
  });
});
