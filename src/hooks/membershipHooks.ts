import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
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
import { useAdapters, useUserSession } from './appContexts';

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

export function useManageMembership(): UseMutationResult<void, Error, void> {
  const { billing } = useAdapters();
  return useMutation({ mutationFn: () => billing.openManagement() });
}

/** Submits the device's purchase at launch, on reconnection, on foregrounding and on store events. */
export function usePurchaseResubmission(): void {
  const { billing, connectivity } = useAdapters();
  const session = useUserSession();

  useEffect(() => {
    const logFailure = (error: unknown): void => logError('Purchase resubmission', error);

    function submitPurchase(purchase: StorePurchase | null): void {
      // A purchase or restore in progress submits its own result.
      const isPurchasing =
        session.queryClient.isMutating({ mutationKey: PURCHASE_MUTATION_KEY }) > 0;
      if (purchase && !isPurchasing) {
        recordPurchase(session, purchase).catch(logFailure);
      }
    }

    function submitDevicePurchase(): void {
      billing.getEntitlement().then(submitPurchase, logFailure);
    }

    const unsubscribeFromPurchases = billing.subscribeToPurchases(submitPurchase);
    // The listener also receives the current state, which covers the launch.
    const unsubscribeFromConnectivity = connectivity.subscribe((isConnected) => {
      if (isConnected) {
        submitDevicePurchase();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        submitDevicePurchase();
      }
    });
    return () => {
      unsubscribeFromPurchases();
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  }, [billing, connectivity, session]);
}
