import type * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const nativeModule = jest.requireMock<Record<keyof typeof Location, jest.Mock>>('expo-location');
const POSITION = { coords: { latitude: 51.5, longitude: -0.12 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

it('reports a denied permission', async () => {
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getCurrentLocation()).toEqual({ status: 'denied' });
});

it('does not request a permission that is already granted', async () => {
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  await location.getCurrentLocation();

  expect(nativeModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('uses a recent position without waiting for a new one', async () => {
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getCurrentLocation()).toEqual({ status: 'located', lat: 51.5, lon: -0.12 });
  expect(nativeModule.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('requests a new position when there is no recent one', async () => {
  nativeModule.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await location.getCurrentLocation()).toEqual({ status: 'located', lat: 51.5, lon: -0.12 });
});

it('reports unavailable when location services are off', async () => {
  nativeModule.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

it('reports unavailable when no position arrives before the timeout', async () => {
  nativeModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentLocation();
  await jest.runAllTimersAsync();

  expect(await result).toEqual({ status: 'unavailable' });
});
