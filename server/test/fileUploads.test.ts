import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { MAX_FILE_BYTE_COUNT } from '../src/features/files/schemas.js';
import {
  createImage,
  JPEG_CONTENT,
  PDF_CONTENT,
  sendUpload,
  uploadFileFixture,
} from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { environment } from './support/testServer.js';

const { staff, admin, park, otherPark } = await createOrganisationFixture();

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pitchwarden-test-'));
vi.stubEnv('TMPDIR', temporaryDirectory);
afterAll(() => rm(temporaryDirectory, { recursive: true }));

async function listStoredPaths() {
  const entries = await readdir(environment.FILE_STORAGE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(file => path.join(file.parentPath, file.name));
}

const padPdf = byteCount => Buffer.concat([PDF_CONTENT], byteCount);

function setJpegDimensions(jpeg, width, height) {
  const content = Buffer.from(jpeg);
  const frameHeaderOffset = content.indexOf('ffc0', 0, 'hex');
  content.writeUInt16BE(height, frameHeaderOffset + 5);
  content.writeUInt16BE(width, frameHeaderOffset + 7);
  return content;
}

/** Some Samsung cameras write zero for the scan header's last coefficient, which should be 63. */
function clearSpectralSelection(jpeg) {
  const content = Buffer.from(jpeg);
  content[content.indexOf('ffda', 0, 'hex') + 12] = 0;
  return content;
}

const largeJpeg = await createImage(1600, 1200).jpeg().toBuffer();
const largePng = await createImage(1600, 1200).png().toBuffer();

describe('accepted uploads', async () => {
  it.each([
    ['a PDF', 'application/pdf', PDF_CONTENT],
    ['a PDF after blank lines', 'application/pdf', Buffer.from(`\r\n\r\n${PDF_CONTENT}`)],
    ['a PDF after a byte order mark', 'application/pdf', Buffer.from(`\uFEFF${PDF_CONTENT}`)],
    [
      'a progressive JPEG',
      'image/jpeg',
      await createImage().jpeg({ progressive: true }).toBuffer(),
    ],
    ['a CMYK JPEG', 'image/jpeg', await createImage().toColourspace('cmyk').jpeg().toBuffer()],
    ['a JPEG with trailing bytes', 'image/jpeg', Buffer.concat([JPEG_CONTENT], 5000)],
    ['a JPEG with no end marker', 'image/jpeg', largeJpeg.subarray(0, -2)],
    ['a JPEG with a decoder warning', 'image/jpeg', clearSpectralSelection(JPEG_CONTENT)],
    ['an interlaced PNG', 'image/png', await createImage().png({ progressive: true }).toBuffer()],
    ['a palette PNG', 'image/png', await createImage().png({ palette: true }).toBuffer()],
    ['a 16-bit PNG', 'image/png', await createImage().toColourspace('rgb16').png().toBuffer()],
    ['a one-pixel-high PNG', 'image/png', await createImage(9000, 1).png().toBuffer()],
  ])('returns %s unchanged as %s', async (_description, expectedType, content) => {
    const fileId = await uploadFileFixture(staff, park.id, content);

    const response = await staff.client.get(`/files/${fileId}`).expect(200);

    expect(response.type).toBe(expectedType);
    expect(response.body).toEqual(content);
  });

  it('takes the type from the content, not the name or declared type', async () => {
    const options = { filename: '../Tŷ "Gwyn".pdf', contentType: 'application/pdf' };

    const response = await sendUpload(staff, park.id, JPEG_CONTENT, options).expect(201);

    expect(response.body.mimeType).toBe('image/jpeg');
  });

  it('accepts a file of exactly 20 MB', async () => {
    const response = await sendUpload(staff, park.id, padPdf(MAX_FILE_BYTE_COUNT)).expect(201);

    expect(response.body.byteCount).toBe(20 * 1024 * 1024);
  });

  it('stores no plaintext', async () => {
    const fileId = await uploadFileFixture(staff, park.id, PDF_CONTENT);

    const stored = await readFile((await listStoredPaths()).find(name => name.endsWith(fileId)));

    expect(stored.includes('gas safety')).toBe(false);
  });

  it('rotates a thumbnail by its EXIF orientation', async () => {
    const photo = await createImage(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const fileId = await uploadFileFixture(staff, park.id, photo);

    const response = await staff.client.get(`/files/${fileId}?size=thumbnail`).expect(200);

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 360, height: 480 });
  });
});

describe('refused uploads', async () => {
  it.each([
    ['a renamed executable', Buffer.concat([Buffer.from('MZ')], 512), 422, /PDF, JPEG or PNG/],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422, /PDF, JPEG or PNG/],
    ['a WebP image', await createImage().webp().toBuffer(), 422, /PDF, JPEG or PNG/],
    ['an empty file', Buffer.alloc(0), 422, /empty/],
    ['a truncated JPEG', largeJpeg.subarray(0, largeJpeg.length / 2), 422, /damaged/],
    ['a truncated PNG', largePng.subarray(0, largePng.length / 2), 422, /damaged/],
    ['a 900-megapixel image', setJpegDimensions(JPEG_CONTENT, 30000, 30000), 422, /megapixels/],
    ['a file one byte over the limit', padPdf(MAX_FILE_BYTE_COUNT + 1), 413, /20 MB/],
  ])('refuses %s and leaves nothing on disk', async (_description, content, status, message) => {
    const expectedPaths = await listStoredPaths();
    const options = { filename: 'certificate.pdf', contentType: 'application/pdf' };

    const response = await sendUpload(staff, park.id, content, options).expect(status);

    expect(response.body.message).toMatch(message);
    expect(await listStoredPaths()).toEqual(expectedPaths);
    await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
  });

  it('leaves nothing on disk when the connection drops part-way', async () => {
    const request = http.request(staff.client.post('/files').url, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${staff.token}`,
        'content-type': 'multipart/form-data; boundary=part',
      },
    });
    request.on('error', () => {});
    request.write(
      '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF',
    );
    await expect.poll(() => readdir(temporaryDirectory)).toHaveLength(1);

    request.destroy();

    await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
  });

  it('refuses an upload to an inaccessible park', async () => {
    await sendUpload(staff, otherPark.id, JPEG_CONTENT).expect(404);
  });

  it('names the missing file part', async () => {
    const response = await staff.client.post('/files').field({ parkId: park.id }).expect(422);

    expect(response.body.fieldErrors).toEqual({ file: 'Choose a file to upload.' });
  });

  it('refuses a multipart body that ends inside the file', async () => {
    await staff.client
      .post('/files')
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF')
      .expect(400);
  });

  it('refuses a second file', async () => {
    await sendUpload(staff, park.id, PDF_CONTENT).attach('file', PDF_CONTENT, 'b.pdf').expect(400);

    await expect.poll(() => readdir(temporaryDirectory)).toEqual([]);
  });
});

describe('a repeated clientId', () => {
  it('stores one file for concurrent repeats', async () => {
    const clientId = randomUUID();
    const initialCount = (await listStoredPaths()).length;

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => sendUpload(staff, park.id, PDF_CONTENT, { clientId })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
    expect(new Set(responses.map(({ body }) => body.fileId)).size).toBe(1);
    expect(responses[0].body.clientId).toBe(clientId);
    expect(await listStoredPaths()).toHaveLength(initialCount + 1);
  });

  it('is independent between users', async () => {
    const clientId = randomUUID();
    await sendUpload(staff, park.id, JPEG_CONTENT, { clientId }).expect(201);

    await sendUpload(admin, park.id, JPEG_CONTENT, { clientId }).expect(201);
  });

  it('is refused for another park', async () => {
    const clientId = randomUUID();
    await sendUpload(admin, park.id, JPEG_CONTENT, { clientId }).expect(201);

    await sendUpload(admin, otherPark.id, JPEG_CONTENT, { clientId }).expect(409);
  });
});
