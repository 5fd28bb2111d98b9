import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createThemedStyles, radii, spacing } from '../../theme';
import type { Home } from '../../types/api';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { WeekCard } from './WeekCard';

interface NoTeamCardProps {
  home: Home;
}

const TEAMMATE_COUNT = 4;

function OpenSlotsIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.slots}>
      <View style={[styles.slot, styles.ownSlot]}>
        <Icon name="person" size={18} color="textOnFill" />
      </View>
      {Array.from({ length: TEAMMATE_COUNT }, (_, slotIndex) => (
        <View key={slotIndex} style={[styles.slot, styles.openSlot]}>
          <Icon name="person-outline" size={18} color="primaryOnGradient" />
        </View>
      ))}
    </View>
  );
}

/** Replaces the matchup for a runner who is waiting for a team or is on a break. */
export function NoTeamCard({ home }: NoTeamCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLongWeekId } = useDateFormatters();

  if (home.isParticipationPaused) {
    return (
      <WeekCard home={home}>
        <AppText variant="largeTitle" color="textOnGradient" role="heading">
          {t('home.break.title')}
        </AppText>
        <AppText color="textOnGradient">{t('home.break.message')}</AppText>
        <Button
          label={t('home.break.manage')}
          isCompact
          onPress={() => navigation.navigate('Participation')}
        />
      </WeekCard>
    );
  }
  const state = home.nextTeamWeekId ? 'assigned' : 'waiting';
  const date = formatLongWeekId(home.nextTeamWeekId ?? home.nextAssignmentWeekId);
  return (
    <WeekCard home={home}>
      <AppText variant="largeTitle" color="textOnGradient" role="heading">
        {t(`home.${state}.title`)}
      </AppText>
      <OpenSlotsIllustration />
      <AppText color="textOnGradient">{t(`home.${state}.message`, { date })}</AppText>
    </WeekCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  slots: { flexDirection: 'row', gap: spacing.sm },
  slot: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  ownSlot: { backgroundColor: palette.primary },
  openSlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.primaryOnGradient },
}));
