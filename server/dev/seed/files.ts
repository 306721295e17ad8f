// Each function returns the id of a new, unattached upload, which `actor` can attach to one record.
import sharp from 'sharp';
import type { Actor } from '../../src/features/auth/actor.js';
import { storeFile } from '../../src/features/files/service.js';
import type { SeedContext } from './context.js';
import { PHOTO_SCENES, type PhotoScene } from './photoScenes.js';
import { drawSamplePdf, type SamplePdf } from './samplePdf.js';

async function storeSeedFile(context: SeedContext, actor: Actor, parkId: string, content: Buffer) {
  const { fileStorage } = context.dependencies;
  const { file } = await storeFile({ ...context, actor }, fileStorage, { parkId, content });
  return file.id;
}

export async function storeSeedPhoto(
  context: SeedContext,
  actor: Actor,
  parkId: string,
  scene: PhotoScene,
): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">${PHOTO_SCENES[scene]}</svg>`;
  return storeSeedFile(context, actor, parkId, await sharp(Buffer.from(svg)).jpeg().toBuffer());
}

export async function storeSeedPdf(
  context: SeedContext,
  actor: Actor,
  parkId: string,
  content: SamplePdf,
): Promise<string> {
  return storeSeedFile(context, actor, parkId, await drawSamplePdf(content));
}
