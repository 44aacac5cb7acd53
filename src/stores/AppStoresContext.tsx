import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceServices } from '../services/device/deviceServices';
import type { AppStores } from './createAppStores';
import type { UserStores } from './createUserStores';

const AppStoresContext = createContext<AppStores | null>(null);

type Props = { stores: AppStores; children: ReactNode };

export function AppStoresProvider({ stores, children }: Props): ReactElement {
  return <AppStoresContext value={stores}>{children}</AppStoresContext>;
}

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores was called outside AppStoresProvider');
  return stores;
}

/** The signed-in user's stores. Only components under the signed-in screens may call it. */
export function useUserStores(): UserStores {
  const userStores = useStore(useAppStores().sessionStore, (state) => state.userStores);
  if (!userStores) throw new Error('useUserStores was called before sign-in');
  return userStores;
}

export function useDeviceServices(): DeviceServices {
  return useAppStores().services;
}
