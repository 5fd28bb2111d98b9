import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playErrorHaptic } from '../../utils/haptics';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  message: string;
  children?: ReactNode;
}

/** Shows a failed action's `message`, announces it to screen readers and plays the error haptic. */
export function ErrorNotice({ message, children }: ErrorNoticeProps): ReactElement {
  useEffect(() => {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Notice tone="error" icon="alert-circle" message={message}>
      {children}
    </Notice>
  );
}
