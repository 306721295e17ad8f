import { entries, mkdir, unlink } from '../../../jest/mocks/reactNativeFs';
import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));

async function importContent(path, content = 'photo') {
  entries.set('/tmp/picked file', content);
  await fileStore.importFile('file:///tmp/picked%20file', path);
}

it('reads the size and header of a file with a percent-encoded URI', async () => {
  entries.set('/tmp/gas record.jpg', '\xff\xd8\xff');

  const summary = await fileStore.inspectFile('file:///tmp/gas%20record.jpg');

  expect(summary).toEqual({ byteCount: 3, headerBytes: Uint8Array.of(0xff, 0xd8, 0xff) });
});

it('rejects inspection of a file that the picker failed to write', async () => {
  await expect(fileStore.inspectFile('file:///tmp/missing.jpg')).rejects.toThrow('ENOENT');
});

it('moves an imported file into the document directory', async () => {
  await importContent('staged/user-1/a.jpg');

  expect(entries.get('/App Data/Documents/store/staged/user-1/a.jpg')).toBe('photo');
  expect(entries.has('/tmp/picked file')).toBe(false);
});

it('excludes imported files from iOS backups', async () => {
  await importContent('staged/a.jpg');

  expect(mkdir).toHaveBeenLastCalledWith('/App Data/Documents/store/staged', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('replaces an existing file on import', async () => {
  await importContent('staged/a.jpg', 'old');

  await importContent('staged/a.jpg', 'new');

  expect(entries.get('/App Data/Documents/store/staged/a.jpg')).toBe('new');
});

it('lists the entries of a directory', async () => {
  await importContent('staged/a.jpg');

  expect(await fileStore.listDirectory('staged')).toEqual(['a.jpg']);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory('staged')).toEqual([]);
});

it('resolves removal of a missing path', async () => {
  await expect(fileStore.removePath('staged/a.jpg')).resolves.toBeUndefined();
});

it('rejects removal when the file remains', async () => {
  await importContent('staged/a.jpg');
  unlink.mockRejectedValueOnce(new Error('EACCES'));

  await expect(fileStore.removePath('staged/a.jpg')).rejects.toThrow('EACCES');
});

it('returns a percent-encoded file URI', async () => {
  expect(await fileStore.getUri('a#1.jpg')).toBe('file:///App%20Data/Documents/store/a%231.jpg');
});
