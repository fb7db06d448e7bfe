import { screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import SignInScreen from '../SignInScreen';

const CREDENTIALS = { username: 'river_owl', password: 'violet anchor drum' };

function createDevices(count) {
    return Array.from({ length: count }, (_, index) => ({
        id: `key-${index}`,
        fingerprint: String(index).repeat(32),
        createdAt: Date.UTC(2026, 0, 1 + index),
    }));
}

function renderSignIn(overrides, session) {
    const account = { getServerUrl: () => 'https://chat.example.org', addDevice: jest.fn(), ...overrides };
    renderScreen(SignInScreen, {
        services: { account },
        preloadedState: { session: { phase: 'signedOut', ...session } },
    });
    return account;
}

async function submit() {
    await fillFields({ Username: CREDENTIALS.username, Password: CREDENTIALS.password });
    await pressControl('Sign in');
}

async function signInOnNewDevice({ deviceCount = 1, hasHistory = false, ...overrides } = {}) {
    const signIn = async () => ({ status: 'new_device', hasHistory, devices: createDevices(deviceCount) });
    const account = renderSignIn({ signIn, ...overrides });
    await submit();
    return account;
}

test('a wrong password is shown and stays in its field', async () => {
    renderSignIn({ signIn: () => Promise.reject(new AppError('invalid_credentials')) });

    await submit();

    expect(await screen.findByText('Wrong username or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
});

test('says why the server ended the session', () => {
    renderSignIn({}, { signOutReason: 'revoked' });

    expect(screen.getByText('This device was removed')).toBeOnTheScreen();
});

test('a new device is warned before its key is published', async () => {
    const account = await signInOnNewDevice();

    expect(screen.getByText('Old messages can’t be read here')).toBeOnTheScreen();
    expect(account.addDevice).not.toHaveBeenCalled();
});

test('a removed device is told that its chats are kept', async () => {
    await signInOnNewDevice({ hasHistory: true });

    expect(screen.getByText('Your chats are still here')).toBeOnTheScreen();
});

test('continuing removes no device by default', async () => {
    const account = await signInOnNewDevice();

    await pressControl('Continue');

    expect(account.addDevice).toHaveBeenCalledWith({ ...CREDENTIALS, revokedDeviceIds: [] });
});

test('the selected devices are removed', async () => {
    const account = await signInOnNewDevice({ deviceCount: 2 });

    await pressControl(/1111/, 'checkbox');
    await pressControl('Remove 1 device and continue');

    expect(account.addDevice).toHaveBeenCalledWith({ ...CREDENTIALS, revokedDeviceIds: ['key-1'] });
});

test('at the device limit, a device must be selected first', async () => {
    await signInOnNewDevice({ deviceCount: 5 });

    expect(screen.getByText(/You can use up to 5 devices/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a limit reached in the meantime shows the current devices', async () => {
    const refusal = new AppError('device_limit_reached', { devices: createDevices(5) });
    await signInOnNewDevice({ addDevice: () => Promise.reject(refusal) });

    await pressControl('Continue');

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});
