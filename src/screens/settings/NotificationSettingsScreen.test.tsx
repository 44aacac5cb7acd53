import { screen } from '@testing-library/react-native';
import { pressButton, pressSwitch } from '../../../test/interactions';
import { createNotificationPref } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { PermissionStatus } from '../../services/device/deviceServices';

function renderNotificationSettings(permissionStatus: PermissionStatus): Promise<TestApp> {
  return renderApp({
    route: { name: 'NotificationSettings' },
    records: {
      notificationPref: [
        createNotificationPref({ type: 'weekly_outfit' }),
        createNotificationPref({ type: 'product_news', push: false, email: false }),
      ],
    },
    arrange: ({ services }) => services.notifications.getPermissionStatus.mockResolvedValue(permissionStatus),
  });
}

it('turns off one channel of one type', async () => {
  const { api, syncNow } = await renderNotificationSettings('granted');

  await pressSwitch('Weekly outfit push');
  await syncNow();

  expect(api.getRecords('notificationPref')).toMatchObject([
    { type: 'weekly_outfit', push: false, email: true },
    { type: 'product_news', push: false, email: false },
  ]);
});

it('asks for permission when a push toggle is turned on', async () => {
  const { services } = await renderNotificationSettings('undetermined');

  await pressSwitch('Product news push');

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('replaces the push toggles with "Enable in system settings" when the prompt is declined', async () => {
  const { services } = await renderNotificationSettings('undetermined');
  services.notifications.requestPermission.mockResolvedValue('denied');

  await pressButton(/Push needs your permission/);

  expect(screen.getAllByText('Enable in system settings')).toHaveLength(2);
  expect(screen.queryByRole('switch', { name: /push/ })).toBeNull();
});

it('opens system settings from a denied push toggle', async () => {
  const { services } = await renderNotificationSettings('denied');

  await pressButton('Weekly outfit push: Enable in system settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});
