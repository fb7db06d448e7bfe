import { screen, waitFor } from '@testing-library/react-native';

import { formatUserInvite } from '~/global/inviteCodes';

import { pressControl } from '../../../../dev/testing/formActions';
import { renderScreen, TEST_IDENTITY } from '../../../../dev/testing/renderScreen';
import { FINGERPRINT, ROOM_ID } from '../../../../dev/testing/screenData';
import ProfileScreen from '../connect/ProfileScreen';

const CODE = formatUserInvite({ serverUrl: TEST_IDENTITY.serverUrl, username: 'marsh_fox', fingerprint: FINGERPRINT });
const CONTACT = { accountId: 'account', username: 'marsh_fox', keys: [{ id: 'scanned', isVerified: true }] };

function renderProfile(resolution) {
    const contacts = { resolveCode: async () => resolution, startChat: async () => 'chat' };
    return renderScreen(ProfileScreen, { params: { code: CODE }, messenger: { contacts } });
}

test('a matching code is shown as verified', async () => {
    renderProfile({ status: 'verified', contact: CONTACT });

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('Start chat opens the conversation', async () => {
    const { navigationActions } = renderProfile({ status: 'verified', contact: CONTACT });

    await pressControl('Start chat');

    await waitFor(() => expect(navigationActions).toMatchObject([{ type: 'RESET' }]));
});

test('a contact’s unverified devices are mentioned', async () => {
    renderProfile({
        status: 'verified',
        contact: { ...CONTACT, keys: [...CONTACT.keys, { id: 'other', isVerified: false }] },
    });

    expect(await screen.findByText(/1 other device that you haven’t verified/)).toBeOnTheScreen();
});

test.each([
    ['mismatch', 'Fingerprints don’t match'],
    ['own', 'That’s your own code'],
    ['unknown_user', 'No user found'],
    ['foreign', 'That’s not a Tacet code'],
    ['other_server', 'This invite is for another server'],
])('the status %s is explained and offers no chat', async (status, expectedTitle) => {
    renderProfile({ status, contact: CONTACT, serverUrl: 'https://other.example.org' });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start chat' })).toBeNull();
});

test('a room’s code continues to JoinRoom', async () => {
    const { navigationActions } = renderProfile({ status: 'room', roomId: ROOM_ID });

    await waitFor(() =>
        expect(navigationActions).toEqual([{ type: 'REPLACE', name: 'JoinRoom', params: { roomId: ROOM_ID } }]),
    );
});
