import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const PDF_CONTENT = Buffer.from('%PDF-1.7\n% Landlord gas safety record\n%%EOF\n');

/** A sharp pipeline for a plain image; finish it with `.png().toBuffer()` or similar. */
export function createImage(width = 80, height = 60) {
  return sharp({ create: { width, height, channels: 3, background: '#2563eb' } });
}

export const JPEG_CONTENT = await createImage().jpeg().toBuffer();

export function sendUpload(
  member,
  parkId,
  content,
  { clientId = randomUUID(), filename = 'upload', contentType = 'application/octet-stream' } = {},
) {
  return member.client
    .post('/files')
    .field({ parkId, clientId })
    .attach('file', content, { filename, contentType });
}

/** Uploads a photo, or `content`, and returns its file id. */
export async function uploadFileFixture(member, parkId, content = JPEG_CONTENT) {
  const response = await sendUpload(member, parkId, content).expect(201);
  return response.body.fileId;
}
