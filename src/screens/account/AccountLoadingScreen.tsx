import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ErrorState } from '../../components/common/ErrorState';
import { Wordmark } from '../../components/common/Wordmark';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { spacing, usePalette } from '../../theme';

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown while a stored session has no cached user. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ScreenFrame>
      <ScrollContent>
        {error ? (
          <ErrorState error={error} onRetry={onRetry} />
        ) : (
          <View style={styles.loading}>
            <Wordmark variant="largeTitle" />
            <ActivityIndicator
              size="large"
              color={palette.primary}
              aria-label={t('common.loading')}
            />
          </View>
        )}
        <SignOutButton />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
