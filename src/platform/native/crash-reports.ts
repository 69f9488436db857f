import Constants from 'expo-constants';

import type { CrashReportsAdapter } from '../crash-reports';

// Firebase is linked only into builds that have its configuration files, and throws on import otherwise.
// Creating the instance installs its handler for uncaught JavaScript errors.
async function loadReporter(): Promise<((error: Error) => void) | undefined> {
  if (!Constants.expoConfig?.extra?.hasFirebase) return undefined;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

/** A failed report must change nothing for the member. */
function ignoreFailure(): undefined {}

export function createCrashReports(): CrashReportsAdapter {
  const reporter = loadReporter().catch(ignoreFailure);
  return {
    recordError(error) {
      reporter
        .then((sendReport) => sendReport?.(error instanceof Error ? error : new Error(String(error))))
        .catch(ignoreFailure);
    },
  };
}
