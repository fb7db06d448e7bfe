// Chat partners that run the real services in Node. They cost far less than a second browser.
import { expect } from '@playwright/test';

import { createTestDevice } from '../../dev/testing/testDevice';
import { startChat } from './actions';
import { test as baseTest } from './fixtures';

export const test = baseTest.extend({
    /** `openPeer(username)` signs up a Node device. It is stopped after the test. */
    openPeer: async ({ server }, provide) => {
        const peers = [];
        await provide(async username => {
            peers.push(await createTestDevice({ serverUrl: server.url, username }));
            return peers.at(-1);
        });
        await Promise.all(peers.map(peer => peer.stop()));
    },
});

/** Opens the chat on `device` and creates it on `peer`. Resolves to the conversation's ID. */
export async function startChatWithPeer(device, peer) {
    await startChat(device, peer.username);
    return peer.startChat({ username: device.name });
}

/** Sends a payload with any fields, such as a past `sent_at`, without storing it on `peer`. */
export async function sendRawPayload({ messenger }, conversationId, fields) {
    const { composer, conversations, outbox, records } = messenger;
    const payload = composer.createPayload(await conversations.get(conversationId), 'text', {});
    await records.transact(transaction => outbox.enqueue(transaction, { ...payload, ...fields }));
}

/** Sends `count` numbered texts, and resolves to them once the last one has `expectedStatus`. */
export async function sendNumberedMessages(peer, conversationId, count, { expectedStatus = 'delivered' } = {}) {
    const messages = [];
    for (let number = 1; number <= count; number += 1) {
        messages.push(await peer.sendText(conversationId, `Message ${number}.`));
    }
    const getLastStatus = async () => (await peer.messenger.history.getMessage(messages.at(-1).key)).status;
    await expect.poll(getLastStatus, { timeout: 90_000 }).toBe(expectedStatus);
    return messages;
}
