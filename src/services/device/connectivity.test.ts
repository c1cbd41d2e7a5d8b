import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivitySubscriber } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('disables the reachability request before any subscription', () => {
  createConnectivitySubscriber();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expectedIsOnline) => {
  addEventListener.mockImplementation((handleState) =>
    handleState({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();

  createConnectivitySubscriber()(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
