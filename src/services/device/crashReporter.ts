import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './deviceServices';

/** Sets no user id, attribute or log line, so a report holds only the error and the device model. */
export function createCrashReporter(): CrashReporter {
  // The first call installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return { recordError: (error) => recordError(crashlytics, error) };
}
