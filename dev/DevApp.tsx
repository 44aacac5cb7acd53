import { Suspense, use, type ReactElement } from 'react';
import { App } from '../src/App';
import { loadDevEnvironment } from './loadDevEnvironment';
import { SignInAccessory } from './SignInAccessory';

const environmentPromise = loadDevEnvironment();

function LoadedApp() {
  const { services, apiBaseUrl, hasSignInAccessory } = use(environmentPromise);
  const renderSignInAccessory = () => hasSignInAccessory && <SignInAccessory apiBaseUrl={apiBaseUrl} />;
  return <App services={services} apiBaseUrl={apiBaseUrl} renderSignInAccessory={renderSignInAccessory} />;
}

export function DevApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}
