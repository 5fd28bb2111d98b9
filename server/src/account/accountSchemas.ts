import { z } from 'zod';
import { instantSchema, pointsSchema, weekIdSchema } from '../http/commonSchemas.js';

export const authProviderSchema = z.enum(['apple', 'google']);
export type AuthProvider = z.infer<typeof authProviderSchema>;

const unitsSchema = z.enum(['mi', 'km']);
export type Units = z.infer<typeof unitsSchema>;

const membershipStateSchema = z.enum(['trial', 'active', 'expired', 'none']);
export type MembershipState = z.infer<typeof membershipStateSchema>;

export const userSchema = z
  .object({
    id: z.uuid(),
    authProvider: authProviderSchema,
    displayName: z.string().nullable().describe('Null until the profile is saved'),
    email: z.string().nullable(),
    units: unitsSchema,
    timeZone: z.string(),
    createdAt: instantSchema,
    healthLinked: z.boolean(),
    healthConsentAt: instantSchema
      .nullable()
      .describe('When the user agreed to the upload of workouts'),
    membershipState: membershipStateSchema,
    trialEndsAt: instantSchema.nullable(),
    baselineWeeks: z
      .int()
      .describe('The number of weeks before the current one that had a counted run'),
    baseline: pointsSchema.nullable(),
    billingAccountToken: z.uuid().describe('A secret that binds a store purchase to this account'),
    isParticipationPaused: z.boolean(),
    nextAssignmentWeekId: weekIdSchema.describe(
      'The week from which a change of participation takes effect',
    ),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const profileUpdateSchema = z
  .object({
    displayName: z.string().max(1000).describe('2 to 24 user-perceived characters after trimming'),
    units: unitsSchema,
    timeZone: z.string().max(64).describe('An IANA time zone name'),
    healthLinked: z.boolean().optional(),
  })
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const healthAccessUpdateSchema = z
  .object({
    hasConsent: z.boolean().optional().describe('When omitted, the consent is unchanged'),
    healthLinked: z.boolean(),
  })
  .meta({ id: 'HealthAccessUpdate' });
export type HealthAccessUpdate = z.infer<typeof healthAccessUpdateSchema>;

export const participationUpdateSchema = z
  .object({ isParticipationPaused: z.boolean() })
  .meta({ id: 'ParticipationUpdate' });
export type ParticipationUpdate = z.infer<typeof participationUpdateSchema>;
