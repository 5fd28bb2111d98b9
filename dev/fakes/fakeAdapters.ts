import { AxiosError } from 'axios';
import type { Adapters } from '../../src/adapters/adapters';
import { createFakeBilling } from './fakeBilling';
import type { FakeDevice } from './fakeDevice';
import { createFakeHealthReader } from './fakeHealthReader';
import { fakeIdentityProvider } from './fakeIdentityProvider';

export function createFakeAdapters(
  device: FakeDevice,
  { apiBaseUrl, httpAdapter }: Pick<Adapters, 'apiBaseUrl' | 'httpAdapter'>,
): Adapters {
  return {
    apiBaseUrl,
    httpAdapter: (request) =>
      device.getState().isOffline
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request))
        : httpAdapter(request),
    billing: createFakeBilling(device),
    clock: { getNow: () => new Date(Date.now() + device.getState().clockOffsetMs) },
    connectivity: {
      subscribe(listener) {
        listener(!device.getState().isOffline);
        return device.subscribe(({ isOffline }, previousState) => {
          if (isOffline !== previousState.isOffline) {
            listener(!isOffline);
          }
        });
      },
    },
    healthReader: createFakeHealthReader(device),
    identityProvider: { ...fakeIdentityProvider },
    reminderScheduler: {
      hasPermission: () => Promise.resolve(device.getState().hasNotificationPermission),
      requestPermission() {
        device.setState({ hasNotificationPermission: true });
        return Promise.resolve(true);
      },
      openSettings: () => Promise.resolve(device.setState({ hasNotificationPermission: true })),
      replaceReminders: (reminders) => Promise.resolve(device.setState({ reminders })),
    },
    tokenStorage: {
      readSession: () => Promise.resolve(device.getState().storedSession),
      writeSession: (storedSession) => Promise.resolve(device.setState({ storedSession })),
      deleteSession: () => Promise.resolve(device.setState({ storedSession: null })),
    },
  };
}
