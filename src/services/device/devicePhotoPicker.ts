import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MAX_PHOTO_SIZE, PHOTO_QUALITY, type PhotoPicker, type PhotoResult } from '../PhotoPicker';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The picker resizes only if both limits are set.
  maxWidth: MAX_PHOTO_SIZE,
  maxHeight: MAX_PHOTO_SIZE,
  quality: PHOTO_QUALITY,
  includeBase64: true,
};

function toPhotoResult({
  didCancel,
  errorCode,
  errorMessage,
  assets,
}: ImagePickerResponse): PhotoResult {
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
  return { status: 'picked', photo: { uri, base64 } };
}

async function takePhoto(): Promise<PhotoResult> {
  // On iOS `launchCamera` does not report a denied camera. On Android it starts the camera app,
  // which needs no permission as long as the manifest does not declare CAMERA.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return toPhotoResult(await launchCamera({ ...OPTIONS, presentationStyle: 'fullScreen' }));
}

export function createDevicePhotoPicker(): PhotoPicker {
  return {
    pickPhoto: async source =>
      source === 'camera' ? takePhoto() : toPhotoResult(await launchImageLibrary(OPTIONS)),
  };
}
