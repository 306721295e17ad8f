// The format is IV, ciphertext, tag. The file's name is the additional authenticated data, so one
// stored file cannot be substituted for another.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

const CIPHER = 'aes-256-gcm';
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const CHUNK_BYTE_COUNT = 256 * 1024;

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

/** Throws in place of the last chunk if the file was altered, renamed or written with another key. */
export async function* streamEncryptedFile(filePath: string, key: Buffer): AsyncGenerator<Buffer> {
  const file = await open(filePath);
  const readRange = async (start: number, end: number) =>
    (await file.read({ buffer: Buffer.alloc(end - start), position: start })).buffer;
  try {
    const { size } = await file.stat();
    const tagOffset = size - TAG_BYTE_COUNT;
    const decipher = createDecipheriv(CIPHER, key, await readRange(0, IV_BYTE_COUNT))
      .setAAD(getAdditionalData(filePath))
      .setAuthTag(await readRange(tagOffset, size));
    let offset = IV_BYTE_COUNT;
    for (; offset + CHUNK_BYTE_COUNT < tagOffset; offset += CHUNK_BYTE_COUNT) {
      yield decipher.update(await readRange(offset, offset + CHUNK_BYTE_COUNT));
    }
    const lastChunk = decipher.update(await readRange(offset, tagOffset));
    decipher.final();
    yield lastChunk;
  } finally {
    await file.close();
  }
}

export async function readEncryptedFile(filePath: string, key: Buffer): Promise<Buffer> {
  return Buffer.concat(await Readable.from(streamEncryptedFile(filePath, key)).toArray());
}
