import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer, StorePurchase } from '../adapters/billing/billing';
import {
  purchaseMembership,
  recordPurchase,
  restoreMembership,
  type PurchaseOutcome,
} from '../services/membershipPurchases';
import { playSuccessHaptic } from '../utils/haptics';
import { logError } from '../utils/logError';
import { useUser } from './accountHooks';
import { useAdapters, useUserSession } from './contextHooks';
import { useForegroundEffect } from './lifecycleHooks';

export type PurchaseAction = 'purchase' | 'restore';
export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, PurchaseAction>;

const OFFER_QUERY_KEY = ['offer'];
const PURCHASE_MUTATION_KEY = ['purchase'];

/** Always stale, because the price and the trial eligibility follow the phone's store account. */
export function useOfferQuery({ isEnabled }: { isEnabled: boolean }): UseQueryResult<Offer> {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: OFFER_QUERY_KEY,
    queryFn: () => billing.getOffer(),
    enabled: isEnabled,
    staleTime: 0,
  });
}

export function usePurchaseMutation(): PurchaseMutation {
  const { billing } = useAdapters();
  const session = useUserSession();
  const { billingAccountToken } = useUser();
  return useMutation({
    mutationKey: PURCHASE_MUTATION_KEY,
    mutationFn: (action: PurchaseAction) =>
      action === 'purchase'
        ? purchaseMembership(session, billing, billingAccountToken)
        : restoreMembership(session, billing),
    onSuccess: (outcome) => {
      if (outcome === 'member') {
        playSuccessHaptic();
      }
    },
  });
}

export function useManageMembershipMutation(): UseMutationResult<void, Error, void> {
  const { billing } = useAdapters();
  return useMutation({ mutationFn: () => billing.openManagement() });
}

/** "the App Store" or "Google Play", for use inside a sentence. */
export function useBillingStoreName(): string {
  const { t } = useTranslation();
  return t(`membership.storeNames.${useAdapters().billing.store}`);
}

/** Submits the device's purchase on launch, reconnection, foregrounding and store events. */
export function usePurchaseResubmission(): void {
  const { billing, connectivity } = useAdapters();
  const session = useUserSession();

  const submitPurchase = useCallback(
    (purchase: StorePurchase | null) => {
      // A purchase or restore in progress submits its own result.
      const mutationCount = session.queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY });
      if (purchase && mutationCount === 0) {
        recordPurchase(session, purchase).catch((error) => logError('recordPurchase', error));
      }
    },
    [session],
  );
  const submitDevicePurchase = useCallback(() => {
    billing.getEntitlement().then(submitPurchase, (error) => logError('getEntitlement', error));
  }, [billing, submitPurchase]);

  useEffect(() => billing.subscribeToPurchases(submitPurchase), [billing, submitPurchase]);
  useEffect(() => {
    // The listener also receives the current state, which covers the launch.
    return connectivity.subscribe((isConnected) => {
      if (isConnected) {
        submitDevicePurchase();
      }
    });
  }, [connectivity, submitDevicePurchase]);
  useForegroundEffect(submitDevicePurchase);
}
