import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playErrorHaptic } from '../../utils/haptics';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  message: string;
  children?: ReactNode;
}

/** A failed action, shown next to its control, announced to screen readers and felt as a haptic. */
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
