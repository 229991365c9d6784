import { unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_PHOTO_SIZE, PHOTO_QUALITY, type PhotoPicker, type PhotoResult } from '../PhotoPicker';
import { logWarning } from '../logger';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The picker resizes only if both limits are set.
  maxWidth: MAX_PHOTO_SIZE,
  maxHeight: MAX_PHOTO_SIZE,
  quality: PHOTO_QUALITY,
  includeBase64: true,
};

async function consumeResponse({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): Promise<PhotoResult> {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const { uri, base64 } = assets?.[0] ?? {};
  if (!uri || !base64) {
    throw new Error(
      `The picker returned no photo (errorCode: ${errorCode}, errorMessage: ${errorMessage})`,
    );
  }
  // The picker's temporary copy would otherwise outlive the book.
  await unlink(uri).catch(error => logWarning(`unlink failed for uri ${uri}`, error));
  return { status: 'picked', base64 };
}

async function takePhoto(): Promise<PhotoResult> {
  // On iOS `launchCamera` does not report a denied camera. On Android it starts the camera app,
  // which needs no permission as long as the manifest does not declare CAMERA.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return consumeResponse(await launchCamera({ ...OPTIONS, presentationStyle: 'fullScreen' }));
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    pickPhoto: async source =>
      source === 'camera' ? takePhoto() : consumeResponse(await launchImageLibrary(OPTIONS)),
  };
}
