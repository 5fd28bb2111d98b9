import { z } from 'zod';
import { storableTextSchema } from '../http/commonSchemas.js';

const isRestoreSchema = z
  .boolean()
  .optional()
  .describe('Transfers the purchase from the account that owns it');

export const entitlementRequestSchema = z
  .discriminatedUnion('store', [
    z.object({
      store: z.literal('google'),
      purchaseToken: storableTextSchema.min(1).max(2048),
      isRestore: isRestoreSchema,
    }),
    z.object({
      store: z.literal('apple'),
      transactionId: storableTextSchema.min(1).max(128),
      appAccountToken: z.guid(),
      environment: z.enum(['Production', 'Sandbox']),
      isRestore: isRestoreSchema,
    }),
  ])
  .meta({ id: 'EntitlementRequest' });
export type EntitlementRequest = z.infer<typeof entitlementRequestSchema>;
