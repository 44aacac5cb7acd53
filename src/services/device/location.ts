import * as Location from 'expo-location';
import type { LocationService } from './deviceServices';
import { toPermissionStatus } from './permissionStatus';

const MAX_POSITION_AGE_MS = 30 * 60_000;
const POSITION_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout of its own and can stay pending indoors. */
function getFreshPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * On Android a request sends the app to the background and back even when the permission is granted, and a
 * caller that locates on every return to the foreground would loop.
 */
async function obtainPermission(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted || (await Location.requestForegroundPermissionsAsync()).granted;
}

export const location: LocationService = {
  getPermissionStatus: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),

  async getCurrentLocation() {
    if (!(await obtainPermission())) {
      return { status: 'denied' };
    }
    const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
    const position = recentPosition ?? (await getFreshPosition());
    return position
      ? { status: 'located', lat: position.coords.latitude, lon: position.coords.longitude }
      : { status: 'unavailable' };
  },
};
