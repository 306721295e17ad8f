// The format is IV, ciphertext, tag. The file's name is the additional authenticated data, so one
// stored file cannot be substituted for another.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const CIPHER = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

type Chunks = Iterable<Buffer> | AsyncIterable<Buffer>;

const getAdditionalData = (filePath: string) => Buffer.from(path.basename(filePath));

export function generateEncryptionKey(): Buffer {
  return randomBytes(KEY_BYTE_COUNT);
}

async function* encryptChunks(filePath: string, key: Buffer, chunks: Chunks) {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(CIPHER, key, iv).setAAD(getAdditionalData(filePath));
  yield iv;
  for await (const chunk of chunks) {
    yield cipher.update(chunk);
  }
  yield cipher.final();
  yield cipher.getAuthTag();
}

export function writeEncryptedFile(filePath: string, key: Buffer, chunks: Chunks): Promise<void> {
  return writeFile(filePath, encryptChunks(filePath, key, chunks), { mode: 0o600, flush: true });
}

/** Rejects if the file was altered, renamed or written with another key. */
export async function readEncryptedFile(filePath: string, key: Buffer): Promise<Buffer> {
  const stored = await readFile(filePath);
  const decipher = createDecipheriv(CIPHER, key, stored.subarray(0, IV_BYTE_COUNT))
    .setAAD(getAdditionalData(filePath))
    .setAuthTag(stored.subarray(-TAG_BYTE_COUNT));
  const content = decipher.update(stored.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT));
  decipher.final();
  return content;
}
