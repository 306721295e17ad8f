const SIGNATURES = {
  jpeg: '\xff\xd8\xff\xe0\x00\x10JFIF',
  png: '\x89PNG\r\n\x1a\n',
  pdf: '%PDF-1.7',
  heic: '\x00\x00\x00\x18ftypheic',
};

/** Returns `byteCount` bytes that start with the magic bytes of `format`. */
export function buildFileBytes(format: keyof typeof SIGNATURES, byteCount = 64): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  bytes.set(Array.from(SIGNATURES[format], character => character.charCodeAt(0)));
  return bytes;
}
