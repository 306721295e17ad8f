import type { ShareSheet } from '../../src/services/Services';
import { readBlob } from './fileStore';

/** Downloads the file in place of sharing it. */
export const shareSheet: ShareSheet = {
  async shareFile({ path, displayName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
    link.download = displayName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
