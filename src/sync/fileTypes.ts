const FILE_TYPES = [
  { mimeType: 'image/jpeg', extension: 'jpg', signature: /^\xff\xd8\xff/ },
  { mimeType: 'image/png', extension: 'png', signature: /^\x89PNG\r\n/ },
  // Some web portals emit a UTF-8 byte order mark or blank lines first.
  { mimeType: 'application/pdf', extension: 'pdf', signature: /^(\xef\xbb\xbf)?\s*%PDF-/ },
] as const;

const [JPEG] = FILE_TYPES;

export type FileType = (typeof FILE_TYPES)[number];

/** Identifies a file by its magic bytes, because pickers mislabel names and types. */
export function detectFileType(headerBytes: Uint8Array): FileType | undefined {
  const header = String.fromCharCode(...headerBytes);
  return FILE_TYPES.find(({ signature }) => signature.test(header));
}

/** Defaults to JPEG. iOS needs an extension to load an image, but decodes it by content. */
export function getExtension(mimeType: string | undefined): string {
  return (FILE_TYPES.find(fileType => fileType.mimeType === mimeType) ?? JPEG).extension;
}

export function getMimeType(fileName: string): string {
  return (FILE_TYPES.find(({ extension }) => fileName.endsWith(extension)) ?? JPEG).mimeType;
}
