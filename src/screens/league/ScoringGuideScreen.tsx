import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/common/QueryContent';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { OwnScoreCard } from '../../components/scoring/OwnScoreCard';
import { RuleCard } from '../../components/scoring/RuleCard';
import { SkeletonCard } from '../../components/skeleton/SkeletonCard';
import { SkeletonGroup } from '../../components/skeleton/SkeletonGroup';
import { useUser } from '../../hooks/accountHooks';
import { useHomeQuery } from '../../hooks/leagueHooks';

export function ScoringGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { units } = useUser();
  const homeQuery = useHomeQuery();
  return (
    <StackScreen title={t('scoring.title')}>
      <ScrollContent>
        <QueryContent
          query={homeQuery}
          skeleton={
            <SkeletonGroup>
              <SkeletonCard bodyHeight={18} />
            </SkeletonGroup>
          }
        >
          {(home) => <OwnScoreCard home={home} />}
        </QueryContent>
        <RuleCard
          icon="footsteps"
          title={t('scoring.rawScore.title')}
          message={t(`scoring.rawScore.message.${units}`)}
          example={t(`scoring.rawScore.example.${units}`)}
        />
        <RuleCard
          icon="flash"
          title={t('scoring.bestRun.title')}
          message={t('scoring.bestRun.message', {
            distance: t(`scoring.minimumDistance.${units}`),
          })}
        />
        <RuleCard
          icon="trending-up"
          title={t('scoring.handicap.title')}
          message={t('scoring.handicap.message')}
          example={t('scoring.handicap.example')}
        />
        <RuleCard
          icon="people"
          title={t('scoring.teamTotal.title')}
          message={t('scoring.teamTotal.message')}
        />
      </ScrollContent>
    </StackScreen>
  );
}
