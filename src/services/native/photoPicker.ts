import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PickResult } from '../FilePickers';

// Together these options make iOS re-encode HEIC as JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
  assetRepresentationMode: 'compatible',
};

function convertResponse(response: ImagePickerResponse, maxCount: number): PickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  const files = (response.assets ?? [])
    .flatMap(({ uri, fileName }) => (uri ? [{ uri, name: fileName ?? null }] : []))
    // Android's fallback document picker ignores selectionLimit.
    .slice(0, maxCount);
  return files.length > 0 ? { status: 'picked', files } : { status: 'failed' };
}

/**
 * On iOS the picker shows a black viewfinder and reports no error when access is denied. Android
 * delegates to the camera app, which needs no permission.
 */
async function isCameraDenied(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED;
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    try {
      if (await isCameraDenied()) {
        return { status: 'denied' };
      }
      const response = await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' });
      return convertResponse(response, 1);
    } catch {
      return { status: 'failed' };
    }
  },

  async choosePhotos(maxCount) {
    try {
      const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount });
      return convertResponse(response, maxCount);
    } catch {
      return { status: 'failed' };
    }
  },
};
