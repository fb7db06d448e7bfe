import { randomBytes, randomUUID } from 'node:crypto';
import EventEmitter from 'eventemitter3';

import { createComposer } from '~/services/composer/composer';
import { getMessageKey, PAYLOAD_VERSION } from '~/services/payloads';
import { createLocalStore } from '~/services/storage/createLocalStore';

import { createFakeClock } from './fakeClock';
import { createNodeAdapters } from './nodeAdapters';

export function createTestIdentity(username) {
    return {
        username,
        accountId: randomUUID(),
        deviceKeyId: randomUUID(),
        databaseName: 'test',
        storageKey: randomBytes(32),
    };
}

export const getPayloadKey = payload => getMessageKey(payload.sender_account_id, payload.message_id);

/** A local store and composer with one conversation and no network. `queuedPayloads` stands in for the outbox. */
export async function openTestLocalStore({
    identity = createTestIdentity('river_owl'),
    adapters = createNodeAdapters({ clock: createFakeClock() }),
    conversation = { id: randomUUID(), kind: 'direct', title: 'marsh_fox' },
} = {}) {
    const events = new EventEmitter();
    const store = await createLocalStore({ adapters, identity, events });
    const { records, conversations, history } = store;
    const peer = createTestIdentity('marsh_fox');
    const queuedPayloads = [];
    const outbox = { enqueue: (_transaction, payload) => queuedPayloads.push(payload), getMaxTextBytes: () => 16_384 };

    await store.start();
    await records.transact(transaction => conversations.ensure(transaction, conversation));

    function createPeerPayload(payloadType, content, { sender = peer, ...fields } = {}) {
        return {
            payload_version: PAYLOAD_VERSION,
            payload_type: payloadType,
            message_id: randomUUID(),
            conversation_id: conversation.id,
            sender_account_id: sender.accountId,
            sender_key_id: sender.deviceKeyId,
            recipient_key_id: identity.deviceKeyId,
            sent_at: adapters.clock.now(),
            expires_in_seconds: null,
            content,
            ...fields,
        };
    }

    function receive(payload, delivery) {
        return records.transact(transaction =>
            history.applyPayload(transaction, { payload, senderUsername: peer.username, ...delivery }),
        );
    }

    async function receiveText(text, fields) {
        return (await receive(createPeerPayload('text', { text }, fields))).message;
    }

    async function receiveTexts(count, fields) {
        const messages = [];
        for (let index = 0; index < count; index += 1) {
            messages.push(await receiveText(`message ${index}`, fields));
        }
        return messages;
    }

    /** Stores all of the messages in one transaction, as the inbox does with a backlog. */
    function receiveBurst(count) {
        return records.transact(async transaction => {
            const messages = [];
            for (let index = 0; index < count; index += 1) {
                const payload = createPeerPayload('text', { text: `burst ${index}` });
                const { message } = await history.applyPayload(transaction, { payload, senderUsername: peer.username });
                messages.push(message);
            }
            return messages;
        });
    }

    return {
        ...store,
        composer: createComposer({ ...store, outbox, identity, adapters }),
        adapters,
        clock: adapters.clock,
        events,
        identity,
        peer,
        conversationId: conversation.id,
        storedValues: adapters.storage.databases.get(identity.databaseName),
        queuedPayloads,
        createPeerPayload,
        receive,
        receiveText,
        receiveTexts,
        receiveBurst,
        getConversation: () => conversations.get(conversation.id),
        loadMessages: async () => (await history.loadLatest(conversation.id)).messages,
        reopen: () => openTestLocalStore({ identity, adapters, conversation }),
    };
}
