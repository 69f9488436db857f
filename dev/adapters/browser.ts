import type { Adapters } from '@/platform';
import { createDocumentsAdapter } from '@/platform/native/documents';
import { location } from '@/platform/native/location';
import { passkeys } from '@/platform/native/passkeys';
import { createPhotosAdapter } from '@/platform/native/photos';
import { socket } from '@/platform/native/socket';

import { fakeCalendar } from './fake-calendar';
import { fakeDisplay } from './fake-display';
import { fakeNotifications } from './fake-notifications';
import { fakePush } from './fake-push';
import { fakeSecureStorage } from './fake-secure-storage';
import { fakeSharing } from './fake-sharing';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeMapView } from './map/FakeMapView';

/** Stand-ins for the native modules that do not work in a browser. */
export const adapters: Adapters = {
  calendar: fakeCalendar,
  crashReports: { recordError: (error) => console.error('Crash report:', error) },
  datePicker: { Modal: FakeDatePicker },
  display: fakeDisplay,
  documents: createDocumentsAdapter(async (uri) => (await fetch(uri)).arrayBuffer()),
  location,
  map: { isAvailable: true, View: FakeMapView },
  notifications: fakeNotifications,
  passkeys,
  photos: createPhotosAdapter(async (uri) => (await fetch(uri)).blob()),
  push: fakePush,
  secureStorage: fakeSecureStorage,
  settings: { openSettings: async () => console.info('A phone opens the system Settings here.') },
  sharing: fakeSharing,
  socket,
  temporaryFiles: { deleteFiles() {} },
};
