import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '../../components/account/LegalLinks';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SignInButton } from '../../components/onboarding/SignInButton';
import { WelcomePitch } from '../../components/onboarding/WelcomePitch';
import { useSignIn } from '../../hooks/signInHooks';
import { getErrorMessage } from '../../i18n/errorMessages';
import { spacing } from '../../theme';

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
      <ScreenFooter>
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
        <View style={styles.legal}>
          <AppText variant="caption" color="textCaption" style={styles.agreement}>
            {t('welcome.agreement')}
          </AppText>
          <LegalLinks />
        </View>
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  legal: { marginTop: spacing.xs, marginBottom: -spacing.md },
  agreement: { textAlign: 'center' },
});
