import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/platform/network-monitor';

it('probes our own server', () => {
  createNetworkMonitor('https://api.hangok.test');

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.hangok.test/health' }),
  );
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'maps isConnected=$isConnected and isInternetReachable=$isInternetReachable to $expected',
  ({ expected, ...state }) => {
    const monitor = createNetworkMonitor('https://api.hangok.test');
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    emitState(state as NetInfoState);

    expect(monitor.isOnline()).toBe(expected);
  },
);
