import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReports } from './crash-reports';

const mockExtra = { hasFirebase: true };

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

beforeEach(() => {
  mockExtra.hasFirebase = true;
});

test('sends any thrown value as an Error', () => {
  createCrashReports().recordError('disk full');

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('disk full'));
});

test('ignores a failure to report', () => {
  jest.mocked(recordError).mockImplementationOnce(() => {
    throw new Error('native failure');
  });

  expect(() => createCrashReports().recordError(new Error('render failure'))).not.toThrow();
});

test('leaves Firebase alone in a build without it', () => {
  mockExtra.hasFirebase = false;

  createCrashReports().recordError(new Error('render failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});
