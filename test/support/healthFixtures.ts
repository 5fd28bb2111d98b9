/** Reads the first week of 2027 through `store`'s real reader. */
export function readWorkouts(store, queryOverrides = {}) {
  return store.reader.readWorkouts({
    startAt: new Date('2027-01-01T00:00:00Z'),
    endAt: new Date('2027-01-08T00:00:00Z'),
    changeToken: null,
    skippedWorkoutIds: new Set(),
    ...queryOverrides,
  });
}
