import type { Services } from '../../src/services/Services';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakePdfView } from './FakePdfView';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeTokenStore } from './FakeTokenStore';

interface FakeServices extends Services {
  outboxStorage: FakeKeyValueStore;
  cacheStorage: FakeKeyValueStore;
  tokenStore: FakeTokenStore;
  fileStore: FakeFileStore;
  fileTransfer: FakeFileTransfer;
  photoPicker: FakeFilePicker;
  documentPicker: FakeFilePicker;
  shareSheet: FakeShareSheet;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
}

/** Returns an in-memory device. Pass the same result to a second app instance to test a restart. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const fileStore = overrides.fileStore ?? new FakeFileStore();
  return {
    apiUrl: 'https://api.pitchwarden.test',
    outboxStorage: new FakeKeyValueStore(),
    cacheStorage: new FakeKeyValueStore(),
    tokenStore: new FakeTokenStore(),
    fileStore,
    fileTransfer: new FakeFileTransfer(fileStore),
    photoPicker: new FakeFilePicker(fileStore),
    documentPicker: new FakeFilePicker(fileStore),
    shareSheet: new FakeShareSheet(fileStore),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(),
    deviceInfo: {
      model: 'Pixel 8',
      operatingSystem: 'Android 15',
      appVersion: '1.0.0',
      buildNumber: '1',
    },
    openSettings: async () => {},
    PdfView: FakePdfView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
