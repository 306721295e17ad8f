import type { DocumentPicker, PhotoPicker, PickResult } from '../../src/services/FilePickers';
import { deviceSettings } from '../deviceSettings';

const PHOTO_TYPES = 'image/jpeg,image/png';
const MAX_PHOTO_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Resolves to [] when the dialog is cancelled. */
function openFileDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function resizePhoto(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Copies the bytes, because a `File` becomes unreadable when its source on disk changes. */
async function copyFile(file: File): Promise<Blob> {
  return new Blob([await file.arrayBuffer()], { type: file.type });
}

async function pickFiles(
  accept: string,
  maxCount: number,
  convertFile: (file: File) => Promise<Blob>,
): Promise<PickResult> {
  const selectedFiles = await openFileDialog(accept, maxCount > 1);
  if (selectedFiles.length === 0) {
    return { status: 'cancelled' };
  }
  try {
    const files = await Promise.all(
      selectedFiles.slice(0, maxCount).map(async file => ({
        uri: URL.createObjectURL(await convertFile(file)),
        name: file.name,
      })),
    );
    return { status: 'picked', files };
  } catch {
    return { status: 'failed' };
  }
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () =>
    deviceSettings.getState().isCameraDenied
      ? { status: 'denied' }
      : pickFiles(PHOTO_TYPES, 1, resizePhoto),
  choosePhotos: async maxCount =>
    deviceSettings.getState().isPhotoLibraryDenied
      ? { status: 'denied' }
      : pickFiles(PHOTO_TYPES, maxCount, resizePhoto),
};

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickFiles(`application/pdf,${PHOTO_TYPES}`, 1, copyFile),
};
