import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While true, the dialog cannot be dismissed, so that the action's failure is seen. */
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function cancelUnlessBusy(): void {
    if (!isBusy) {
      onCancel();
    }
  }

  return (
    <Modal visible={isVisible} transparent animationType="fade" onRequestClose={cancelUnlessBusy}>
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
          <View style={styles.dialog} onAccessibilityEscape={cancelUnlessBusy}>
            <AppText variant="title" role="heading" style={styles.text}>
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.text}>
              {message}
            </AppText>
            {errorMessage ? <ErrorNotice message={errorMessage} /> : null}
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'filled'}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="tonal"
                isDisabled={isBusy}
                onPress={onCancel}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    gap: spacing.md,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.dialog,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  text: { textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
