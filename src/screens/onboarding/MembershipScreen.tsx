import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { FeatureRow } from '../../components/common/FeatureRow';
import { Notice } from '../../components/common/Notice';
import { AccountActions } from '../../components/membership/AccountActions';
import { OfferCard } from '../../components/membership/OfferCard';
import { OfferPlaceholder } from '../../components/membership/OfferPlaceholder';
import { PurchaseActions } from '../../components/membership/PurchaseActions';
import { OnboardingScreen } from '../../components/onboarding/OnboardingScreen';
import { useUser } from '../../hooks/accountHooks';
import { useIsConnected } from '../../hooks/deviceHooks';
import { useHealthStoreName } from '../../hooks/healthHooks';
import { useOfferQuery } from '../../hooks/membershipHooks';

const STEP_NUMBER = 3;

const BENEFITS = [
  { name: 'team', icon: 'people' },
  { name: 'handicap', icon: 'trending-up' },
  { name: 'targets', icon: 'flag' },
] as const;

export function MembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const healthStoreName = useHealthStoreName();
  const isExpired = useUser().membershipState === 'expired';
  const isConnected = useIsConnected();
  const offerQuery = useOfferQuery({ isEnabled: isConnected });
  // A cached offer can have an outdated price, or a trial that has been used since.
  const offer = offerQuery.isSuccess && offerQuery.isFetchedAfterMount ? offerQuery.data : null;
  const variant = isExpired ? 'expired' : 'new';

  return (
    <OnboardingScreen
      stepNumber={isExpired ? undefined : STEP_NUMBER}
      title={t(`membership.${variant}.title`)}
      paragraph={t(`membership.${variant}.paragraph`)}
      footer={
        <PurchaseActions
          isConnected={isConnected}
          hasOffer={offer !== null}
          hasTrial={offer ? offer.trialPeriod !== null : !isExpired}
        />
      }
    >
      {offer ? (
        <OfferCard offer={offer} />
      ) : (
        <OfferPlaceholder
          isConnected={isConnected}
          isLoading={offerQuery.isFetching || !offerQuery.isError}
          onRetry={() => void offerQuery.refetch()}
        />
      )}
      <Notice
        tone="neutral"
        icon="watch"
        title={t('membership.recording.title')}
        message={t('membership.recording.message', { healthStoreName })}
      />
      <Card>
        {BENEFITS.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`membership.benefits.${name}.title`)}
            description={t(`membership.benefits.${name}.description`)}
          />
        ))}
      </Card>
      <AccountActions canManageMembership={isExpired} />
    </OnboardingScreen>
  );
}
