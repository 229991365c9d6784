import { act, renderHook } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { advanceClock } from '../../test/interactions';
import { openAppStore } from '../stores/appStore';
import { ReducedMotionContext } from '../theme';
import { StoreContext } from './StoreContext';
import { ToastProvider, useToast } from './ToastContext';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

it.each([
  [[1, 0], false],
  [[], true],
])(
  'animates a toast to the opacities %j if reduced motion is %s',
  async (expectedOpacities, isMotionReduced) => {
    jest.useFakeTimers();
    const timing = jest.spyOn(Animated, 'timing').mockClear();
    const store = await openAppStore(createFakeStorage());
    const wrapper = ({ children }) => (
      <SafeAreaInsetsContext value={INSETS}>
        <StoreContext value={store}>
          <ReducedMotionContext value={isMotionReduced}>
            <ToastProvider>{children}</ToastProvider>
          </ReducedMotionContext>
        </StoreContext>
      </SafeAreaInsetsContext>
    );
    const { result } = await renderHook(useToast, { wrapper });

    await act(() => result.current({ message: 'Saved' }));
    await advanceClock(5000);

    expect(timing.mock.calls.map(([, { toValue }]) => toValue)).toEqual(expectedOpacities);
  },
);
