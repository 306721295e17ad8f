import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { Services } from '../Services';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifier } from './createNotifier';
import { createTokenStore } from './createTokenStore';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { fileTransfer } from './fileTransfer';
import { getApiUrl } from './getApiUrl';
import { getDeviceInfo } from './getDeviceInfo';
import { IosDateTimePicker } from './IosDateTimePicker';
import { PdfView } from './PdfView';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';
import { clearTemporaryFiles } from './temporaryFiles';

/** Starts the phone's adapters. Call it once per process. */
export function createNativeServices(): Services {
  const apiUrl = getApiUrl();
  // The adapters' own state, which signing out must not clear.
  const deviceStorage = createAsyncStorage('device');
  clearTemporaryFiles();

  return {
    apiUrl,
    outboxStorage: createAsyncStorage('outbox'),
    cacheStorage: createAsyncStorage('cache'),
    tokenStore: createTokenStore(deviceStorage),
    fileStore,
    fileTransfer,
    photoPicker,
    documentPicker,
    shareSheet,
    networkMonitor: createNetworkMonitor(apiUrl),
    notifier: createNotifier(deviceStorage),
    deviceInfo: getDeviceInfo(),
    openSettings: () => Linking.openSettings(),
    PdfView,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
