import { useRef } from 'react';
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from 'react-native';
import { createTransition, useEntranceValue, useReducedMotion } from '../../theme';

const CLOSING_DRAG_DISTANCE = 64;

/** Slides a sheet in, moves it with a downward drag, and calls `onClose` after a long enough one. */
export function useSheetMotion(onClose: () => void) {
  const { height: windowHeight } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const translateY = useEntranceValue(windowHeight, 0);
  const dragStartYRef = useRef(0);

  const getDragDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - dragStartYRef.current);

  function moveSheet(offset: number, onEnd?: () => void) {
    if (isMotionReduced) {
      translateY.setValue(offset);
      onEnd?.();
    } else {
      createTransition(translateY, offset).start(({ finished }) => finished && onEnd?.());
    }
  }

  const dragHandlers: ViewProps = {
    // A Modal claims each unclaimed touch at its start, so claiming it on a move would be too late.
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => {
      dragStartYRef.current = nativeEvent.pageY;
    },
    onResponderMove: event => translateY.setValue(getDragDistance(event)),
    onResponderRelease: event =>
      getDragDistance(event) < CLOSING_DRAG_DISTANCE
        ? moveSheet(0)
        : moveSheet(windowHeight, onClose),
    onResponderTerminate: () => moveSheet(0),
  };

  return { translateY, dragHandlers };
}
