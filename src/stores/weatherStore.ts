import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserDependencies } from './storeDependencies';

export type WeatherStore = StoreApi<{ userId: string }>;

export function createWeatherStore({ userId }: UserDependencies): WeatherStore {
  return createStore(() => ({ userId }));
}
