import type { ShareSheet } from '../../src/services/Services';
import type { FakeFileStore } from './FakeFileStore';

type SharedFile = Parameters<ShareSheet['shareFile']>[0];

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async shareFile(file: SharedFile) {
    if (!this.fileStore.files.has(file.path)) {
      throw new Error(`ENOENT: no such file "${file.path}".`);
    }
    this.sharedFiles.push(file);
  }
}
