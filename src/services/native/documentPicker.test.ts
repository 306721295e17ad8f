import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { entries } from '../../../jest/mocks/reactNativeFs';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../jest/mocks/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

beforeEach(() => {
  entries.set('/cache/copy 1', null).set('/cache/copy 1/document', '%PDF');
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'Gas record.pdf' }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/copy%201/document' },
  ]);
});

it('returns a readable local copy with the original name', async () => {
  const { files } = await documentPicker.pickDocument();

  expect(files[0].name).toBe('Gas record.pdf');
  expect(await fileStore.inspectFile(files[0].uri)).toMatchObject({ byteCount: 4 });
});

it('deletes the directory that keepLocalCopy created', async () => {
  await documentPicker.pickDocument();

  expect(entries.has('/cache/copy 1')).toBe(false);
});

it.each([
  ['ios', 'com.adobe.pdf'],
  ['android', 'application/pdf'],
])('filters on %s with types such as %s', async (platform, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await documentPicker.pickDocument();

  expect(pick).toHaveBeenLastCalledWith({ type: expect.arrayContaining([expectedType]) });
});

it.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'failed'],
])('maps the error code %s to %s', async (code, expectedStatus) => {
  pick.mockRejectedValue({ code });

  expect(await documentPicker.pickDocument()).toEqual({ status: expectedStatus });
});

it('reports a failure when keepLocalCopy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  expect(await documentPicker.pickDocument()).toEqual({ status: 'failed' });
});
