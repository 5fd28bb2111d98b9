import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { useIsNarrowLayout } from '../../hooks/deviceHooks';
import { i18n } from '../../i18n';
import { createThemedStyles, spacing } from '../../theme';
import type { Slot } from '../../types/api';
import { joinLabelParts } from '../../utils/joinLabelParts';
import { formatHandicap, formatPoints, MISSING_VALUE } from '../../utils/measurementFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { LetterDisc } from '../common/LetterDisc';
import { Touchable } from '../common/Touchable';

interface RosterRowProps {
  slot: Slot;
  isWeekFinal: boolean;
  onReport: (displayName: string) => void;
}

const INITIAL_COLORS = { text: 'textPrimary', fill: 'outline' } as const;

function getInitial(displayName: string | null): string {
  const [firstGrapheme = MISSING_VALUE] = splitGraphemes(displayName ?? '');
  return firstGrapheme.toUpperCase();
}

function describeScoreParts({ bestRaw, handicap }: Slot, isWeekFinal: boolean): string {
  if (bestRaw === 0) {
    return i18n.t(isWeekFinal ? 'matchup.roster.noRun' : 'matchup.roster.noRunYet');
  }
  return i18n.t('matchup.roster.scoreParts', {
    bestRaw: formatPoints(bestRaw),
    handicap: formatHandicap(handicap),
  });
}

/** A tap expands the row to say whether the score counts and to offer Report. */
export function RosterRow({ slot, isWeekFinal, onReport }: RosterRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);

  const { displayName, isSelf, counts, baselineWeek } = slot;
  const name = displayName ?? t('matchup.roster.reportedName');
  const scoreParts = describeScoreParts(slot, isWeekFinal);
  const baselineLabel =
    baselineWeek === null ? null : t('common.baselineWeek', { week: baselineWeek });
  const adjusted = formatPoints(slot.adjusted);
  const countingLabel = t(counts ? 'matchup.roster.counts' : 'matchup.roster.doesNotCount');
  const addsPoints = counts && slot.adjusted > 0;

  return (
    <View style={isSelf && styles.ownRow}>
      {isSelf && <View style={styles.ownRowEdge} />}
      <Touchable
        label={joinLabelParts([
          isSelf ? t('matchup.roster.selfLabel', { name }) : name,
          scoreParts,
          baselineLabel,
          t('matchup.roster.adjusted', { adjusted }),
          countingLabel,
        ])}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {!isNarrowLayout && <LetterDisc letter={getInitial(displayName)} colors={INITIAL_COLORS} />}
        <View style={styles.description}>
          <View style={styles.nameRow}>
            <AppText variant="rowTitle" numberOfLines={3}>
              {name}
            </AppText>
            {isSelf && <Badge label={t('matchup.roster.self')} tone="emphatic" />}
          </View>
          <AppText variant="caption" color="textCaption">
            {scoreParts}
          </AppText>
          {baselineLabel !== null && (
            <AppText variant="caption" color="primaryText">
              {baselineLabel}
            </AppText>
          )}
        </View>
        <View style={styles.score}>
          <AppText variant="statistic" color={addsPoints ? 'textPrimary' : 'textCaption'}>
            {adjusted}
          </AppText>
          <Icon
            name={counts ? 'checkmark-circle' : 'ellipse-outline'}
            color={addsPoints ? 'successText' : 'textCaption'}
          />
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <AppText variant="footnote" color="textSecondary">
            {countingLabel}
          </AppText>
          {!isSelf && displayName !== null && (
            <Button
              label={t('matchup.report.action')}
              icon="flag-outline"
              variant="tonal"
              isCompact
              onPress={() => onReport(displayName)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  ownRow: { backgroundColor: palette.primaryTint },
  ownRowEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: palette.primary,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  description: { flex: 1, gap: 2 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
