import Share from 'react-native-share';
import { entries } from '../../../jest/mocks/reactNativeFs';
import { convertUriToPath } from './fileSystem';
import { shareSheet } from './shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { path: 'files/1', displayName: 'Gas record', mimeType: 'application/pdf' };

/** Shares FILE as `displayName`, and returns the absolute path that the share sheet received. */
async function shareStoredFile(displayName) {
  entries.set('/App Data/Documents/store/files/1', '%PDF');
  await shareSheet.shareFile({ ...FILE, displayName });
  return convertUriToPath(Share.open.mock.lastCall[0].url);
}

it('shares a copy that stays in the cache directory', async () => {
  const sharedPath = await shareStoredFile('Gas record');

  expect(sharedPath).toMatch(/^\/App Data\/Caches\//);
  expect(entries.get(sharedPath)).toBe('%PDF');
});

it.each([
  ['Gas record', 'Gas record.pdf'],
  ['Audit pack.PDF', 'Audit pack.pdf'],
  ['Lodge #4: 100% 2026/27', 'Lodge #4 100% 2026 27.pdf'],
  ['../..', 'Pitchwarden.pdf'],
  ['🔥'.repeat(200), `${'🔥'.repeat(60)}.pdf`],
])('builds a valid file name from displayName (case %#)', async (displayName, expectedName) => {
  const sharedPath = await shareStoredFile(displayName);

  expect(sharedPath.split('/').at(-1)).toBe(expectedName);
});

it('resolves when the sheet is dismissed', async () => {
  Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(shareStoredFile('Gas record')).resolves.toContain('Gas record.pdf');
});

it('rejects when the file is missing', async () => {
  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('ENOENT');
});
