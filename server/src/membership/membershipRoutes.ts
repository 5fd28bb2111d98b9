import { userSchema } from '../account/accountSchemas.js';
import { defineRoute, type Route } from '../http/route.js';
import { entitlementRequestSchema } from './membershipSchemas.js';
import { submitEntitlement } from './membershipService.js';

export const membershipRoutes: Route[] = [
  defineRoute(
    {
      method: 'put',
      path: '/me/entitlement',
      operationId: 'submitEntitlement',
      summary: 'Verify a purchase with its store and record the membership',
      access: 'user',
      body: entitlementRequestSchema,
      response: userSchema,
      errorCodes: ['invalidPurchase', 'purchaseOwnedByAnotherAccount', 'serviceUnavailable'],
    },
    ({ session, body }, dependencies) => submitEntitlement(dependencies, session.userId, body),
  ),
];
