import { createContext, useContext, useEffect, type RefCallback } from 'react';
import { AccessibilityInfo, View, type HostInstance, type ViewProps } from 'react-native';
import { Caption } from './Caption';

/** Receives the element of each visible error. */
export const FieldErrorRefContext = createContext<RefCallback<HostInstance> | null>(null);

export function FieldError({ message, style }: { message?: string; style?: ViewProps['style'] }) {
  const ref = useContext(FieldErrorRefContext);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <View ref={ref} style={style}>
      <Caption role="alert" color="danger">
        {message}
      </Caption>
    </View>
  ) : null;
}
