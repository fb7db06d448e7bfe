import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '~/global/errors';
import { DEFAULT_SETTINGS } from '~/services/settings/createSettings';

import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import NotificationOffer from '../NotificationOffer';
import NotificationsScreen from '../NotificationsScreen';

async function renderWith(Component, { notificationChoice, deviceStatus, platform = 'android', enable = jest.fn() }) {
    const getDeviceStatus = async () => ({ hasPermission: true, isBatteryRestricted: false, ...deviceStatus });
    const notifications = { enable, disable: jest.fn(), sendTest: jest.fn(), getDeviceStatus };
    renderScreen(Component, {
        services: { notifications, adapters: createNodeAdapters({ config: { platform } }) },
        preloadedState: { settings: { ...DEFAULT_SETTINGS, notificationChoice } },
    });
    return notifications;
}

test('the switch turns notifications off', async () => {
    const notifications = await renderWith(NotificationsScreen, { notificationChoice: 'on' });

    fireEvent(screen.getByLabelText('Notify me'), 'valueChange', false);

    await waitFor(() => expect(notifications.disable).toHaveBeenCalled());
});

test("a denied permission links to the phone's settings", async () => {
    await renderWith(NotificationsScreen, {
        notificationChoice: 'off',
        deviceStatus: { hasPermission: false },
        enable: () => Promise.reject(new AppError('notification_permission_denied')),
    });

    fireEvent(screen.getByLabelText('Notify me'), 'valueChange', true);

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('a battery restriction links to the battery settings', async () => {
    await renderWith(NotificationsScreen, { notificationChoice: 'on', deviceStatus: { isBatteryRestricted: true } });

    expect(await screen.findByRole('button', { name: 'Open battery settings' })).toBeVisible();
});

test.each([
    ['Settings', NotificationsScreen],
    ['the offer', NotificationOffer],
])('on iOS %s says that notifications can be late', async (_name, Component) => {
    await renderWith(Component, { notificationChoice: 'unasked', platform: 'ios' });

    expect(await screen.findByText(/can be hours late/)).toBeVisible();
});

test('the offer is gone once answered', async () => {
    await renderWith(NotificationOffer, { notificationChoice: 'off' });

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
});
