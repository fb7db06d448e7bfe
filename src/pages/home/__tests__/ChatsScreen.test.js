import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import {
    createConversationsState,
    createDirectConversation,
    createRoomConversation,
    createTextMessage,
    FINGERPRINT,
    ROOM_ID,
} from '../../../../dev/testing/screenData';
import ChatsScreen from '../chats/ChatsScreen';

async function renderChats(
    conversations,
    { preloadedState, deviceAlerts = [], ownRequests = [], isBlocked = false } = {},
) {
    const result = renderScreen(ChatsScreen, {
        preloadedState: { ...createConversationsState(conversations), ...preloadedState },
        messenger: {
            conversations: {
                update: jest.fn(async () => {}),
                remove: jest.fn(async () => {}),
                loadRecent: async () => [createDirectConversation('reloaded')],
                loadAll: async () => [],
            },
            contacts: {
                get: async accountId => ({ accountId, isBlocked }),
                getNewDeviceAlerts: async () => deviceAlerts,
                acceptRequest: jest.fn(async () => {}),
                block: jest.fn(async () => {}),
            },
            rooms: { listOwnRequests: async () => ownRequests, leave: jest.fn(async () => {}) },
        },
    });
    // The list mounts after the screen, and grows after its first frame.
    await act(() => result.services.adapters.clock.yieldToEventLoop());
    await act(() => new Promise(requestAnimationFrame));
    await screen.findByRole('heading', { name: 'Chats' });
    return result;
}

const getRow = name => screen.getByRole('button', { name });

test('with no conversations, it shows the empty state', async () => {
    await renderChats([]);

    expect(screen.getByText('No chats yet — connect with someone')).toBeOnTheScreen();
});

test('a row opens its conversation', async () => {
    const { navigationActions } = await renderChats([createDirectConversation('marsh_fox')]);

    await pressControl(/^marsh_fox/);

    expect(navigationActions).toMatchObject([{ name: 'Conversation', params: { conversationId: 'chat-marsh_fox' } }]);
});

test('a row shows its unread count', async () => {
    await renderChats([createDirectConversation('marsh_fox', { unreadCount: 7 })]);

    expect(within(getRow(/^marsh_fox, 7 unread/)).getByText('7')).toBeOnTheScreen();
});

test('a room’s preview names the sender', async () => {
    await renderChats([createRoomConversation({ lastMessage: createTextMessage('Seeds\narrived') })]);

    expect(getRow(/marsh_fox: Seeds arrived/)).toBeOnTheScreen();
});

test('a draft replaces a message that has been read', async () => {
    await renderChats([
        createDirectConversation('marsh_fox', { lastMessage: createTextMessage('Lunch?'), draft: { text: 'Maybe' } }),
    ]);

    expect(getRow(/Draft: Maybe/)).toBeOnTheScreen();
});

test('a closed conversation does not show its draft', async () => {
    const fields = {
        lastMessage: createTextMessage('Lunch?'),
        draft: { text: 'Maybe' },
        closedReason: 'account_deleted',
    };
    await renderChats([createDirectConversation('marsh_fox', fields)]);

    expect(screen.queryByText(/Maybe/)).toBeNull();
    expect(getRow(/marsh_fox/)).toBeOnTheScreen();
});

test('an unread message replaces a draft', async () => {
    await renderChats([
        createDirectConversation('marsh_fox', {
            lastMessage: createTextMessage('Lunch?'),
            draft: { text: 'Maybe' },
            unreadCount: 1,
        }),
    ]);

    expect(screen.getByText('Lunch?')).toBeOnTheScreen();
});

test('an admin’s room shows its pending join requests', async () => {
    await renderChats([createRoomConversation({ room: { role: 'admin', pendingRequestCount: 2 } })]);

    expect(getRow(/2 join requests/)).toBeOnTheScreen();
});

test('only the rows near the viewport are rendered for 1,000 conversations', async () => {
    await renderChats(Array.from({ length: 1000 }, (_, index) => createDirectConversation(`user_${index}`)));

    expect(screen.getAllByText(/^user_/).length).toBeLessThan(40);
});

test.each([
    ['Pin', { isPinned: true }],
    ['Mute', { isMuted: true }],
])('a long press offers %s', async (actionLabel, expectedPatch) => {
    const { messenger } = await renderChats([createDirectConversation('marsh_fox')]);

    fireEvent(getRow(/^marsh_fox/), 'longPress');
    await pressControl(actionLabel);

    expect(messenger.conversations.update).toHaveBeenCalledWith('chat-marsh_fox', expectedPatch);
});

test('a chat is deleted only after the confirmation', async () => {
    const { messenger } = await renderChats([createDirectConversation('marsh_fox')]);

    fireEvent(getRow(/^marsh_fox/), 'longPress');
    await pressControl('Delete chat');
    expect(messenger.conversations.remove).not.toHaveBeenCalled();
    await pressControl('Delete');

    expect(messenger.conversations.remove).toHaveBeenCalledWith('chat-marsh_fox');
});

test('a room is not deleted when leaving it fails', async () => {
    const { messenger } = await renderChats([createRoomConversation()]);
    messenger.rooms.leave.mockRejectedValue({ code: 'network_unreachable' });

    fireEvent(getRow(/^Allotment/), 'longPress');
    await pressControl('Leave and delete');
    await pressControl('Leave');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(messenger.conversations.remove).not.toHaveBeenCalled();
});

test('Accept accepts a message request', async () => {
    const { messenger } = await renderChats([createDirectConversation('stranger', { isRequest: true })]);

    await pressControl('Accept');

    expect(messenger.contacts.acceptRequest).toHaveBeenCalledWith('chat-stranger');
});

test('Block blocks the sender of a message request after the confirmation', async () => {
    const { messenger } = await renderChats([createDirectConversation('stranger', { isRequest: true })]);

    await pressControl('Block');
    await pressControl('Block');

    expect(messenger.contacts.block).toHaveBeenCalledWith('account-stranger');
});

test('a request from a blocked sender offers no Accept', async () => {
    await renderChats([createDirectConversation('stranger', { isRequest: true })], { isBlocked: true });

    expect(await screen.findByText('Blocked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a new sign-in shows an alert that leads to Devices', async () => {
    const { navigationActions } = await renderChats([], {
        deviceAlerts: [{ id: 'key', fingerprint: FINGERPRINT, createdAt: 0 }],
    });

    await pressControl('Review devices');

    expect(navigationActions).toMatchObject([{ name: 'Devices' }]);
});

test('a rejected join request is announced', async () => {
    await renderChats([], { ownRequests: [{ id: 'request', roomId: ROOM_ID, status: 'rejected' }] });

    expect(await screen.findByText('1 room request rejected')).toBeOnTheScreen();
});

test('the header says when the device is offline', async () => {
    await renderChats([], { preloadedState: { session: { connectionState: 'offline' } } });

    expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('Retry loads the list again after a failed read', async () => {
    await renderChats([], { preloadedState: { conversations: { loadStatus: 'failed', byId: {} } } });

    await pressControl('Retry');

    expect(await screen.findByText('reloaded')).toBeOnTheScreen();
});
