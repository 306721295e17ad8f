import { describeFile, suggestTitle } from './files';

it.each([
  ['application/pdf', 1, 'PDF · 1 KB'],
  ['image/jpeg', 1_300_000, 'Photo · 1.2 MB'],
  ['image/png', 20 * 1024 * 1024, 'Photo · 20 MB'],
])('describes %s of %i bytes as "%s"', (mimeType, byteCount, expectedText) => {
  expect(describeFile({ mimeType, byteCount })).toBe(expectedText);
});

it.each([
  ['gas_record-lodge_9.PDF', 'Gas record lodge 9'],
  ['EICR 2027-03-02 - Tŷ Gwyn.pdf', 'EICR 2027-03-02 - Tŷ Gwyn'],
  [`${'X'.repeat(200)}.pdf`, 'X'.repeat(120)],
  ['.pdf', ''],
])('suggests a title for file name %#', (fileName, expectedTitle) => {
  expect(suggestTitle(fileName)).toBe(expectedTitle);
});
