import { useFonts } from 'expo-font';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AppRoot } from './AppRoot';
import { createApiClient } from './services/api/apiClient';
import type { DeviceServices } from './services/device/deviceServices';
import { createAppStores } from './stores/createAppStores';
import { fontAssets } from './styles/fonts';

type Props = {
  services: DeviceServices;
  apiBaseUrl: string;
  /** Rendered below the sign-in form. */
  renderSignInAccessory?: () => ReactNode;
};

export function App({ services, apiBaseUrl, renderSignInAccessory }: Props): ReactElement | null {
  const [stores] = useState(() => createAppStores(services, createApiClient(apiBaseUrl)));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  if (!areFontsLoaded && !fontError) return null;
  return <AppRoot stores={stores} signInAccessory={renderSignInAccessory?.()} />;
}
