import { z } from 'zod';
import { authProviderSchema, userSchema } from '../account/accountSchemas.js';
import { storableTextSchema } from '../http/commonSchemas.js';

export const sessionRequestSchema = z
  .object({
    provider: authProviderSchema,
    identityToken: storableTextSchema.min(1).max(8192),
    nonce: storableTextSchema
      .min(1)
      .max(256)
      .describe('The value whose SHA-256 digest is in the token'),
    authorizationCode: storableTextSchema.max(1024).optional().describe("Apple's single-use code"),
  })
  .meta({ id: 'SessionRequest' });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z
  .object({ sessionToken: z.string(), user: userSchema })
  .meta({ id: 'SessionResponse' });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
