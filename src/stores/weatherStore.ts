import { createStore, type StoreApi } from 'zustand';
import {
  getWeatherLocation,
  isSnapshotFresh,
  roundCoordinate,
  type WeatherLocation,
  type WeatherSnapshot,
} from '../domain/weather';
import { getResponseData } from '../services/api/apiClient';
import { hasErrorCode } from '../services/api/apiError';
import type { LocationResult } from '../services/device/deviceServices';
import type { UserDependencies } from './storeDependencies';

const SNAPSHOT_KEY = 'weatherSnapshot';
const HAS_REFUSED_LOCATION_KEY = 'hasRefusedLocation';

export type WeatherFailure = 'locationDenied' | 'noLocation' | 'unknownCity' | 'unavailable';

export type WeatherState =
  { status: 'loading' } | { status: 'available'; snapshot: WeatherSnapshot } | { status: WeatherFailure };

export type WeatherActions = {
  /** Fetches the forecast unless the cached one is fresh. Never rejects. */
  refreshWeather: () => Promise<void>;
  /** Switches to the device's position when it is available, and prompts for permission if needed. */
  selectDeviceLocation: () => Promise<LocationResult['status']>;
  /** Resolves to false, and changes nothing, when the provider does not know `city`. */
  selectCity: (city: string) => Promise<boolean>;
};

export type WeatherStore = StoreApi<{ weather: WeatherState }> & { actions: WeatherActions };

export function createWeatherStore(dependencies: UserDependencies): WeatherStore {
  const { apiClient, services, storage, recordStore, recordActions, userId, reportError } = dependencies;
  const store = createStore<{ weather: WeatherState }>(() => ({ weather: { status: 'loading' } }));
  let lastRefresh = Promise.resolve();

  const getUser = () => recordStore.getState().records.user.get(userId);

  function getLocation(): WeatherLocation | null {
    const user = getUser();
    return user ? getWeatherLocation(user) : null;
  }

  function getFreshSnapshot(): WeatherSnapshot | null {
    const snapshot = storage.read<WeatherSnapshot>(SNAPSHOT_KEY) ?? null;
    return isSnapshotFresh(snapshot, getLocation(), Date.now()) ? snapshot : null;
  }

  async function fetchWeather(location: WeatherLocation): Promise<WeatherState> {
    try {
      const days = await getResponseData(apiClient.GET('/weather', { params: { query: location } }));
      const snapshot = { location, days, fetchedAt: Date.now() };
      void storage.write(SNAPSHOT_KEY, snapshot);
      return { status: 'available', snapshot };
    } catch (error) {
      return {
        status: hasErrorCode(error, 'unknown_city') && 'city' in location ? 'unknownCity' : 'unavailable',
      };
    }
  }

  async function locateDevice(): Promise<LocationResult> {
    try {
      const result = await services.location.getCurrentLocation();
      if (result.status === 'denied') void storage.write(HAS_REFUSED_LOCATION_KEY, true);
      if (result.status !== 'located') return result;
      return { ...result, lat: roundCoordinate(result.lat), lon: roundCoordinate(result.lon) };
    } catch (error) {
      reportError(error);
      return { status: 'unavailable' };
    }
  }

  /** Follows the device's position, and never repeats a permission prompt that the user has refused. */
  async function updateDevicePosition(): Promise<LocationResult['status']> {
    const permissionStatus = await services.location.getPermissionStatus();
    // Android still reports `undetermined` after the first refusal.
    const hasRefused = permissionStatus === 'denied' || storage.read<boolean>(HAS_REFUSED_LOCATION_KEY);
    if (permissionStatus !== 'granted' && hasRefused) return 'denied';
    const result = await locateDevice();
    // The user can type a city while the position is pending.
    if (result.status === 'located' && getUser()?.locationMode === 'device') {
      recordActions.updateRecord('user', userId, { lat: result.lat, lon: result.lon });
    }
    return result.status;
  }

  async function loadWeather(): Promise<WeatherState> {
    const snapshot = getFreshSnapshot();
    if (snapshot) return { status: 'available', snapshot };

    // A forecast that is out of date or for another location must not stay on screen.
    if (store.getState().weather.status === 'available') store.setState({ weather: { status: 'loading' } });
    const positionStatus = getUser()?.locationMode === 'device' ? await updateDevicePosition() : null;
    if (positionStatus === 'denied' && getUser()?.locationMode === 'device')
      return { status: 'locationDenied' };
    const location = getLocation();
    return location ? fetchWeather(location) : { status: 'noLocation' };
  }

  const actions: WeatherActions = {
    // Refreshes run in turn, so that a slow response never replaces a newer one.
    refreshWeather: () => {
      lastRefresh = lastRefresh.then(loadWeather).then((weather) => store.setState({ weather }), reportError);
      return lastRefresh;
    },

    selectDeviceLocation: async () => {
      const result = await locateDevice();
      if (result.status === 'located') {
        recordActions.updateRecord('user', userId, {
          locationMode: 'device',
          lat: result.lat,
          lon: result.lon,
        });
      }
      return result.status;
    },

    selectCity: async (city) => {
      if ((await fetchWeather({ city })).status === 'unknownCity') return false;
      recordActions.updateRecord('user', userId, { locationMode: 'city', city, lat: null, lon: null });
      return true;
    },
  };

  return { ...store, actions };
}
