import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../dev/inMemoryApi/inMemoryApi';
import { buildUser } from '../dev/inMemoryApi/seedData';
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
  return api.requests.filter(({ route }) => route === ENTITLEMENT_ROUTE).map(({ body }) => body);
}

export async function pressEnabledButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export function findMemberTab() {
  return screen.findByLabelText('My Runs');
}
