import type { AppLifecycle } from './AppLifecycle';
import type { Camera } from './Camera';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { Crypto } from './Crypto';
import type { DateTimePicker } from './DateTimePicker';
import type { ExternalApps } from './ExternalApps';
import type { Fetch } from './Fetch';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { Haptics } from './Haptics';
import type { ImageProcessor } from './ImageProcessor';
import type { LocationProvider } from './LocationProvider';
import type { MapProvider } from './MapProvider';
import type { Notifier } from './Notifier';
import type { PdfRenderer } from './PdfRenderer';
import type { SecureStore } from './SecureStore';
import type { SqliteConnection } from './SqliteConnection';

/** What actions and sync need. It involves no React, so a background launch can use it. */
export interface CorePlatform {
  appLifecycle: AppLifecycle;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  crypto: Crypto;
  fetch: Fetch;
  fileStore: FileStore;
  imageProcessor: ImageProcessor;
  /** The phone's BCP 47 language tag, such as `de-DE`. */
  locale: string;
  notifier: Notifier;
  pdfRenderer: PdfRenderer;
  secureStore: SecureStore;
  sqliteConnection: SqliteConnection;
}

/** What only screens need. */
export interface UiPlatform {
  camera: Camera;
  DateTimePicker: DateTimePicker;
  externalApps: ExternalApps;
  filePicker: FilePicker;
  haptics: Haptics;
  locationProvider: LocationProvider;
  /** `null` in a build without a map key. */
  mapProvider: MapProvider | null;
}
