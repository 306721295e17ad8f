import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/FileStore';

const HEADER_BYTE_COUNT = 16;
const MISSING_FILE_URI = 'data:,';

const store = createStore('files', 'blobs');
const objectUrlsByPath = new Map<string, string>();

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store);
  if (!blob) {
    throw new Error(`No file exists at path "${path}".`);
  }
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, store);
  objectUrlsByPath.delete(path);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function listDescendantPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>(store)).filter(path => path.startsWith(`${directoryPath}/`));
}

export const fileStore: FileStore = {
  async inspectFile(sourceUri) {
    const blob = await fetchBlob(sourceUri);
    const header = await blob.slice(0, HEADER_BYTE_COUNT).arrayBuffer();
    return { byteCount: blob.size, headerBytes: new Uint8Array(header) };
  },

  async importFile(sourceUri, path) {
    await writeBlob(path, await fetchBlob(sourceUri));
    URL.revokeObjectURL(sourceUri);
  },

  async hasFile(path) {
    return (await get(path, store)) !== undefined;
  },

  async listDirectory(directoryPath) {
    const paths = await listDescendantPaths(directoryPath);
    return [...new Set(paths.flatMap(path => path.slice(directoryPath.length + 1).split('/', 1)))];
  },

  async removePath(path) {
    const removedPaths = [path, ...(await listDescendantPaths(path))];
    await delMany(removedPaths, store);
    removedPaths.forEach(removedPath => objectUrlsByPath.delete(removedPath));
  },

  async getUri(path) {
    const blob = await get<Blob>(path, store);
    if (!blob) {
      return MISSING_FILE_URI;
    }
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
};
