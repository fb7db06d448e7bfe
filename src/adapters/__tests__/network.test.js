import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test("NetInfo's reachability request to a third party is disabled", () => {
    createNetwork();

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
    [true, true],
    [null, true],
    [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
});
