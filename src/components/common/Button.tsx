import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { DISABLED_OPACITY, radii, spacing, usePalette, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, { text: ColorName; fill?: ColorName }> = {
  filled: { text: 'textOnFill', fill: 'primary' },
  tonal: { text: 'textPrimary', fill: 'surfaceVariant' },
  destructive: { text: 'errorText', fill: 'errorTint' },
  text: { text: 'textSecondary' },
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { text, fill } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isCompact && styles.regular,
        fill && { backgroundColor: palette[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[text]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={18} color={text} />}
          <AppText variant={isCompact ? 'rowTitle' : 'heading'} color={text} style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
  },
  regular: { minHeight: 52 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
});
