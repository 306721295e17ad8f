import { storageKeys } from './storageKeys';
import { createStoredState } from './storedState';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  isCameraDenied: boolean;
  isPhotoLibraryDenied: boolean;
  areNotificationsDenied: boolean;
  fontScale: number;
}

export const deviceSettings = createStoredState<DeviceSettings>(storageKeys.deviceSettings, {
  isAirplaneMode: false,
  isCameraDenied: false,
  isPhotoLibraryDenied: false,
  areNotificationsDenied: false,
  fontScale: 1,
});
