import { waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../test/createFakeApi';
import { createTryOnJob } from '../../test/recordFactories';
import { startAppStores } from '../../test/startAppStores';
import type { PermissionStatus } from '../services/device/deviceServices';

async function startWithPermission(permissionStatus: PermissionStatus, failureCount = 0) {
  const registrations: unknown[] = [];
  let requestCount = 0;
  const app = await startAppStores({
    arrange: ({ api, services }) => {
      services.notifications.getPermissionStatus.mockResolvedValue(permissionStatus);
      api.handle('PUT /notifications/push-token', ({ body }) => {
        requestCount += 1;
        if (requestCount <= failureCount) return createErrorResponse(503, 'service_unavailable');
        registrations.push(body);
        return { status: 204 };
      });
    },
  });
  await app.getUserStores().syncNow();

  function returnToForeground(): void {
    app.stores.deviceStatusStore.setState({ isForeground: false });
    app.stores.deviceStatusStore.setState({ isForeground: true });
  }
  return { ...app, registrations, returnToForeground };
}

const EXPECTED_REGISTRATIONS = [{ token: 'push-token', platform: 'ios' }];

it('does not prompt at launch', async () => {
  const { services } = await startWithPermission('undetermined');

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

it('registers the push token at launch when the permission is granted', async () => {
  const { registrations } = await startWithPermission('granted');

  await waitFor(() => expect(registrations).toEqual(EXPECTED_REGISTRATIONS));
});

it('registers after the user grants the permission in system settings', async () => {
  const { services, registrations, returnToForeground } = await startWithPermission('denied');

  services.notifications.getPermissionStatus.mockResolvedValue('granted');
  returnToForeground();

  await waitFor(() => expect(registrations).toEqual(EXPECTED_REGISTRATIONS));
});

it('retries a failed registration on the next foreground', async () => {
  const { registrations, returnToForeground } = await startWithPermission('granted', 1);

  returnToForeground();

  await waitFor(() => expect(registrations).toEqual(EXPECTED_REGISTRATIONS));
});

it('prompts for the first try-on only', async () => {
  const { api, services, getUserStores } = await startWithPermission('undetermined');
  services.notifications.requestPermission.mockResolvedValue('undetermined');

  for (const status of ['queued', 'running'] as const) {
    api.putRecords({ tryOnJob: [createTryOnJob({ itemIds: [], status })] });
    await getUserStores().syncNow();
  }

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('deletes the device’s push token at sign-out', async () => {
  const { services, stores } = await startWithPermission('granted');

  await stores.sessionStore.actions.signOut();

  expect(services.notifications.deletePushToken).toHaveBeenCalled();
});
