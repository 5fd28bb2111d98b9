import { act, screen } from '@testing-library/react-native';
import {
  createNonMemberEnvironment,
  failEntitlementRequests,
  findMemberTab,
  listEntitlementRequests,
} from '../../test/support/membershipFixtures';
import {
  advanceTime,
  emitAppState,
  goOffline,
  goOnline,
  pressEnabledButton,
} from '../../test/support/screenActions';
import { renderApp } from '../../test/support/testApp';

function buildPurchase(purchaseToken = 'trial:1', overrides = {}) {
  return {
    proof: { store: 'google', purchaseToken },
    isPaymentPending: false,
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}

function renderWithPurchaseResult(purchase) {
  const startTrial = async () => ({ status: 'purchased', purchase });
  return renderApp(createNonMemberEnvironment({ billing: { startTrial } }));
}

/** Leaves the app on Membership with a purchase that the server failed to record. */
async function renderWithUnrecordedPurchase() {
  const app = renderApp(createNonMemberEnvironment());
  failEntitlementRequests(app);
  await pressEnabledButton('Start trial');
  await screen.findByRole('alert');
  app.api.interceptors.clear();
  return app;
}

describe('usePurchaseMutation', () => {
  it('submits a purchase once although the store also reports it as an event', async () => {
    const app = renderApp(createNonMemberEnvironment());

    await pressEnabledButton('Start trial');

    await findMemberTab();
    expect(listEntitlementRequests(app)).toHaveLength(1);
  });

  it('finishes the transaction when the server has recorded it', async () => {
    const purchase = buildPurchase();
    renderWithPurchaseResult(purchase);

    await pressEnabledButton('Start trial');

    await findMemberTab();
    expect(purchase.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('leaves the transaction unfinished when the server fails', async () => {
    const purchase = buildPurchase();
    failEntitlementRequests(renderWithPurchaseResult(purchase));

    await pressEnabledButton('Start trial');

    await screen.findByRole('alert');
    expect(purchase.finishTransaction).not.toHaveBeenCalled();
  });

  it('opens the league without waiting for the transaction to finish', async () => {
    renderWithPurchaseResult(
      buildPurchase('trial:1', { finishTransaction: () => new Promise(() => {}) }),
    );

    await pressEnabledButton('Start trial');

    expect(await findMemberTab()).toBeOnTheScreen();
  });

  it('submits a pending payment and reports it as pending', async () => {
    const app = renderWithPurchaseResult(buildPurchase('none:1', { isPaymentPending: true }));

    await pressEnabledButton('Start trial');

    await screen.findByText(/Waiting for Google Play/);
    expect(listEntitlementRequests(app)).toHaveLength(1);
  });

  it('ignores a GET /me response that predates the purchase', async () => {
    const app = renderApp(createNonMemberEnvironment());
    await screen.findByText('$4.99');
    let sendStaleResponse;
    app.api.interceptors.set('GET /me', (handleRequest) => {
      app.api.interceptors.clear();
      const staleResponse = handleRequest();
      return new Promise((resolve) => (sendStaleResponse = () => resolve(staleResponse)));
    });
    await emitAppState('background');
    await emitAppState('active');
    await pressEnabledButton('Start trial');
    await findMemberTab();

    sendStaleResponse();
    await advanceTime(100);

    expect(screen.queryByText('Join the league')).toBeNull();
  });
});

describe('usePurchaseResubmission', () => {
  it("submits the device's purchase at launch without isRestore", async () => {
    const app = renderApp(createNonMemberEnvironment({ deviceState: { billingState: 'active' } }));

    await findMemberTab();

    expect(listEntitlementRequests(app)).toMatchObject([{ isRestore: false }]);
  });

  it('submits nothing when the device has no purchase', async () => {
    const app = renderApp(createNonMemberEnvironment());

    await screen.findByText('$4.99');

    expect(listEntitlementRequests(app)).toEqual([]);
  });

  it('submits an unrecorded purchase on foregrounding', async () => {
    await renderWithUnrecordedPurchase();

    await emitAppState('active');

    expect(await findMemberTab()).toBeOnTheScreen();
  });

  it('submits an unrecorded purchase on reconnection', async () => {
    const { device } = await renderWithUnrecordedPurchase();
    await goOffline(device);

    await goOnline(device);

    expect(await findMemberTab()).toBeOnTheScreen();
  });

  it('submits a purchase that the store approves later', async () => {
    const { device } = renderApp(createNonMemberEnvironment());
    await screen.findByText('$4.99');

    act(() => device.setState({ billingState: 'trial' }));

    expect(await findMemberTab()).toBeOnTheScreen();
  });
});
