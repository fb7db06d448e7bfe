import { act, screen } from '@testing-library/react-native';

import { AppError } from '~/global/errors';
import { formatUserInvite } from '~/global/inviteCodes';

import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen, TEST_IDENTITY } from '../../../../dev/testing/renderScreen';
import { FINGERPRINT } from '../../../../dev/testing/screenData';
import ConnectScreen from '../connect/ConnectScreen';

const OWN_CODE = { code: 'tacet://own', inviteLink: 'tacet://own', username: 'river_owl', fingerprint: FINGERPRINT };
const CONTACT = { accountId: 'account', username: 'marsh_fox', keys: [{ id: 'key', fingerprint: FINGERPRINT }] };

function renderConnect(tab, { cameraStatus = 'granted', findByUsername } = {}) {
    const adapters = { ...createNodeAdapters(), QrScanner: jest.fn(() => null) };
    adapters.cameraPermission.setStatus(cameraStatus);
    const contacts = { getOwnCode: async () => OWN_CODE, findByUsername };
    return {
        adapters,
        ...renderScreen(ConnectScreen, { params: { tab }, services: { adapters }, messenger: { contacts } }),
    };
}

async function searchFor(username) {
    await fillFields({ Username: username });
    await pressControl('Find user');
}

test('Show QR shows the fingerprint in groups of 4', async () => {
    renderConnect('show');

    expect(await screen.findByText('0123 4567 89ab cdef 0123 4567 89ab cdef')).toBeOnTheScreen();
});

test('Share invite passes the link to the share sheet', async () => {
    const { adapters } = renderConnect('show');

    await pressControl('Share invite');

    expect(adapters.linking.calls).toEqual([{ name: 'shareText', value: OWN_CODE.inviteLink }]);
});

test('the camera starts after the explanation is accepted', async () => {
    const { adapters } = renderConnect('scan', { cameraStatus: 'undetermined' });

    await pressControl('Allow camera');

    expect(adapters.QrScanner).toHaveBeenCalled();
});

test('a denied camera links to the device settings', async () => {
    const { adapters } = renderConnect('scan', { cameraStatus: 'denied' });

    await pressControl('Open device settings');

    expect(adapters.linking.calls).toMatchObject([{ name: 'openSettings' }]);
});

test('a code that stays in view opens Profile once', async () => {
    const { adapters, navigationActions } = renderConnect('scan');
    await screen.findByText(/Point the camera/);
    const [{ onScan }] = adapters.QrScanner.mock.lastCall;

    await act(async () => ['code', 'code', 'code'].forEach(text => onScan(text)));

    expect(navigationActions).toMatchObject([{ name: 'Profile', params: { code: 'code' } }]);
});

test('a partly typed username is not sent to the server', async () => {
    const findByUsername = jest.fn();
    renderConnect('search', { findByUsername });

    await fillFields({ Username: 'marsh' });

    expect(findByUsername).not.toHaveBeenCalled();
});

test('an exact username offers Start chat', async () => {
    renderConnect('search', { findByUsername: async () => CONTACT });

    await searchFor('marsh_fox');

    expect(await screen.findByRole('button', { name: 'Start chat' })).toBeOnTheScreen();
});

test('an invite pasted into Search opens its profile', async () => {
    const code = formatUserInvite({ ...TEST_IDENTITY, username: 'marsh_fox', fingerprint: FINGERPRINT });
    const { navigationActions } = renderConnect('search');

    await searchFor(`Add me: ${code} `);

    expect(navigationActions).toMatchObject([{ name: 'Profile', params: { code } }]);
});

test('an unknown username shows No user found', async () => {
    renderConnect('search', { findByUsername: async () => null });

    await searchFor('marsh');

    expect(await screen.findByText('No user found')).toBeOnTheScreen();
});

test('the user’s own username is refused at the field', async () => {
    renderConnect('search');

    await searchFor(`@${TEST_IDENTITY.username}`);

    expect(await screen.findByText('That’s your own username')).toBeOnTheScreen();
});

test('Retry repeats a failed lookup', async () => {
    const findByUsername = jest.fn().mockRejectedValueOnce(new AppError('timeout')).mockResolvedValue(CONTACT);
    renderConnect('search', { findByUsername });
    await searchFor('marsh_fox');

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Start chat' })).toBeOnTheScreen();
});
