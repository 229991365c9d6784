import { act, fireEvent, screen } from '@testing-library/react-native';

/** Advances the fake clock in the foreground, firing timers and settling promises. */
export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  // `fireEvent.press` awaits the handler's promise, which stays pending while a dialog is open.
  await fireEvent(screen.getByRole(role, { name }), 'click', {});
  await advanceClock(0);
}

export const pressButton = name => pressControl('button', name);
export const selectOption = name => pressControl('radio', name);
export const openTab = name => pressControl('tab', name);

/** Presses the button `name` twice, with no render in between. */
export async function doublePressButton(name) {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(async () => {
    onClick({});
    onClick({});
  });
  await advanceClock(0);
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
