import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { MatchupTeam, Slot } from '../../types/api';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GroupLabel } from '../common/GroupLabel';
import { Icon } from '../common/Icon';
import { Separator } from '../common/Separator';
import { EmptySlotRow } from './EmptySlotRow';
import type { ReportTarget } from './ReportNameDialog';
import { RosterRow } from './RosterRow';

interface RosterProps {
  team: MatchupTeam;
  isWeekFinal: boolean;
  onReport: (target: ReportTarget) => void;
}

/** Highest score first and empty slots last. A report still needs the server's `slotIndex`. */
function rankSlots(slots: MatchupTeam['slots']): { slot: Slot | null; slotIndex: number }[] {
  return slots
    .map((slot, slotIndex) => ({ slot, slotIndex }))
    .sort((left, right) => (right.slot?.adjusted ?? -1) - (left.slot?.adjusted ?? -1));
}

function CountingLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.legend}>
      <Icon name="checkmark-circle" size={13} color="successText" />
      <AppText variant="caption" color="textCaption" maxFontSizeMultiplier={1.3}>
        {t('matchup.roster.legend')}
      </AppText>
    </View>
  );
}

export function Roster({ team, isWeekFinal, onReport }: RosterProps): ReactElement {
  return (
    <>
      <GroupLabel title={team.name} accessory={<CountingLegend />} />
      <Card variant="list">
        {rankSlots(team.slots).map(({ slot, slotIndex }, rowIndex) => (
          <Fragment key={slotIndex}>
            {rowIndex > 0 && <Separator />}
            {slot ? (
              <RosterRow
                slot={slot}
                isWeekFinal={isWeekFinal}
                onReport={(displayName) =>
                  onReport({ displayName, report: { teamId: team.id, slotIndex } })
                }
              />
            ) : (
              <EmptySlotRow />
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
