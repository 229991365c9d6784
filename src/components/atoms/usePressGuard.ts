import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** A press this soon after the previous one, and this near to it in points, is its second tap. */
export const DOUBLE_TAP_INTERVAL_MS = 350;
export const DOUBLE_TAP_RADIUS = 24;

interface Press {
  controlId: string;
  pageX: number;
  pageY: number;
  timestampMs: number;
}

/** Shared by all controls, because the second tap lands on whatever the first put under the finger. */
let lastPress: Press | undefined;

/** A screen reader's press has no coordinates, so its distance is NaN and it is never a second tap. */
function isSecondTap(press: Press, previous: Press): boolean {
  const gapMs = press.timestampMs - previous.timestampMs;
  const distance = Math.hypot(press.pageX - previous.pageX, press.pageY - previous.pageY);
  return gapMs > 0 && gapMs < DOUBLE_TAP_INTERVAL_MS && distance < DOUBLE_TAP_RADIUS;
}

/**
 * Returns a press handler that ignores the second tap of a double tap. With `isRepeatable`, it
 * accepts that tap if the first was on the same control.
 */
export function usePressGuard(onPress: (() => unknown) | undefined, isRepeatable = false) {
  const controlId = useId();

  return ({ nativeEvent: { pageX, pageY, timestamp }, timeStamp }: GestureResponderEvent) => {
    // `timestamp` is the time of the touch; a slow render delays `timeStamp`. A click has only that.
    const press = { controlId, pageX, pageY, timestampMs: timestamp ?? timeStamp };
    const isRepeat = isRepeatable && lastPress?.controlId === controlId;
    if (!lastPress || isRepeat || !isSecondTap(press, lastPress)) {
      lastPress = press;
      onPress?.();
    }
  };
}
