import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

export interface FormFieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function FormField({
  label,
  hint,
  errorMessage,
  accessory,
  children,
}: FormFieldProps): ReactElement {
  const note = errorMessage ?? hint;

  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </View>
      {children}
      {note !== undefined && (
        <AppText variant="footnote" color={errorMessage ? 'errorText' : 'textCaption'}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
