import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns';
import type { Dependencies } from '../src/dependencies.js';
import type {
  PurchaseReference,
  PurchaseStatus,
  PurchaseVerifier,
} from '../src/membership/purchaseVerifier.js';

const TRIAL_MONTH_COUNT = 2;
const PURCHASE_ID_PATTERN = /^(trial|active|expired):.{1,256}$/;

function addUtcMonths(instant: Date, monthCount: number): Date {
  return new Date(addMonths(instant, monthCount, { in: tz('UTC') }).getTime());
}

/**
 * Accepts the purchase ids `trial:<id>`, `active:<id>` and `expired:<id>` from any account.
 * A trial expires two calendar months after its first verification. `active` always renews.
 */
export function createFakePurchaseVerifier({
  pool,
  clock,
}: Pick<Dependencies, 'pool' | 'clock'>): PurchaseVerifier {
  /** Reads the recorded end, so that it survives a restart. */
  async function getTrialEndsAt({ store, purchaseId }: PurchaseReference): Promise<Date> {
    const { rows } = await pool.query<{ expiresAt: Date }>(
      'SELECT expires_at AS "expiresAt" FROM entitlements WHERE store = $1 AND purchase_id = $2',
      [store, purchaseId],
    );
    return rows[0]?.expiresAt ?? addUtcMonths(clock.getNow(), TRIAL_MONTH_COUNT);
  }

  async function findPeriod(
    reference: PurchaseReference,
  ): Promise<Pick<PurchaseStatus, 'state' | 'expiresAt'> | null> {
    const now = clock.getNow();
    switch (PURCHASE_ID_PATTERN.exec(reference.purchaseId)?.[1]) {
      case 'trial': {
        const expiresAt = await getTrialEndsAt(reference);
        return { state: now < expiresAt ? 'trial' : 'expired', expiresAt };
      }
      case 'active':
        return { state: 'active', expiresAt: addUtcMonths(now, 1) };
      case 'expired':
        return { state: 'expired', expiresAt: null };
      default:
        return null;
    }
  }

  return {
    async fetchPurchase(reference) {
      const period = await findPeriod(reference);
      return (
        period && {
          reference,
          status: { ...period, replacedPurchaseId: null, needsAcknowledgement: false },
          hasAccountToken: () => true,
        }
      );
    },
    acknowledgePurchase: () => Promise.resolve(),
  };
}
