import { t } from '../i18n';
import type { PickedFile } from '../services/FilePickers';
import type { StoreContext } from '../store/context';
import type { AppThunk } from '../store/store';
import { createClientId } from './clientId';
import { DeviceError } from './DeviceError';
import { detectFileType, type FileType } from './fileTypes';

/** The server's limit. */
export const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;

/** A photo is a JPEG or a PNG; a document can also be a PDF. */
type FileUse = 'photo' | 'document';

export interface StagedFile {
  name: string;
  originalName: string | null;
  mimeType: FileType['mimeType'];
  byteCount: number;
}

function getStagingDirectory({ session }: StoreContext): string {
  return `staged/${session?.userId}`;
}

export function getStagedPath(context: StoreContext, name: string): string {
  return `${getStagingDirectory(context)}/${name}`;
}

/** Checks a picker's file by content and size, and moves it out of the purgeable cache. */
export function stageFile(pickedFile: PickedFile, use: FileUse): AppThunk<Promise<StagedFile>> {
  return async (_dispatch, _getState, context) => {
    const { fileStore } = context.services;
    const summary = await fileStore.inspectFile(pickedFile.uri).catch(() => undefined);
    if (!summary?.byteCount) {
      throw new DeviceError(t(`photos.errors.${use}.unreadable`));
    }
    const { byteCount, headerBytes } = summary;
    if (byteCount > MAX_FILE_BYTE_COUNT) {
      throw new DeviceError(t(`photos.errors.${use}.tooLarge`), 'payload_too_large');
    }
    const fileType = detectFileType(headerBytes);
    if (!fileType || (use === 'photo' && fileType.extension === 'pdf')) {
      throw new DeviceError(t(`photos.errors.${use}.unsupported`), 'unsupported_file_type');
    }

    const name = `${createClientId()}.${fileType.extension}`;
    await fileStore.importFile(pickedFile.uri, getStagedPath(context, name)).catch(() => {
      throw new DeviceError(t('sync.errors.storageFailed'));
    });
    return { name, originalName: pickedFile.name, mimeType: fileType.mimeType, byteCount };
  };
}

export function listStagedFiles(context: StoreContext): Promise<string[]> {
  return context.services.fileStore.listDirectory(getStagingDirectory(context)).catch(() => []);
}

/** Never rejects: a file that remains is an orphan, which the next launch removes. */
export async function removeStagedFiles(context: StoreContext, names: string[]): Promise<void> {
  await Promise.allSettled(
    names.map(name => context.services.fileStore.removePath(getStagedPath(context, name))),
  );
}
