import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

function readSampleFile(name: string, mimeType: string): SampleFile {
  return { name, mimeType, buffer: readFileSync(path.join(__dirname, 'files', name)) };
}

export const samplePhoto = readSampleFile('photo.jpg', 'image/jpeg');

/** Has two pages. */
export const samplePdf = readSampleFile('certificate.pdf', 'application/pdf');
