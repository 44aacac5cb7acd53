import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

it('reports the error and nothing else', () => {
  const error = new Error('Render failed');

  createCrashReporter().recordError(error);

  expect(jest.mocked(recordError).mock.calls).toEqual([['crashlytics', error]]);
});
