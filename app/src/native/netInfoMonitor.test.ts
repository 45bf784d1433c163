import { expect, jest, test } from '@jest/globals';
import type { NetInfoState } from '@react-native-community/netinfo';
import NetInfo from '@react-native-community/netinfo';

import { createNetInfoMonitor } from './netInfoMonitor';

test('the reachability probe to a third party is switched off', () => {
  createNetInfoMonitor();

  expect(
    jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.(),
  ).toBe(false);
});

test.each([
  [false, false],
  [null, true],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetInfoMonitor().subscribe(listener);

  jest
    .mocked(NetInfo.addEventListener)
    .mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
