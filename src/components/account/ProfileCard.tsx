import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/accountHooks';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { findTimeZoneOption } from '../../utils/timeZones';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconDisc } from '../common/IconDisc';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { displayName, units, timeZone, authProvider } = useUser();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Card>
      <View style={styles.row}>
        {!isNarrowLayout && <IconDisc icon="person" size={56} />}
        <View style={styles.text}>
          <AppText variant="title">{displayName}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('you.profileSummary', {
              units: t(`profile.units.${units}`),
              timeZone: findTimeZoneOption(timeZone)?.subtitle ?? timeZone,
            })}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {t(`you.signedInWith.${authProvider}`)}
          </AppText>
        </View>
      </View>
      <Button
        label={t('profile.editTitle')}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
