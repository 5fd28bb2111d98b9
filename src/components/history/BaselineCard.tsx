import { millisecondsInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormatters } from '../../hooks/dateFormatHooks';
import type { HistoryWeek } from '../../types/api';
import { formatPoints, formatSignedPoints } from '../../utils/measurementFormat';
import { TrendChart } from '../charts/TrendChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';

interface BaselineCardProps {
  /** Newest first. */
  weeks: readonly HistoryWeek[];
}

const MAX_TREND_POINT_COUNT = 52;
const MAX_WEEK_COUNT_WITHOUT_YEAR = 26;

function selectTrendPoints(weeks: readonly HistoryWeek[]): { weekId: string; baseline: number }[] {
  return weeks
    .flatMap(({ weekId, baseline }) => (baseline === null ? [] : [{ weekId, baseline }]))
    .slice(0, MAX_TREND_POINT_COUNT)
    .reverse();
}

export function BaselineCard({ weeks }: BaselineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekId, formatWeekIdWithYear } = useDateFormatters();
  const points = selectTrendPoints(weeks);
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);

  if (!firstPoint || !lastPoint) {
    return (
      <Card>
        <CardHeader icon="trending-up" title={t('history.baseline.title')} />
        <AppText color="textSecondary">{t('history.baseline.noPoints')}</AppText>
      </Card>
    );
  }

  const hasTrend = points.length > 1;
  const change = lastPoint.baseline - firstPoint.baseline;
  const weekCount =
    (Date.parse(lastPoint.weekId) - Date.parse(firstPoint.weekId)) / millisecondsInWeek;
  const formatDate = weekCount > MAX_WEEK_COUNT_WITHOUT_YEAR ? formatWeekIdWithYear : formatWeekId;
  const firstDate = formatDate(firstPoint.weekId);
  const lastDate = formatDate(lastPoint.weekId);
  return (
    <Card>
      <CardHeader
        icon="trending-up"
        title={t('history.baseline.title')}
        accessory={
          hasTrend && (
            <AppText variant="label" color={change > 0 ? 'successText' : 'textCaption'}>
              {t('history.baseline.change', {
                points: formatSignedPoints(change),
                count: weekCount,
              })}
            </AppText>
          )
        }
      />
      <AppText variant="headline">{formatPoints(lastPoint.baseline)}</AppText>
      {hasTrend ? (
        <TrendChart
          values={points.map((point) => point.baseline)}
          startLabel={firstDate}
          endLabel={lastDate}
          summary={t('history.baseline.chartSummary', {
            firstBaseline: formatPoints(firstPoint.baseline),
            lastBaseline: formatPoints(lastPoint.baseline),
            firstDate,
            lastDate,
          })}
        />
      ) : (
        <AppText color="textSecondary">
          {t('history.baseline.onePoint', { date: firstDate })}
        </AppText>
      )}
    </Card>
  );
}
