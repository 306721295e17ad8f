import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const ASSET = { uri: 'file:///tmp/a.jpg', fileName: 'a.jpg' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
});

it('returns the photo that was taken', async () => {
  expect(await photoPicker.takePhoto()).toEqual({
    status: 'picked',
    files: [{ uri: 'file:///tmp/a.jpg', name: 'a.jpg' }],
  });
});

it.each(['blocked', 'unavailable'])('opens no iOS camera when permission is %s', async result => {
  request.mockResolvedValue(result);

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('requests no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await photoPicker.takePhoto()).toMatchObject({ status: 'picked' });
  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'failed'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [{}] }, 'failed'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.takePhoto()).toEqual({ status: expectedStatus });
});

it('reports a failure when the library rejects', async () => {
  launchImageLibrary.mockRejectedValue(new Error('No activity'));

  expect(await photoPicker.choosePhotos(2)).toEqual({ status: 'failed' });
});

it('returns at most maxCount photos', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  const result = await photoPicker.choosePhotos(2);

  expect(result.files).toHaveLength(2);
});
