import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export function ErrorText({ message }: { message?: string | null }) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Text role="alert" variant="footnote" font="medium" color="danger">
      {message}
    </Text>
  ) : null;
}
