import { exists, mkdir, moveFile, read, readdir, stat } from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../FileStore';
import {
  convertPathToUri,
  convertUriToPath,
  getParentPath,
  removeIfExists,
  resolveStorePath,
} from './fileSystem';

const HEADER_BYTE_COUNT = 16;

export const fileStore: FileStore = {
  async inspectFile(sourceUri) {
    const sourcePath = convertUriToPath(sourceUri);
    const { size } = await stat(sourcePath);
    // The library's "ascii" is Latin-1: one character per byte, with the high bit kept.
    const header = size > 0 ? await read(sourcePath, HEADER_BYTE_COUNT, 0, 'ascii') : '';
    return {
      byteCount: size,
      headerBytes: Uint8Array.from(header, character => character.charCodeAt(0)),
    };
  },

  async importFile(sourceUri, path) {
    const destinationPath = resolveStorePath(path);
    await mkdir(getParentPath(destinationPath), { NSURLIsExcludedFromBackupKey: true });
    // iOS refuses to move onto an existing file.
    await removeIfExists(destinationPath);
    await moveFile(convertUriToPath(sourceUri), destinationPath);
  },

  hasFile: path => exists(resolveStorePath(path)),

  async listDirectory(directoryPath) {
    const absolutePath = resolveStorePath(directoryPath);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },

  removePath: path => removeIfExists(resolveStorePath(path)),

  getUri: async path => convertPathToUri(resolveStorePath(path)),
};
