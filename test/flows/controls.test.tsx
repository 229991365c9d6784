import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Appearance, ScrollView, StyleSheet } from 'react-native';
import { ProgressBar } from '../../src/components/atoms/ProgressBar';
import { MATH } from '../builders';
import { advanceClock, openTab, pressButton, selectRowOption, tapControl } from '../interactions';
import { renderApp, renderWithInsets } from '../renderApp';

beforeEach(() => jest.clearAllMocks());

it('toggles a switch once on a double tap', async () => {
  await renderApp({ data: { settings: { reminderEnabled: true } } });
  await pressButton('Settings');
  await tapControl('switch', 'Daily reminder');
  await tapControl('switch', 'Daily reminder', { gapMs: 120 });

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

describe('a sheet', () => {
  async function dragSheet(distance) {
    await renderApp();
    await pressButton('Settings');
    await pressButton(/^Appearance,/);
    const title = screen.getByRole('heading', { name: 'Appearance' });
    await fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 400 } });
    await fireEvent(title, 'responderMove', { nativeEvent: { pageY: 400 + distance } });
    await fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
    await advanceClock(500);
  }

  it('closes after a long downward drag', async () => {
    await dragSheet(100);

    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull();
  });

  it.each([20, -100])('stays open after a drag of %i points', async distance => {
    await dragSheet(distance);

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeOnTheScreen();
  });
});

describe('a tap on a tab', () => {
  it('scrolls the active tab to the top', async () => {
    await renderApp();
    await openTab('Home');
    await advanceClock(50);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });

  it('keeps the scroll position of a tab that it returns to', async () => {
    await renderApp();
    await openTab('Tests');
    await openTab('Home');
    await advanceClock(50);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe.each([
  ['the tab pill', () => openTab('Tests')],
  [
    'a sheet',
    async () => {
      await pressButton('Settings');
      await pressButton(/^Appearance,/);
    },
  ],
])('%s', (_name, showElement) => {
  it.each([
    [1, false],
    [0, true],
  ])('starts %i transitions if reduced motion is %s', async (expectedCount, isMotionReduced) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isMotionReduced);
    await renderApp();
    const timing = jest.spyOn(Animated, 'timing').mockClear();
    await showElement();

    // The tab navigator starts animations of its own, with a duration of 0.
    expect(timing.mock.calls.filter(([, { duration }]) => duration > 0)).toHaveLength(
      expectedCount,
    );
  });
});

describe('a progress bar', () => {
  it.each([
    [0.25, 0.25],
    [3, 1],
  ])('draws a progress of %d as %d of its width', async (progress, expectedScale) => {
    await renderWithInsets(<ProgressBar label="Today" progress={progress} />);
    const [fill] = screen.getByRole('progressbar').children;

    expect(StyleSheet.flatten(fill.props.style).transform.at(-1).scaleX).toBeCloseTo(expectedScale);
  });

  it('reads 99 until it is full', async () => {
    await renderWithInsets(<ProgressBar label="Today" progress={0.999} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 99 });
  });
});

it('gives a number pad a localized Done key', async () => {
  await renderApp({ data: { subjects: [MATH], settings: { language: 'ja' } } });
  await pressButton(/^[+＋] ?記録/);

  expect(screen.getByLabelText('勉強時間（分）')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    '完了',
  );
});

describe('the native colour scheme', () => {
  it('follows a stored appearance from launch', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp({ data: { settings: { appearance: 'dark' } } });

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('returns to the system value with the setting', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderApp({ data: { settings: { appearance: 'dark' } } });
    await pressButton('Settings');
    await selectRowOption('Appearance', /system|phone|device/i);

    expect(setColorScheme).toHaveBeenLastCalledWith('auto');
  });
});
