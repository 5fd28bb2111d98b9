import { isWithinInterval } from 'date-fns/isWithinInterval';
import { Platform } from 'react-native';
import type { HealthReader } from '../../src/adapters/health/healthReader';
import type { FakeDevice } from './fakeDevice';

export function createFakeHealthReader(device: FakeDevice): HealthReader {
  return {
    storeKind: Platform.OS === 'android' ? 'healthConnect' : 'appleHealth',
    getAccess: () => Promise.resolve(device.getState().healthAccess),
    requestAccess() {
      if (device.getState().healthAccess === 'notRequested') {
        device.setState({ healthAccess: 'granted' });
      }
      return Promise.resolve(device.getState().healthAccess);
    },
    // Simulates a user who grants every permission in the system settings.
    openSettings: () => Promise.resolve(device.setState({ healthAccess: 'granted' })),
    readWorkouts({ startAt, endAt, changeToken, skippedWorkoutIds }) {
      const { workouts, deletedWorkoutIds } = device.getState();
      return Promise.resolve({
        runs: workouts.filter(
          (workout) =>
            !skippedWorkoutIds.has(workout.id) &&
            isWithinInterval(workout.startAt, { start: startAt, end: endAt }),
        ),
        deletedWorkoutIds: deletedWorkoutIds.slice(Number(changeToken)),
        unreadableWorkoutIds: [],
        nextChangeToken: String(deletedWorkoutIds.length),
      });
    },
  };
}
