import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../dev/inMemoryApi/inMemoryApi';
import { buildUser } from '../../dev/inMemoryApi/seedData';
import { listRequestBodies } from './apiRequests';
import { createTestEnvironment } from './testEnvironment';

const ENTITLEMENT_ROUTE = 'PUT /me/entitlement';

/** Opens on Membership, with Google Play under either preset. `billing` overrides the fake store. */
export function createNonMemberEnvironment({
  membershipState = 'none',
  deviceState = {},
  billing = {},
} = {}) {
  const environment = createTestEnvironment({
    apiState: { user: buildUser({ membershipState }) },
    deviceState,
  });
  Object.assign(environment.adapters.billing, { store: 'google', ...billing });
  return environment;
}

export function failEntitlementRequests({ api }, status = 503, code = 'serviceUnavailable') {
  api.interceptors.set(ENTITLEMENT_ROUTE, () => buildErrorResponse(status, code));
}

export function listEntitlementRequests({ api }) {
  return listRequestBodies(api, ENTITLEMENT_ROUTE);
}

export function findMemberTab() {
  return screen.findByLabelText('My Runs');
}
