import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { ApiError } from '../../http/errors.js';
import { type MimeType, mimeTypeSchema } from './schemas.js';

/** A progressive JPEG or interlaced PNG is decoded whole, so this bounds the decoder's memory. */
const MAX_IMAGE_MEGAPIXELS = 65;
const THUMBNAIL_SIZE_PX = 480;
const PDF_HEADER_BYTE_COUNT = 1024;
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

// Each image is decoded once, so libvips' cache would only retain memory.
sharp.cache(false);

const createRefusal = (message: string) => new ApiError('unsupported_file_type', message);

function throwDamagedImageError(): never {
  throw createRefusal('This image is damaged and can’t be opened. Take or save it again.');
}

/** Identifies `content` by its bytes. The file name and declared type are never consulted. */
export async function detectMimeType(content: Buffer): Promise<MimeType> {
  if (content.length === 0) {
    throw createRefusal('This file is empty. Choose another one.');
  }
  // Some web portals emit blank lines or a byte order mark before the header, and readers allow it.
  if (content.toString('utf8', 0, PDF_HEADER_BYTE_COUNT).trimStart().startsWith('%PDF-')) {
    return 'application/pdf';
  }
  // Detection rejects on some malformed archives, which are unsupported in any case.
  const detected = await fileTypeFromBuffer(content).catch(() => undefined);
  const result = mimeTypeSchema.safeParse(detected?.ext === 'apng' ? 'image/png' : detected?.mime);
  if (!result.success) {
    throw createRefusal('This file isn’t a PDF, JPEG or PNG. Save it as one of those first.');
  }
  return result.data;
}

/** Returns an upright JPEG whose longer side is at most `sizePx`. */
export function resizeImage(
  image: Buffer,
  sizePx: number,
  failOn: 'none' | 'error' | 'warning',
): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn })
    .resize(sizePx, sizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Returns an upright JPEG with no metadata. Decoding also proves that `image` can be opened. */
export async function createThumbnail(image: Buffer): Promise<Buffer> {
  // Some phone cameras write JPEGs that raise decoder warnings and display correctly.
  const decoder = sharp(image, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await decoder.metadata().catch(throwDamagedImageError);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw createRefusal(
      `This image is larger than ${MAX_IMAGE_MEGAPIXELS} megapixels. Choose a smaller copy.`,
    );
  }
  // Given an end marker, a JPEG that lacked only that decodes cleanly; a truncated one still warns.
  return resizeImage(image, THUMBNAIL_SIZE_PX, 'error')
    .catch(() => resizeImage(Buffer.concat([image, JPEG_END_MARKER]), THUMBNAIL_SIZE_PX, 'warning'))
    .catch(throwDamagedImageError);
}
