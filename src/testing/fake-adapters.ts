import type { Adapters } from '@/platform';

import { createFakeSecureStorage } from './fake-secure-storage';
import { FakeSocket } from './fake-socket';
import { FakeMapView } from './FakeMapView';

/** Inert adapters whose calls a test can inspect. */
export function createFakeAdapters(): Adapters {
  return {
    calendar: { addEvent: jest.fn().mockResolvedValue('saved') },
    crashReports: { recordError: jest.fn() },
    datePicker: { Modal: () => null },
    display: { useFontScale: () => 1 },
    documents: { pickDocument: jest.fn() },
    location: {
      isPermissionDenied: jest.fn(async () => true),
      requestPermission: jest.fn(async () => false),
      getPosition: jest.fn(),
    },
    map: { isAvailable: true, View: FakeMapView },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn(async () => {}),
      displayNotification: jest.fn(async () => {}),
      onOpen: jest.fn(),
      setBadgeCount: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
    },
    passkeys: { isSupported: () => true, createCredential: jest.fn(), getCredential: jest.fn() },
    photos: {
      pickPhotos: jest.fn(async () => ({ isAccessDenied: false, uris: ['file:///photo.heic'] })),
      compressPhoto: jest.fn(async () => new Blob()),
    },
    push: { register: jest.fn(), unregister: jest.fn(), onReceive: jest.fn() },
    secureStorage: createFakeSecureStorage(),
    settings: { openSettings: jest.fn() },
    sharing: { shareDownload: jest.fn() },
    socket: new FakeSocket(),
    temporaryFiles: { deleteFiles: jest.fn() },
  };
}
