import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from './netInfoConnectivity';

it("disables NetInfo's reachability poll", () => {
  createNetInfoConnectivity();

  const [{ reachabilityShouldRun }] = jest.mocked(configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %j as %j', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);
  const [reportState] = jest.mocked(addEventListener).mock.lastCall;

  reportState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});
