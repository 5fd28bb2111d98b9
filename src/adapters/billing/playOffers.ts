import type { PlayOffer } from '../../../modules/store-billing';
import type { Offer } from './billing';
import { parseTrialPeriod } from './trialPeriod';

const MONTHLY_PERIOD = 'P1M';

/**
 * Selects the free trial of the monthly plan, or else that plan. Offers with other pricing phases
 * are ignored, because the Membership screen would not state their terms.
 */
export function selectPlayOffer(playOffers: PlayOffer[]): { offer: Offer; offerToken: string } {
  for (const { offerToken, pricingPhases } of playOffers) {
    const [firstPhase, secondPhase] = pricingPhases;
    const isFreeTrial = pricingPhases.length === 2 && firstPhase.priceAmountMicros === 0;
    if (isFreeTrial && secondPhase?.billingPeriod === MONTHLY_PERIOD) {
      const trialPeriod = parseTrialPeriod(firstPhase.billingPeriod, firstPhase.billingCycleCount);
      return { offer: { displayPrice: secondPhase.formattedPrice, trialPeriod }, offerToken };
    }
  }
  const basePlan = playOffers.find(
    ({ pricingPhases }) =>
      pricingPhases.length === 1 && pricingPhases[0].billingPeriod === MONTHLY_PERIOD,
  );
  if (!basePlan) {
    throw new Error(`None of the ${playOffers.length} Google Play offers is a monthly base plan`);
  }
  return {
    offer: { displayPrice: basePlan.pricingPhases[0].formattedPrice, trialPeriod: null },
    offerToken: basePlan.offerToken,
  };
}
