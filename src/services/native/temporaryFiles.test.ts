import { entries, unlink } from '../../../jest/mocks/reactNativeFs';
import { clearTemporaryFiles, createTemporaryPath } from './temporaryFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));

it('deletes the previous files before it issues a new path', async () => {
  const previousPath = await createTemporaryPath();
  entries.set(previousPath, 'shared copy');

  clearTemporaryFiles();
  await createTemporaryPath();

  expect(entries.has(previousPath)).toBe(false);
  expect(entries.has('/App Data/Caches/temporary')).toBe(true);
});

it('issues paths after a failed clean-up', async () => {
  await createTemporaryPath();
  unlink.mockRejectedValueOnce(new Error('EACCES'));

  clearTemporaryFiles();

  expect(await createTemporaryPath()).toContain('/App Data/Caches/temporary/');
});
