import { renderHook } from '@testing-library/react-native';
import { usePressGuard } from './usePressGuard';

// The guard's state is shared, so each test taps at a later time.
let startMs = 0;

beforeEach(() => {
  startMs += 10_000;
});

/** `timestamp` is the time of the touch, and `timeStamp` that of its dispatch. */
function buildPressEvent({ touchMs = 0, dispatchMs = touchMs, pageX = 0 } = {}) {
  return {
    nativeEvent: { pageX, pageY: 0, timestamp: startMs + touchMs },
    timeStamp: startMs + dispatchMs,
  };
}

it.each([
  [1, '120 ms later', { touchMs: 120 }],
  [1, '120 ms later, dispatched after a render of 600 ms', { touchMs: 120, dispatchMs: 600 }],
  [2, '350 ms later', { touchMs: 350 }],
  [2, '120 ms later and 44 points away', { touchMs: 120, pageX: 44 }],
])('counts %i of two taps if the second is %s', async (expectedCount, _description, secondTap) => {
  const onPress = jest.fn();
  const { result } = await renderHook(() => usePressGuard(onPress));

  result.current(buildPressEvent());
  result.current(buildPressEvent(secondTap));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
