import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns';
import type { Dependencies } from '../src/dependencies.js';
import type { PurchaseStatus, PurchaseVerifier } from '../src/membership/purchaseVerifier.js';

type Period = Pick<PurchaseStatus, 'state' | 'expiresAt'>;

const TRIAL_MONTH_COUNT = 2;
/** The server records a subscription as `recorded:<id>` and passes that id to each recheck. */
const PURCHASE_ID_PATTERN = /^(trial|active|expired|recorded):(.{1,256})$/;

function addUtcMonths(instant: Date, monthCount: number): Date {
  return new Date(addMonths(instant, monthCount, { in: tz('UTC') }).getTime());
}

function getCurrentPeriod(state: string, recordedPeriod: Period | undefined, now: Date): Period {
  if (state === 'active') {
    return { state, expiresAt: addUtcMonths(now, 1) };
  }
  const trialEndsAt = recordedPeriod?.state === 'active' ? null : recordedPeriod?.expiresAt;
  if (state === 'trial') {
    const expiresAt = trialEndsAt ?? addUtcMonths(now, TRIAL_MONTH_COUNT);
    return { state: now < expiresAt ? 'trial' : 'expired', expiresAt };
  }
  return { state: 'expired', expiresAt: trialEndsAt ?? null };
}

/**
 * Accepts `trial:<id>`, `active:<id>` and `expired:<id>` from any account. Each token sets the
 * state of the one subscription `<id>`. A trial expires two calendar months after its first
 * verification, and `active` always renews. The state is read back from the entitlements table, so
 * it survives a restart.
 */
export function createFakePurchaseVerifier({
  pool,
  clock,
}: Pick<Dependencies, 'pool' | 'clock'>): PurchaseVerifier {
  return {
    async fetchPurchase(reference) {
      const [, prefix, id] = PURCHASE_ID_PATTERN.exec(reference.purchaseId) ?? [];
      if (!prefix) {
        return null;
      }
      const purchaseId = `recorded:${id}`;
      const { rows } = await pool.query<Period>(
        `SELECT state, expires_at AS "expiresAt" FROM entitlements
         WHERE store = $1 AND purchase_id = $2`,
        [reference.store, purchaseId],
      );
      const recordedPeriod = rows[0];
      const state = prefix === 'recorded' ? recordedPeriod?.state : prefix;
      if (!state) {
        return null;
      }
      return {
        reference: { ...reference, purchaseId },
        status: {
          ...getCurrentPeriod(state, recordedPeriod, clock.getNow()),
          replacedPurchaseId: null,
          needsAcknowledgement: false,
        },
        hasAccountToken: () => true,
      };
    },
    acknowledgePurchase: () => Promise.resolve(),
  };
}
