import { createContext, useContext, useEffect } from 'react';
import { Animated, Easing, useAnimatedValue } from 'react-native';

export const TRANSITION_MS = 240;

export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Runs on the native driver, so `value` may drive only an opacity or a transform. */
export function createTransition(value: Animated.Value, toValue: number) {
  return Animated.timing(value, {
    toValue,
    duration: TRANSITION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

/** Returns a value that moves to `toValue` on mount. With reduced motion it starts there. */
export function useEntranceValue(fromValue: number, toValue: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const value = useAnimatedValue(isMotionReduced ? toValue : fromValue);

  useEffect(() => {
    if (!isMotionReduced) {
      createTransition(value, toValue).start();
    }
  }, [isMotionReduced, value, toValue]);

  return value;
}
