import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Caption } from './Caption';

export function FieldError({ message }: { message?: string }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Caption role="alert" color="danger">
      {message}
    </Caption>
  ) : null;
}
