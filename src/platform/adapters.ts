import type { CalendarAdapter } from './calendar';
import type { CrashReportsAdapter } from './crash-reports';
import type { DatePickerAdapter } from './date-picker';
import type { DisplayAdapter } from './display';
import type { DocumentsAdapter } from './documents';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NotificationsAdapter } from './notifications';
import type { PasskeysAdapter } from './passkeys';
import type { PhotosAdapter } from './photos';
import type { PushGateway } from './push';
import type { SecureStorageAdapter } from './secure-storage';
import type { SettingsAdapter } from './settings';
import type { SharingAdapter } from './sharing';
import type { SocketAdapter } from './socket';
import type { TemporaryFilesAdapter } from './temporary-files';

/** Everything that the app needs from native modules. The entry point supplies the implementations. */
export interface Adapters {
  calendar: CalendarAdapter;
  crashReports: CrashReportsAdapter;
  datePicker: DatePickerAdapter;
  display: DisplayAdapter;
  documents: DocumentsAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  passkeys: PasskeysAdapter;
  photos: PhotosAdapter;
  push: PushGateway;
  secureStorage: SecureStorageAdapter;
  settings: SettingsAdapter;
  sharing: SharingAdapter;
  socket: SocketAdapter;
  temporaryFiles: TemporaryFilesAdapter;
}
