import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '../../components/account/LegalLinks';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Notice } from '../../components/common/Notice';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SignInButton } from '../../components/onboarding/SignInButton';
import { WelcomePitch } from '../../components/onboarding/WelcomePitch';
import { useSignIn } from '../../hooks/useSignIn';
import { getErrorMessage } from '../../i18n/errorMessages';
import { SCREEN_MARGIN, spacing } from '../../theme';

interface WelcomeScreenProps {
  hasSessionExpired: boolean;
}

const PROVIDERS = ['apple', 'google'] as const;

export function WelcomeScreen({ hasSessionExpired }: WelcomeScreenProps): ReactElement {
  const { t } = useTranslation();
  const { signIn, pendingProvider, failure } = useSignIn();
  return (
    <ScreenFrame>
      <ScrollContent>
        <WelcomePitch />
      </ScrollContent>
      <View style={styles.actions}>
        {hasSessionExpired && !failure && (
          <Notice tone="neutral" icon="time-outline" message={t('welcome.sessionExpired')} />
        )}
        {failure && (
          <ErrorNotice message={getErrorMessage(failure.error)}>
            <Button
              label={t('common.retry')}
              icon="refresh"
              isCompact
              onPress={() => void signIn(failure.provider)}
            />
          </ErrorNotice>
        )}
        {PROVIDERS.map((provider) => (
          <SignInButton
            key={provider}
            provider={provider}
            pendingProvider={pendingProvider}
            onPress={() => void signIn(provider)}
          />
        ))}
        <AppText variant="caption" color="textCaption" style={styles.agreement}>
          {t('welcome.agreement')}
        </AppText>
      </View>
      <LegalLinks />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  agreement: { marginTop: spacing.xs, textAlign: 'center' },
});
