import '../../i18n';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { captureWarnings } from '../../../test/captureWarnings';
import { DeviceTimePicker } from './DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PICKED_DATE = new Date(2026, 0, 15, 7, 5);

const handleConfirm = jest.fn();
const handleCancel = jest.fn();

function buildPicker() {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <DeviceTimePicker
        title="Start time"
        initialTime="19:30"
        onConfirm={time => handleConfirm(time)}
        onCancel={() => handleCancel()}
      />
    </SafeAreaInsetsContext>
  );
}

async function renderPicker(platform) {
  // A fixed `now` keeps the presses of consecutive tests from counting as a double tap.
  jest.useFakeTimers({ now: PICKED_DATE });
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  await render(buildPicker());
}

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => renderPicker('android'));

  it('opens the dialog at initialTime', () => {
    expect(getDialogOptions().value.toTimeString()).toMatch(/^19:30/);
  });

  it("leaves the 12- or 24-hour format to the phone's setting", () => {
    expect(getDialogOptions().is24Hour).toBeUndefined();
  });

  it('does not reopen the dialog when its callbacks change', async () => {
    await screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the picked time', () => {
    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(handleConfirm).toHaveBeenCalledWith('07:05');
  });

  it('cancels when the dialog is dismissed', () => {
    getDialogOptions().onDismiss();

    expect(handleCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog fails to open', () => {
    captureWarnings();

    getDialogOptions().onError(new Error('Not attached to an Activity'));

    expect(handleCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const pressDone = () => fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  beforeEach(() => renderPicker('ios'));

  it("leaves the 12- or 24-hour format to the phone's locale", () => {
    expect(DateTimePicker.mock.lastCall[0].locale).toBeUndefined();
  });

  it('confirms initialTime if the wheels did not move', async () => {
    await pressDone();

    expect(handleConfirm).toHaveBeenCalledWith('19:30');
  });

  it('confirms the picked time once, on Done', async () => {
    await act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, PICKED_DATE));
    await pressDone();

    expect(handleConfirm.mock.calls).toEqual([['07:05']]);
  });
});
