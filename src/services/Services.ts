import type { ComponentType } from 'react';
import type { DocumentPicker, PhotoPicker } from './FilePickers';
import type { FileStore } from './FileStore';
import type { FileTransfer } from './FileTransfer';
import type { Notifier } from './Notifier';

/** String storage that survives a restart. Every method rejects on an I/O failure. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Credentials {
  userId: string;
  token: string;
}

export interface TokenStore {
  /** Resolves to null when nobody is signed in. */
  loadCredentials(): Promise<Credentials | null>;
  saveCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ShareSheet {
  /** Shares the FileStore file at `path` under `displayName`. Resolves when dismissed too. */
  shareFile(file: { path: string; displayName: string; mimeType: string }): Promise<void>;
}

export interface DeviceInfo {
  model: string;
  /** Name and version, such as "Android 15". */
  operatingSystem: string;
  appVersion: string;
  buildNumber: string;
}

export interface PdfViewProps {
  /** A local URI from `FileStore.getUri`. */
  uri: string;
  onError(): void;
}

/** A modal picker that is open while mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** IANA zone in which `value` is displayed and the selection is interpreted. */
  timeZone: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that the entry point passes to the app. */
export interface Services {
  /** Server origin and optional base path, with no trailing slash. */
  apiUrl: string;
  /** Outbox items and drafts: data that exists nowhere else. */
  outboxStorage: KeyValueStore;
  /** Settings and data that can be fetched again. */
  cacheStorage: KeyValueStore;
  tokenStore: TokenStore;
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  deviceInfo: DeviceInfo;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
