import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import notificationScreens from '../../notifications/screens';
import settingsScreens from '../screens';
import SettingsScreen from '../SettingsScreen';

async function renderSettings({ status = 'available' } = {}) {
    const lock = {
        getBiometrics: async () => ({ status, kind: 'fingerprint', isEnabled: false }),
        setBiometricsEnabled: jest.fn(),
    };
    const preferences = { get: async () => ({ defaultExpiresInSeconds: null }), update: jest.fn() };
    const result = renderScreen(SettingsScreen, { services: { lock }, messenger: { preferences } });
    await screen.findByText('Off for new chats');
    return { ...result, lock, preferences };
}

test('every child screen has a row', async () => {
    const { navigationActions } = await renderSettings();

    screen.getAllByRole('button').forEach(button => fireEvent.press(button));

    const childNames = [...settingsScreens.slice(1), ...notificationScreens].map(({ name }) => name);
    expect(navigationActions.map(({ name }) => name)).toEqual(expect.arrayContaining(childNames));
});

test('the switch turns biometrics on', async () => {
    const { lock } = await renderSettings();
    const toggle = await screen.findByLabelText('Biometric unlock');

    await act(async () => fireEvent(toggle, 'valueChange', true));

    expect(lock.setBiometricsEnabled).toHaveBeenCalledWith(true);
});

test('a device with no biometric hardware has no switch', async () => {
    await renderSettings({ status: 'no_hardware' });

    expect(await screen.findByText('Not available on this device')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Biometric unlock')).toBeNull();
});

test('with nothing enrolled, the row opens the device settings', async () => {
    const { services } = await renderSettings({ status: 'not_enrolled' });

    await pressControl(/Set up fingerprint/);

    expect(services.adapters.linking.calls).toMatchObject([{ name: 'openSettings' }]);
});

test('the default timer is saved', async () => {
    const { preferences } = await renderSettings();

    await pressControl(/^Disappearing messages/);
    await pressControl('1 day', 'radio');

    expect(preferences.update).toHaveBeenCalledWith({ defaultExpiresInSeconds: 86_400 });
});
