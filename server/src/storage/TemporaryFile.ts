import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generateEncryptionKey, readEncryptedFile, writeEncryptedFile } from './encryptedFile.js';

/** A file whose key exists only in memory, so that a crash leaves nothing readable on disk. */
export class TemporaryFile {
  private readonly path = path.join(tmpdir(), `pitchwarden-upload-${randomUUID()}`);
  private readonly key = generateEncryptionKey();

  writeContent(chunks: AsyncIterable<Buffer>): Promise<void> {
    return writeEncryptedFile(this.path, this.key, chunks);
  }

  readContent(): Promise<Buffer> {
    return readEncryptedFile(this.path, this.key);
  }

  removeContent(): Promise<void> {
    return rm(this.path, { force: true });
  }
}
