import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createDeviceKeepAwake } from './deviceKeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('activates keep-awake for true', () => {
  createDeviceKeepAwake().setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('deactivates keep-awake for false', () => {
  createDeviceKeepAwake().setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
