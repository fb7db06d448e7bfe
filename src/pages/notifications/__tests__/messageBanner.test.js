import { act, screen } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';

import { renderWithProviders } from '../../../../dev/testing/renderScreen';
import { useNotificationRouting } from '../useNotificationRouting';

jest.useFakeTimers();

const conversation = { id: 'chat', kind: 'direct', title: 'marsh_fox', peerAccountId: 'fox' };
const message = { conversationId: conversation.id, type: 'text', content: { text: 'lunch?' } };
const BANNER = { name: 'New message from marsh_fox' };

function NotificationRouting({ navigationRef }) {
    useNotificationRouting(navigationRef, true);
    return null;
}

/** Receives `message` on Settings. Resolves to a function that opens a conversation by ID. */
async function showBanner() {
    const navigationEvents = new EventEmitter();
    let currentRoute = { name: 'Settings' };
    const navigationRef = {
        isReady: () => true,
        getCurrentRoute: () => currentRoute,
        addListener(name, listener) {
            navigationEvents.on(name, listener);
            return () => navigationEvents.off(name, listener);
        },
    };
    const { messenger } = renderWithProviders(<NotificationRouting navigationRef={navigationRef} />, {
        services: { notifications: { takePressedConversationId: () => null, clearConversation: jest.fn() } },
        messenger: { conversations: { get: async () => conversation } },
    });
    await act(async () => messenger.events.emit('messageAdded', message));

    return conversationId => {
        currentRoute = { name: 'Conversation', params: { conversationId } };
        return act(async () => navigationEvents.emit('state'));
    };
}

test('the banner closes when its conversation opens', async () => {
    const openConversation = await showBanner();

    await openConversation(conversation.id);

    expect(screen.queryByRole('button', BANNER)).toBeNull();
});

test('the banner stays when another conversation opens', async () => {
    const openConversation = await showBanner();

    await openConversation('another chat');

    expect(screen.getByRole('button', BANNER)).toBeOnTheScreen();
});
