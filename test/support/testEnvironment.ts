import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand';
import { createFakeAdapters } from '../../dev/fakes/fakeAdapters';
import { INITIAL_DEVICE_STATE } from '../../dev/fakes/fakeDevice';
import { createInMemoryApi } from '../../dev/inMemoryApi/inMemoryApi';
import { SEED_NOW } from '../../dev/inMemoryApi/seedData';

/** A fake phone at SEED_NOW that holds a session of the in-memory API's user. */
export function createTestEnvironment({ apiState = {}, deviceState = {} } = {}) {
  const api = createInMemoryApi(apiState);
  const device = createStore(() => ({
    ...INITIAL_DEVICE_STATE,
    clockOffsetMs: Date.parse(SEED_NOW) - Date.now(),
    storedSession: { sessionToken: 'test-session', userId: api.state.user.id },
    ...deviceState,
  }));
  const adapters = createFakeAdapters(device, {
    apiBaseUrl: 'https://api.test',
    httpAdapter: api.httpAdapter,
  });
  return { api, device, adapters };
}

export function advanceDeviceClock(device, dayCount) {
  device.setState(({ clockOffsetMs }) => ({
    clockOffsetMs: clockOffsetMs + dayCount * millisecondsInDay,
  }));
}
