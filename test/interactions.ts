import { act, fireEvent, screen } from '@testing-library/react-native';

/** Advances the fake clock in the foreground, firing timers and settling promises. */
export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  // A press with no coordinates, as from a screen reader, which is never the second of a double tap.
  await fireEvent(screen.getByRole(role, { name }), 'click', { nativeEvent: {} });
  await advanceClock(0);
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const openTab = name => pressControl('tab', name);

const DOUBLE_TAP_GAP_MS = 120;
let lastTapTimeStamp = 0;

/** Taps the control `name` at the point (`pageX`, 0), `gapMs` after the previous tap. */
export async function tapControl(role, name, { gapMs = 1000, pageX = 0 } = {}) {
  lastTapTimeStamp += gapMs;
  const [control] = screen.getAllByRole(role, { name });
  await fireEvent(control, 'click', {
    nativeEvent: { pageX, pageY: 0 },
    timeStamp: lastTapTimeStamp,
  });
  await advanceClock(0);
}

/** Taps the button `name`, and then `secondName`, which is what appears under the finger. */
export async function doublePressButton(name, secondName = name) {
  await tapControl('button', name);
  await tapControl('button', secondName, { gapMs: DOUBLE_TAP_GAP_MS });
}

export async function enterText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock(0);
}

/** Opens the row `rowLabel` and selects `optionName`; a date's name reads `Friday, January 8`. */
export async function selectRowOption(rowLabel, optionName) {
  await pressButton(new RegExp(`^${rowLabel},`));
  await selectOption(optionName);
}

export async function selectRowTime(rowLabel, time) {
  await pressButton(new RegExp(`^${rowLabel},`));
  await enterText('Time picker', time);
}
