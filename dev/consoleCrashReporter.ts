import type { CrashReporter } from '../src/services/device/deviceServices';

export const CRASH_REPORT_PREFIX = 'Crash report:';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error(CRASH_REPORT_PREFIX, error),
};
