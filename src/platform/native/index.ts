import type { Adapters } from '../adapters';
import { calendar } from './calendar';
import { createCrashReports } from './crash-reports';
import { datePicker } from './date-picker';
import { display } from './display';
import { documents } from './documents';
import { location } from './location';
import { map } from './map';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';
import { photos } from './photos';
import { push } from './push';
import { secureStorage } from './secure-storage';
import { settings } from './settings';
import { sharing } from './sharing';
import { socket } from './socket';
import { temporaryFiles } from './temporary-files';

export const nativeAdapters: Adapters = {
  calendar,
  crashReports: createCrashReports(),
  datePicker,
  display,
  documents,
  location,
  map,
  notifications: createNotifications(),
  passkeys,
  photos,
  push,
  secureStorage,
  settings,
  sharing,
  socket,
  temporaryFiles,
};
