import { copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../Services';
import { convertPathToUri, resolveStorePath } from './fileSystem';
import { createTemporaryPath } from './temporaryFiles';

// A code point takes at most 4 bytes, and a file name at most 255.
const MAX_BASE_NAME_LENGTH = 60;

const EXTENSIONS: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'text/csv': '.csv',
};

/** Returns a valid file name with the extension of `mimeType`, from which iOS infers the type. */
function buildFileName(displayName: string, mimeType: string): string {
  const extension = EXTENSIONS[mimeType] ?? '';
  const baseName = displayName
    .replace(/\.(pdf|jpe?g|png|csv)$/i, '')
    .replace(/[\\/:*?"<>|\s]+/g, ' ')
    .replace(/^[. ]+/, '');
  const truncatedName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${truncatedName || 'Pitchwarden'}${extension}`;
}

export const shareSheet: ShareSheet = {
  async shareFile({ path, displayName, mimeType }) {
    // Android shares only from the cache directory. The copy stays until the next launch, because
    // the receiving app may read it after Share.open resolves.
    const directoryPath = await createTemporaryPath();
    const copyPath = `${directoryPath}/${buildFileName(displayName, mimeType)}`;
    await mkdir(directoryPath);
    await copyFile(resolveStorePath(path), copyPath);
    await Share.open({ url: convertPathToUri(copyPath), type: mimeType, failOnCancel: false });
  },
};
