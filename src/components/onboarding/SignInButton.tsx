import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { DISABLED_OPACITY, radii, spacing, typography, useIsDarkMode } from '../../theme';
import { PROVIDER_BUTTON_COLORS } from '../../theme/providerColors';
import type { AuthProvider } from '../../types/api';
import { Touchable } from '../common/Touchable';
import { GoogleLogo } from './GoogleLogo';

interface SignInButtonProps {
  provider: AuthProvider;
  /** The provider whose sign-in is in progress. It disables both buttons. */
  pendingProvider: AuthProvider | null;
  onPress: () => void;
}

export function SignInButton({
  provider,
  pendingProvider,
  onPress,
}: SignInButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = PROVIDER_BUTTON_COLORS[provider][useIsDarkMode() ? 'dark' : 'light'];
  const label = t(`welcome.signIn.${provider}`);
  const isBusy = pendingProvider === provider;
  const isDisabled = pendingProvider !== null;
  const logo =
    provider === 'apple' ? (
      <Ionicons name="logo-apple" size={21} color={colors.text} aria-hidden />
    ) : (
      <GoogleLogo size={19} />
    );

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors.fill, borderColor: colors.outline },
        isDisabled && !isBusy && styles.disabled,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors.text} /> : logo}
      <Text maxFontSizeMultiplier={1.4} style={[styles.label, { color: colors.text }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, fontSize: typography.heading.fontSize, fontWeight: '600' },
});
