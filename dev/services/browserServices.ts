import { version } from '../../package.json';
import type { Services } from '../../src/services/Services';
import { DateTimePicker } from '../components/DateTimePicker';
import { PdfView } from '../components/PdfView';
import { openDevPanel } from '../panel/openPanelEvent';
import { documentPicker, photoPicker } from './filePickers';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { createKeyValueStore } from './keyValueStore';
import { API_URL, networkMonitor } from './network';
import { notifier } from './notifier';
import { shareSheet } from './shareSheet';
import { tokenStore } from './tokenStore';

export const browserServices: Services = {
  apiUrl: API_URL,
  outboxStorage: createKeyValueStore('outbox'),
  cacheStorage: createKeyValueStore('cache'),
  tokenStore,
  fileStore,
  fileTransfer,
  photoPicker,
  documentPicker,
  shareSheet,
  networkMonitor,
  notifier,
  deviceInfo: {
    model: 'Browser preview',
    operatingSystem: navigator.platform,
    appVersion: version,
    buildNumber: '1',
  },
  openSettings: async () => openDevPanel(),
  PdfView,
  DateTimePicker,
};
