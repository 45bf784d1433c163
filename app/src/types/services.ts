import type { Coordinates } from '@sonnensoll/core/location';

import type { BackendSession } from '@/api/backend/BackendSession';
import type { Preferences } from '@/slices/preferences';

import type { AccountServices } from './accountServices';
import type { AerialImage } from './aerialImage';
import type { Backend } from './backend';
import type { Billing } from './billing';
import type { HomeNetwork } from './homeNetwork';
import type { Notifier } from './notifications';
import type { DeviceStorage, Keystore } from './storage';

export interface Clock {
  /** Returns the Unix time in milliseconds. */
  now: () => number;
}

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface DevicePosition extends Coordinates {
  /** Exceeds 1,000 if the owner allows only an approximate position. `null` if unknown. */
  accuracyM: number | null;
}

export interface LocationProvider {
  getPosition: () => Promise<DevicePosition | 'denied' | 'unavailable'>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  /** May be called once. */
  readBytes: () => Promise<Uint8Array<ArrayBuffer>>;
}

export interface FileExchange {
  shareFile: (file: SharedFile) => Promise<void>;
  /** Called at the next launch, as a receiving app may read after the sheet closes. */
  deleteSharedFiles?: () => void;
  /** Resolves to no files if the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
}

export interface PdfPrinter {
  /** Lays out an HTML document on A4 pages with margins. */
  printToPdf: (html: string) => Promise<Uint8Array<ArrayBuffer>>;
}

/** The app's outside world. Each entry point supplies its own. */
export interface AppServices extends AccountServices {
  /** Absent in a build that bundles none. */
  aerialImages?: AerialImage[];
  backend: Backend;
  /** Absent in a build that cannot sell subscriptions. */
  billing?: Billing;
  clock: Clock;
  createUuid: () => string;
  files: FileExchange;
  /** The device's preferred language codes, best first. */
  getLanguageCodes: () => string[];
  homeNetwork: HomeNetwork;
  isInForeground: () => boolean;
  keystore: Keystore;
  location: LocationProvider;
  network: NetworkMonitor;
  notifier: Notifier;
  /** The session that `backend` was created with. */
  session: BackendSession;
  printer: PdfPrinter;
  /** Themes what the platform draws: keyboards, pickers, sheets and system bars. */
  setColorScheme: (colorScheme: Preferences['colorScheme']) => void;
  /** Pauses between two requests to an inverter. */
  sleep: (durationMs: number) => Promise<void>;
  storage: DeviceStorage;
}
