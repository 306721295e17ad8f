import type { FileStore } from '../../src/services/FileStore';

const HEADER_BYTE_COUNT = 16;

export class FakeFileStore implements FileStore {
  /** The document directory, keyed by relative path. */
  readonly files = new Map<string, Uint8Array>();
  /** The purgeable directory that pickers write to, keyed by URI. */
  readonly cachedFiles = new Map<string, Uint8Array>();
  shouldFailWrites = false;
  private nextCachedFileId = 1;

  /** Stores `bytes` as a picker would, and returns the temporary URI. */
  addCachedFile(bytes: Uint8Array): string {
    const uri = `file:///cache/picked-${this.nextCachedFileId++}`;
    this.cachedFiles.set(uri, bytes);
    return uri;
  }

  /** Deletes every picked file that was not imported, as the OS may at any time. */
  purgeCache() {
    this.cachedFiles.clear();
  }

  async inspectFile(sourceUri: string) {
    const bytes = this.readCachedFile(sourceUri);
    return { byteCount: bytes.length, headerBytes: bytes.slice(0, HEADER_BYTE_COUNT) };
  }

  async importFile(sourceUri: string, path: string) {
    if (this.shouldFailWrites) {
      throw new Error(`ENOSPC: cannot write "${path}" because shouldFailWrites is true.`);
    }
    this.files.set(path, this.readCachedFile(sourceUri));
    this.cachedFiles.delete(sourceUri);
  }

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async listDirectory(directoryPath: string) {
    const entryNames = this.listDescendants(directoryPath).map(path =>
      path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(entryNames)];
  }

  async removePath(path: string) {
    for (const filePath of [path, ...this.listDescendants(path)]) {
      this.files.delete(filePath);
    }
  }

  async getUri(path: string) {
    return `file:///documents/${path}`;
  }

  private listDescendants(directoryPath: string): string[] {
    return [...this.files.keys()].filter(path => path.startsWith(`${directoryPath}/`));
  }

  private readCachedFile(uri: string): Uint8Array {
    const bytes = this.cachedFiles.get(uri);
    if (!bytes) {
      throw new Error(`ENOENT: no such file "${uri}".`);
    }
    return bytes;
  }
}
