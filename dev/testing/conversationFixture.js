import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_TEXT_BYTES } from '~/global/limits';
import { subscribeToConversations } from '~/store/subscriptions/conversations';
import { subscribeToTimeline } from '~/store/subscriptions/timeline';

import { renderScreen } from './renderScreen';
import { openTestLocalStore } from './testLocalStore';

function createContactsMock(contact) {
    return {
        get: async () => contact,
        refresh: async () => contact,
        listBlocked: async () => (contact.isBlocked ? [contact] : []),
        listAwaitingApproval: async () => (contact.needsKeyApproval ? [contact] : []),
        acceptKeys: jest.fn().mockResolvedValue(),
        block: jest.fn().mockResolvedValue(),
        unblock: jest.fn().mockResolvedValue(),
    };
}

/**
 * One conversation in a real local store, for component tests. The parts that need a server are mocks.
 * `conversation` and `contact` override the fields of a direct chat with marsh_fox.
 */
export async function openConversationFixture({ conversation, contact } = {}) {
    const localStore = await openTestLocalStore();
    const { adapters, composer, conversationId, conversations, history, peer, records } = localStore;
    await conversations.update(conversationId, { peerAccountId: peer.accountId, ...conversation });

    const messenger = {
        ...localStore,
        contacts: createContactsMock({ accountId: peer.accountId, username: peer.username, keys: [], ...contact }),
        outbox: { getMaxTextBytes: async () => MAX_TEXT_BYTES, retry: jest.fn().mockResolvedValue() },
    };

    /** Transactions are serial, so an empty one ends after those already queued. */
    const waitForWrites = () => act(() => records.transact(() => {}));

    return {
        ...messenger,
        waitForWrites,
        sendText: (text, options) => composer.sendText(conversationId, { text, ...options }),
        addNotice: content => records.transact(transaction => history.addNotice(transaction, conversationId, content)),
        setStatus: (message, status, failureCode) =>
            records.transact(transaction => history.setStatus(transaction, message.key, status, failureCode)),

        async addConversation(title, fields) {
            const id = randomUUID();
            const initialFields = { id, kind: 'direct', title, peerAccountId: randomUUID(), ...fields };
            await records.transact(transaction => conversations.ensure(transaction, initialFields));
            return id;
        },

        async render(Component, params = { conversationId }) {
            const { store } = renderScreen(Component, { services: { adapters }, messenger, params });
            await act(async () => {
                subscribeToTimeline(messenger, store);
                subscribeToConversations(messenger, store);
            });
            await waitForWrites();
        },

        /** Presses the button with this accessible name, and waits for what it stores. */
        async press(name) {
            fireEvent.press(await screen.findByRole('button', { name }));
            await waitForWrites();
        },
    };
}
