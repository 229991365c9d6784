import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createDevicePhotoPicker } from './devicePhotoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn(async () => {}) }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const PHOTO = { uri: 'file:///tmp/photo.jpg', base64: '/9j/' };
const { pickPhoto } = createDevicePhotoPicker();

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [PHOTO] });
  launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
});

it.each(['camera', 'library'])('returns the photo from the %s', async source => {
  expect(await pickPhoto(source)).toEqual({ status: 'picked', base64: PHOTO.base64 });
});

it("deletes the picker's temporary file", async () => {
  await pickPhoto('library');

  expect(unlink).toHaveBeenCalledWith(PHOTO.uri);
});

it('requests a resized photo as base64', async () => {
  await pickPhoto('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 640, maxHeight: 640, includeBase64: true }),
  );
});

it('reports a blocked iOS camera as denied without launching it', async () => {
  request.mockResolvedValue('blocked');

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('requests no permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await pickPhoto('camera');

  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
])('maps the response %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickPhoto('library')).toEqual({ status });
});

it('rejects if the device has no camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(pickPhoto('camera')).rejects.toThrow('camera_unavailable');
});
