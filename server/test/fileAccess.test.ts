import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { purgeUnattachedFilesJob } from '../src/features/files/backgroundJobs.js';
import { createDocumentFixture } from './support/documentFixtures.js';
import { JPEG_CONTENT, PDF_CONTENT, uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createAssetFixture } from './support/assetFixtures.js';
import { clock, createClient, dependencies, environment } from './support/testServer.js';

const { admin, manager, staff, park, otherPark } = await createOrganisationFixture();
const { fileStorage } = dependencies;

describe('GET /files/:id', () => {
  it('serves a document’s file to the park’s staff, uncached', async () => {
    const { fileId } = await createDocumentFixture(manager, park.id);

    await staff.client
      .get(`/files/${fileId}`)
      .expect('Cache-Control', 'no-store')
      .expect(200, PDF_CONTENT);
  });

  it('refuses a signed-out request', async () => {
    const { fileId } = await createDocumentFixture(manager, park.id);

    await createClient().get(`/files/${fileId}`).expect(401);
  });

  it('refuses another park’s file', async () => {
    const { fileId } = await createDocumentFixture(admin, otherPark.id);

    await manager.client.get(`/files/${fileId}`).expect(404);
  });

  it('hides an unattached upload even from an admin', async () => {
    const fileId = await uploadFileFixture(staff, park.id);

    await admin.client.get(`/files/${fileId}`).expect(404);
  });

  it('hides a deleted document’s file even from its uploader', async () => {
    const { id, fileId } = await createDocumentFixture(manager, park.id);
    await manager.client.delete(`/documents/${id}`).expect(204);

    await manager.client.get(`/files/${fileId}`).expect(404);
  });

  it('serves an asset’s photo only while the asset holds it', async () => {
    const photoId = await uploadFileFixture(manager, park.id);
    const asset = await createAssetFixture(manager.client, { parkId: park.id, photoId });
    await staff.client.get(`/files/${photoId}`).expect(200);

    await manager.client.patch(`/assets/${asset.id}`).send({ photoId: null }).expect(200);

    await staff.client.get(`/files/${photoId}`).expect(404);
  });

  it('has no thumbnail for a PDF', async () => {
    const { fileId } = await createDocumentFixture(manager, park.id);

    await manager.client.get(`/files/${fileId}?size=thumbnail`).expect(404);
  });
});

describe('file storage', () => {
  const LARGE_PDF = Buffer.concat([PDF_CONTENT], 1024 * 1024);

  async function uploadThenAlter(content) {
    const fileId = await uploadFileFixture(staff, park.id, content);
    const storedPath = path.join(environment.FILE_STORAGE_DIRECTORY, fileId.slice(0, 2), fileId);
    await writeFile(storedPath, 'altered', { flag: 'r+' });
    return fileId;
  }

  it('returns a file of several chunks unchanged', async () => {
    const fileId = await uploadFileFixture(staff, park.id, LARGE_PDF);

    await staff.client.get(`/files/${fileId}`).expect(200, LARGE_PDF);
  });

  it('answers 500 for a small file that was altered on disk', async () => {
    const fileId = await uploadThenAlter(PDF_CONTENT);

    await staff.client.get(`/files/${fileId}`).expect(500);
  });

  it('never completes the download of a large file that was altered on disk', async () => {
    const fileId = await uploadThenAlter(LARGE_PDF);

    await expect(staff.client.get(`/files/${fileId}`)).rejects.toThrow('aborted');
  });

  it('rejects a stored file that was substituted for another', async () => {
    const directory = path.join(environment.FILE_STORAGE_DIRECTORY, 'xx');
    await fileStorage.writeFile('xx-private', PDF_CONTENT);

    await copyFile(path.join(directory, 'xx-private'), path.join(directory, 'xx-public'));

    await expect(fileStorage.readFile('xx-public')).rejects.toThrow(/authenticate/);
  });
});

describe('the purge job', () => {
  async function purgeAfter(duration) {
    clock.advanceBy(duration);
    await purgeUnattachedFilesJob.run(dependencies);
  }

  it('removes an unattached upload and its thumbnail after 90 days', async () => {
    const fileId = await uploadFileFixture(staff, park.id);

    await purgeAfter({ days: 91 });

    await expect(fileStorage.readFile(fileId)).rejects.toThrow(/ENOENT/);
    await expect(fileStorage.readFile(`${fileId}.thumbnail`)).rejects.toThrow(/ENOENT/);
  });

  it('keeps a younger upload', async () => {
    const fileId = await uploadFileFixture(staff, park.id);

    await purgeAfter({ days: 89 });

    expect(await fileStorage.readFile(fileId)).toEqual(JPEG_CONTENT);
  });

  it('keeps an attached file', async () => {
    const { fileId } = await createDocumentFixture(manager, park.id);

    await purgeAfter({ years: 5 });

    expect(await fileStorage.readFile(fileId)).toEqual(PDF_CONTENT);
  });
});
