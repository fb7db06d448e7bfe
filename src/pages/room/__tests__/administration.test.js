import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AppError } from '~/global/errors';

import { fillFields, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen, TEST_IDENTITY } from '../../../../dev/testing/renderScreen';
import {
    createConversationsState,
    createRoomConversation,
    FINGERPRINT,
    ROOM_ID,
} from '../../../../dev/testing/screenData';
import CodePhraseScreen from '../settings/CodePhraseScreen';
import JoinRequestsScreen from '../settings/JoinRequestsScreen';
import RoomMembersScreen from '../settings/RoomMembersScreen';
import RoomSettingsScreen from '../settings/RoomSettingsScreen';

// FlashList's deferred layout then runs only inside `findBy`, which wraps it in `act`.
jest.useFakeTimers();

const createMember = username => ({ accountId: `account-${username}`, username, role: 'member' });
const createRequest = username => ({
    id: `request-${username}`,
    accountId: username,
    username,
    fingerprints: [FINGERPRINT],
});
const LARGE_ROOM_USERNAMES = Array.from({ length: 999 }, (_, index) => `user_${index}`);

function renderRoomScreen(
    Screen,
    { role = 'admin', usernames = ['marsh_fox'], requesters = [], closedReason = null } = {},
) {
    const members = [...usernames.map(createMember), { ...TEST_IDENTITY, role }];
    const createAction = () => jest.fn(async () => {});
    const rooms = {
        get: async () => ({ id: ROOM_ID, role, hasCodePhrase: true, members }),
        getInvite: () => ({ code: 'tacet://room', inviteLink: 'tacet://room' }),
        listRequests: jest.fn(async () => requesters.map(createRequest)),
        decide: createAction(),
        promoteMember: createAction(),
        removeMember: createAction(),
        setCodePhrase: createAction(),
        leave: createAction(),
    };
    const contacts = {
        refresh: () => Promise.reject(new AppError('network_unreachable')),
        startChat: jest.fn(async () => 'direct-chat'),
    };
    return renderScreen(Screen, {
        params: { conversationId: ROOM_ID },
        messenger: { rooms, contacts },
        preloadedState: createConversationsState([createRoomConversation({ closedReason, room: { role } })]),
    });
}

describe('Room settings', () => {
    test.each([
        ['Approve', 'approved'],
        ['Reject', 'rejected'],
    ])('%s decides one request', async (label, expectedStatus) => {
        const { messenger } = renderRoomScreen(RoomSettingsScreen, { requesters: ['juniper', 'tove'] });

        await pressControl(`${label} tove`);

        expect(messenger.rooms.decide).toHaveBeenCalledWith(ROOM_ID, ['request-tove'], expectedStatus);
    });

    test('a request that arrives appears at once', async () => {
        const { messenger } = renderRoomScreen(RoomSettingsScreen);
        await screen.findByText('Members');

        messenger.rooms.listRequests.mockResolvedValue([createRequest('tove')]);
        await act(async () => messenger.events.emit('joinRequestsChanged'));

        expect(await screen.findByText('tove')).toBeOnTheScreen();
    });

    test.each([
        ['Make admin', 'promoteMember'],
        ['Remove', 'removeMember'],
    ])('%s applies to the chosen member after the confirmation', async (label, methodName) => {
        const { messenger } = renderRoomScreen(RoomSettingsScreen);

        await pressControl(/marsh_fox/);
        await pressControl(label);
        expect(messenger.rooms[methodName]).not.toHaveBeenCalled();
        await pressControl(label);

        expect(messenger.rooms[methodName]).toHaveBeenCalledWith(ROOM_ID, 'account-marsh_fox');
    });

    test('Send a message starts the chat with a member while offline', async () => {
        const { messenger } = renderRoomScreen(RoomSettingsScreen);

        await pressControl(/marsh_fox/);
        await pressControl('Send a message');

        expect(messenger.contacts.startChat).toHaveBeenCalledWith(
            expect.objectContaining({ accountId: 'account-marsh_fox' }),
        );
    });

    test('Copy ID copies the room ID', async () => {
        const { services } = renderRoomScreen(RoomSettingsScreen);

        await pressControl('Copy ID');

        expect(await services.adapters.clipboard.getText()).toBe(ROOM_ID);
    });

    test('a member sees no invite or code phrase', async () => {
        renderRoomScreen(RoomSettingsScreen, { role: 'member' });
        await screen.findByText('Leave room');

        expect(screen.queryByText(/Share invite|Code phrase/)).toBeNull();
    });

    test('a member cannot remove or promote another', async () => {
        renderRoomScreen(RoomSettingsScreen, { role: 'member' });

        await pressControl(/marsh_fox/);

        expect(screen.queryByText(/^(Remove|Make admin)$/)).toBeNull();
    });

    test('the last admin is told who takes over before leaving', async () => {
        renderRoomScreen(RoomSettingsScreen);

        await pressControl('Leave room');

        expect(screen.getByText(/longest-standing member becomes admin/)).toBeOnTheScreen();
    });

    test('a removed member is told so', async () => {
        renderRoomScreen(RoomSettingsScreen, { closedReason: 'removed' });

        expect(await screen.findByText(/You were removed from this room/)).toBeOnTheScreen();
    });

    test('a room of 1,000 shows only its first members', async () => {
        renderRoomScreen(RoomSettingsScreen, { usernames: LARGE_ROOM_USERNAMES });

        expect(await screen.findAllByText(/^user_/)).toHaveLength(5);
    });
});

describe('Members', () => {
    test('only the rows near the viewport are rendered for 1,000 members', async () => {
        renderRoomScreen(RoomMembersScreen, { usernames: LARGE_ROOM_USERNAMES });

        expect((await screen.findAllByText(/^user_/)).length).toBeLessThan(40);
    });

    test('the search field filters by part of a username', async () => {
        renderRoomScreen(RoomMembersScreen, { usernames: LARGE_ROOM_USERNAMES });

        await fillFields({ 'Search members': '_998' });

        expect(screen.getByText(/^user_/)).toHaveTextContent('user_998');
    });
});

describe('Join requests', () => {
    test('the selected requests are decided in one call', async () => {
        const { messenger } = renderRoomScreen(JoinRequestsScreen, { requesters: ['juniper', 'oskar', 'tove'] });

        await pressControl('Select all');
        fireEvent.press(screen.getByRole('checkbox', { name: /oskar/ }));
        await pressControl('Approve selected');

        expect(messenger.rooms.decide.mock.calls).toEqual([[ROOM_ID, ['request-juniper', 'request-tove'], 'approved']]);
    });

    test('a request that arrives after Select all is not selected', async () => {
        const { messenger } = renderRoomScreen(JoinRequestsScreen, { requesters: ['juniper'] });
        await pressControl('Select all');

        messenger.rooms.listRequests.mockResolvedValue(['juniper', 'tove'].map(createRequest));
        await act(async () => messenger.events.emit('joinRequestsChanged'));

        expect(await screen.findByRole('checkbox', { name: /tove/ })).not.toBeChecked();
    });
});

describe('Code phrase', () => {
    test('Save sets the new phrase', async () => {
        const { messenger } = renderRoomScreen(CodePhraseScreen);

        await fillFields({ 'New code phrase': 'blue kettle' });
        await pressControl('Save');

        await waitFor(() => expect(messenger.rooms.setCodePhrase).toHaveBeenCalledWith(ROOM_ID, 'blue kettle'));
    });

    test('Remove clears the phrase', async () => {
        const { messenger } = renderRoomScreen(CodePhraseScreen);

        await pressControl(/Remove code phrase/);

        expect(messenger.rooms.setCodePhrase).toHaveBeenCalledWith(ROOM_ID, null);
    });
});
