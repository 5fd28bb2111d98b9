import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from './netInfoConnectivity';

it('configures NetInfo to contact no third party', () => {
  createNetInfoConnectivity('https://api.test');

  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %j as %j', (isConnected, expectedValue) => {
  const listener = jest.fn();
  createNetInfoConnectivity('https://api.test').subscribe(listener);
  const [reportState] = jest.mocked(addEventListener).mock.lastCall;

  reportState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});
