import { screen, waitFor } from '@testing-library/react-native';
import {
  createNonMemberEnvironment,
  failEntitlementRequests,
  findMemberTab,
  listEntitlementRequests,
} from '../../../test/support/membershipFixtures';
import {
  advanceTime,
  goOffline,
  goOnline,
  pressButton,
  pressEnabledButton,
} from '../../../test/support/screenActions';
import { renderApp, restartApp } from '../../../test/support/testApp';

const renderMembership = (options) => renderApp(createNonMemberEnvironment(options));
const getButton = (name) => screen.getByRole('button', { name });
const createPendingPromise = () => new Promise(() => {});
const rejectStoreCall = () => Promise.reject(new Error('The store is unavailable'));

describe('the offer', () => {
  it("shows the store's price and the trial's terms", async () => {
    renderMembership();

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
    expect(
      screen.getByText(/Free for 2 months, then \$4.99 a month. Renews automatically./),
    ).toBeOnTheScreen();
  });

  it.each([
    ['apple', /Cancel in your App Store subscriptions/],
    ['google', /Cancel in your Google Play subscriptions/],
  ])('says how to cancel in the %s store', async (store, expectedText) => {
    renderMembership({ billing: { store } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the app records nothing and that typed-in runs do not count', async () => {
    renderMembership();

    expect(await screen.findByText("Relay Five doesn't record runs")).toBeOnTheScreen();
    expect(screen.getByText(/Typed-in runs don't count/)).toBeOnTheScreen();
  });

  it('has no trial wording when the trial has been used', async () => {
    renderMembership({
      billing: { getOffer: async () => ({ displayPrice: '$4.99', trialPeriod: null }) },
    });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByText(/trial|free/i)).toBeNull();
  });

  it('shows a skeleton and prevents a purchase while it loads', async () => {
    renderMembership({ billing: { getOffer: createPendingPromise } });

    expect(await screen.findByRole('button', { name: 'Start trial' })).toBeDisabled();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('does not show the price from an earlier launch', async () => {
    const app = renderMembership();
    await screen.findByText('$4.99');
    await advanceTime(5000);
    app.adapters.billing.getOffer = createPendingPromise;

    restartApp(app);

    await screen.findByText('Join the league');
    expect(screen.queryByText('$4.99')).toBeNull();
  });

  it('loads on retry after a failure', async () => {
    const getOffer = jest.fn(rejectStoreCall);
    renderMembership({ billing: { getOffer } });
    await screen.findByText("Couldn't get the price from Google Play.");
    getOffer.mockResolvedValue({ displayPrice: '$4.99', trialPeriod: null });

    await pressButton('Try again');

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  });
});

describe('Start trial', () => {
  it('opens the league', async () => {
    renderMembership();

    await pressEnabledButton('Start trial');

    expect(await findMemberTab()).toBeOnTheScreen();
  });

  it('shows progress and disables Restore while the store is slow', async () => {
    renderMembership({ billing: { startTrial: createPendingPromise } });

    await pressEnabledButton('Start trial');

    await screen.findByRole('button', { name: 'Start trial', busy: true });
    expect(getButton('Restore')).toBeDisabled();
  });

  it.each([
    ['pending', async () => ({ status: 'pending' }), /Waiting for Google Play to approve/],
    ['cancelled', async () => ({ status: 'cancelled' }), /You haven't been charged/],
    ['failed', rejectStoreCall, /The purchase didn't go through/],
  ])(
    'explains a %s purchase and stays available',
    async (_description, startTrial, expectedText) => {
      renderMembership({ billing: { startTrial } });

      await pressEnabledButton('Start trial');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(getButton('Start trial')).toBeEnabled();
    },
  );

  it.each([
    [503, 'serviceUnavailable', /You won't be charged twice/],
    [409, 'purchaseOwnedByAnotherAccount', /Choose Restore to move it/],
    [422, 'invalidPurchase', /The store couldn't confirm this purchase/],
  ])('explains the server error %i %s', async (status, code, expectedText) => {
    failEntitlementRequests(renderMembership(), status, code);

    await pressEnabledButton('Start trial');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('Restore', () => {
  it('asks the server to transfer the purchase and opens the league', async () => {
    const proof = { store: 'google', purchaseToken: 'active:1' };
    const app = renderMembership({
      billing: { restore: async () => ({ proof, finishTransaction: async () => {} }) },
    });

    await pressButton('Restore');

    await findMemberTab();
    expect(listEntitlementRequests(app)).toEqual([{ ...proof, isRestore: true }]);
  });

  it.each([
    ['no purchase', {}, /No membership to restore/],
    [
      'an expired purchase',
      { deviceState: { billingState: 'expired' } },
      /That subscription isn't active/,
    ],
    ['a store failure', { billing: { restore: rejectStoreCall } }, /Couldn't reach Google Play/],
  ])('explains %s', async (_description, options, expectedText) => {
    renderMembership(options);

    await pressButton('Restore');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('disables both store actions', async () => {
    const { device } = renderMembership();
    await screen.findByText('$4.99');

    await goOffline(device);

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(getButton('Start trial')).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('loads the price on reconnection', async () => {
    const getOffer = jest.fn(rejectStoreCall);
    const { device } = renderMembership({ billing: { getOffer } });
    await screen.findByText('Try again');
    await goOffline(device);
    await screen.findByText("The price appears when you're back online.");
    getOffer.mockResolvedValue({ displayPrice: '$4.99', trialPeriod: null });

    await goOnline(device);

    expect(await screen.findByText('$4.99')).toBeOnTheScreen();
  });
});

describe('an expired membership', () => {
  const options = { membershipState: 'expired', deviceState: { billingState: 'expired' } };

  it('is not shown as an onboarding step', async () => {
    renderMembership(options);

    expect(await screen.findByText('Your membership has ended')).toBeOnTheScreen();
    expect(screen.queryByText('Step 3 of 3')).toBeNull();
  });

  it('is renewed by Subscribe', async () => {
    renderMembership(options);

    await pressEnabledButton('Subscribe');

    expect(await findMemberTab()).toBeOnTheScreen();
  });

  it("links to the store's subscription page", async () => {
    const openManagement = jest.fn().mockResolvedValue(undefined);
    renderMembership({ ...options, billing: { openManagement } });

    await pressButton('Manage membership');

    await waitFor(() => expect(openManagement).toHaveBeenCalledTimes(1));
  });
});

describe('a runner without a membership', () => {
  it('can sign out', async () => {
    renderMembership();

    await pressButton('Sign out');

    expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
  });

  it('can open Delete account', async () => {
    renderMembership();

    await pressButton('Delete account');

    expect(await screen.findByText('Delete my account')).toBeOnTheScreen();
  });

  it.each(['Terms of Use', 'Privacy Policy'])('has a link to the %s', async (name) => {
    renderMembership();

    expect(await screen.findByRole('link', { name })).toBeOnTheScreen();
  });
});
