import { detectFileType } from './fileTypes';

it.each([
  ['%PDF-1.7', 'application/pdf'],
  ['\ufeff\r\n%PDF-1.4', 'application/pdf'],
  ['<p>%PDF-1.7', undefined],
])('detects the header %j as %s', (header, expectedMimeType) => {
  expect(detectFileType(new TextEncoder().encode(header))?.mimeType).toBe(expectedMimeType);
});
