import { screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import AppearanceScreen from '../AppearanceScreen';
import BlockedUsersScreen from '../BlockedUsersScreen';
import DeviceFingerprintScreen from '../DeviceFingerprintScreen';
import DevicesScreen from '../DevicesScreen';

const CURRENT_DEVICE = { id: 'current', fingerprint: 'a'.repeat(32), createdAt: 0, isCurrent: true };
const OTHER_DEVICE = { id: 'other', fingerprint: 'b'.repeat(32), createdAt: 0, isCurrent: false };

test('a removed device leaves the list', async () => {
    let devices = [CURRENT_DEVICE, OTHER_DEVICE];
    const revokeDeviceKey = async keyId => {
        devices = devices.filter(device => device.id !== keyId);
    };
    renderScreen(DevicesScreen, {
        messenger: { api: { revokeDeviceKey }, contacts: { listOwnDevices: async () => devices } },
    });

    await pressControl('Remove device bbbb');
    await pressControl('Remove');

    expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

test('Retry loads the devices after a network failure', async () => {
    const listOwnDevices = jest
        .fn(async () => [CURRENT_DEVICE])
        .mockRejectedValueOnce(new AppError('network_unreachable'));
    renderScreen(DevicesScreen, { messenger: { contacts: { listOwnDevices } } });

    await pressControl('Retry');

    expect(await screen.findByText('This device')).toBeOnTheScreen();
});

test('an unblocked user leaves the list', async () => {
    let users = [{ accountId: 'blocked-id', username: 'stone_fox' }];
    const unblock = async accountId => {
        users = users.filter(user => user.accountId !== accountId);
    };
    renderScreen(BlockedUsersScreen, { messenger: { contacts: { listBlocked: async () => users, unblock } } });

    await pressControl('Unblock stone_fox');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('the fingerprint is copied in groups of four', async () => {
    const getOwnCode = async () => ({ fingerprint: '0123456789abcdef'.repeat(2) });
    const { services } = renderScreen(DeviceFingerprintScreen, { messenger: { contacts: { getOwnCode } } });

    await pressControl('Copy');

    expect(await services.adapters.clipboard.getText()).toMatch(/^0123 4567 89ab cdef 0123 4567 89ab cdef$/i);
});

test.each([
    ['Light', { themeMode: 'light' }],
    ['Rose', { accent: 'rose' }],
])('Appearance saves %s', async (label, expectedPatch) => {
    const update = jest.fn(async () => {});
    renderScreen(AppearanceScreen, { services: { settings: { update } } });

    await pressControl(label, 'radio');

    expect(update).toHaveBeenCalledWith(expectedPatch);
});
