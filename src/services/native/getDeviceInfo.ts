import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '../Services';

/** Returns details for support tickets. Excludes the device's name and identifiers. */
export function getDeviceInfo(): DeviceInfo {
  return {
    model: getModel(),
    operatingSystem: `${getSystemName()} ${getSystemVersion()}`,
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
  };
}
