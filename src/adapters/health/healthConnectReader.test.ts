import { openURL } from 'expo-linking';
import { AppState } from 'react-native';
import { buildRunRecords, createHealthConnectStore } from '../../../test/support/fakeHealthConnect';
import { readWorkouts } from '../../../test/support/healthFixtures';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

describe('access', () => {
  it('requests read access to sessions, distance and heart rate, also in the background', async () => {
    const { reader, library } = createHealthConnectStore();

    await reader.requestAccess();

    expect(library.requestPermission).toHaveBeenCalledWith(
      ['ExerciseSession', 'Distance', 'HeartRate', 'BackgroundAccessPermission'].map(
        (recordType) => ({ accessType: 'read', recordType }),
      ),
    );
  });

  it.each([
    ['granted', ['ExerciseSession', 'Distance', 'HeartRate']],
    ['grantedWithoutHeartRate', ['ExerciseSession', 'Distance']],
    ['partlyGranted', ['ExerciseSession', 'HeartRate']],
    ['partlyGranted', ['Distance']],
    ['notRequested', []],
  ])('is %s with permissions %j', async (expectedAccess, permissions) => {
    expect(await createHealthConnectStore({ permissions }).reader.getAccess()).toBe(expectedAccess);
  });

  it('is denied when the prompt grants nothing', async () => {
    const { reader } = createHealthConnectStore({ permissions: [] });

    expect(await reader.requestAccess()).toBe('denied');
  });

  it('is denied after a revocation and a restart', async () => {
    await createHealthConnectStore().reader.requestAccess();

    expect(await createHealthConnectStore({ permissions: [] }).reader.getAccess()).toBe('denied');
  });

  it.each([
    ['unavailable', 1],
    ['updateRequired', 2],
  ])('is %s, without a prompt, for SDK status %i', async (expectedAccess, sdkStatus) => {
    const { reader, library } = createHealthConnectStore();
    library.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await reader.requestAccess()).toBe(expectedAccess);
    expect(library.requestPermission).not.toHaveBeenCalled();
  });
});

describe('settings', () => {
  it.each(['unavailable', 'updateRequired'])('opens Google Play for %s', async (access) => {
    jest.mocked(openURL).mockClear();

    await createHealthConnectStore().reader.openSettings(access);

    expect(openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });

  it.each(['denied', 'partlyGranted'])('opens Health Connect for %s', async (access) => {
    const { reader, library } = createHealthConnectStore();

    await reader.openSettings(access);

    expect(library.openHealthConnectSettings).toHaveBeenCalled();
  });
});

describe('in the background', () => {
  afterEach(() => {
    AppState.currentState = 'active';
  });

  it('reads with the background permission', async () => {
    const store = createHealthConnectStore(buildRunRecords({}));
    store.permissions.push('BackgroundAccessPermission');
    AppState.currentState = 'background';

    expect((await readWorkouts(store)).runs).toHaveLength(1);
  });

  it('does not read without the background permission', async () => {
    const store = createHealthConnectStore();
    AppState.currentState = 'background';

    await expect(readWorkouts(store)).rejects.toThrow('READ_HEALTH_DATA_IN_BACKGROUND');
    expect(store.library.getChanges).not.toHaveBeenCalled();
  });

  it('discards a read during which the runner left the app', async () => {
    const store = createHealthConnectStore();
    store.library.readRecords.mockImplementation(async () => {
      AppState.currentState = 'background';
      return { records: [], pageToken: null };
    });

    await expect(readWorkouts(store)).rejects.toThrow('READ_HEALTH_DATA_IN_BACKGROUND');
  });
});
