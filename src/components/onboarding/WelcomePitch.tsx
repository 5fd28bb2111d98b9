import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { FeatureRow } from '../common/FeatureRow';
import { Wordmark } from '../common/Wordmark';
import { TrackIllustration } from './TrackIllustration';

const FEATURES = [
  { name: 'team', icon: 'people' },
  { name: 'handicap', icon: 'trending-up' },
  { name: 'privacy', icon: 'watch' },
] as const;

export function WelcomePitch(): ReactElement {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  return (
    <View style={styles.pitch}>
      <TrackIllustration />
      <View style={styles.titles}>
        <Wordmark variant="headline" />
        <AppText variant="heading" color="textSecondary" style={styles.tagline}>
          {t('welcome.pitch')}
        </AppText>
      </View>
      {FEATURES.map(({ name, icon }) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`welcome.${name}.title`)}
          description={t(`welcome.${name}.description`, { storeName })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.xl },
  titles: { gap: spacing.xs, marginBottom: spacing.sm },
  tagline: { fontWeight: '400', lineHeight: 24 },
});
