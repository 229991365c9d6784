import { findBestLanguageTag } from 'react-native-localize';
import { createDeviceServices } from '.';

jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

// These adapters load a native module on import, and have their own tests.
jest.mock('./DeviceTimePicker', () => ({}));
jest.mock('./deviceBilling', () => ({ createDeviceBilling: jest.fn() }));
jest.mock('./deviceCoverStorage', () => ({ createDeviceCoverStorage: jest.fn() }));
jest.mock('./deviceFileExchange', () => ({ createDeviceFileExchange: jest.fn() }));
jest.mock('./deviceHaptics', () => ({ createDeviceHaptics: jest.fn() }));
jest.mock('./deviceKeepAwake', () => ({ createDeviceKeepAwake: jest.fn() }));
jest.mock('./deviceStorage', () => ({ createDeviceStorage: jest.fn() }));
jest.mock('./deviceUndoStorage', () => ({ createDeviceUndoStorage: jest.fn() }));
jest.mock('./deviceViewCapture', () => ({ createDeviceViewCapture: jest.fn() }));
jest.mock('./deviceNotifier', () => ({ createDeviceNotifier: jest.fn() }));
jest.mock('./devicePhotoPicker', () => ({ createDevicePhotoPicker: jest.fn() }));

it.each([
  [{ languageTag: 'ja', isRTL: false }, 'ja'],
  [undefined, undefined],
])('maps the language match %j to %s', (match, expected) => {
  findBestLanguageTag.mockReturnValue(match);

  expect(createDeviceServices().deviceLocale.findBestLanguage(['en', 'ja'])).toBe(expected);
});
