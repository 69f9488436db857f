import Constants from 'expo-constants';

import type { CrashReportsAdapter } from '../crash-reports';

export function createCrashReports(): CrashReportsAdapter {
  // Firebase is linked only into builds that have its configuration files, and throws on import otherwise.
  if (!Constants.expoConfig?.extra?.hasFirebase) return { recordError: () => undefined };

  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  // Creating the instance also installs its handler for uncaught JavaScript errors.
  const crashlytics = firebase.getCrashlytics();

  return {
    recordError(error) {
      try {
        firebase.recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
      } catch {
        // A failed report must change nothing for the member.
      }
    },
  };
}
