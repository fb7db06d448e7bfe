import { createApi } from '~/services/api/createApi';
import { createAttachmentImporter } from '~/services/attachments';
import { createMessenger } from '~/services/createMessenger';
import { generateKeyPair } from '~/services/crypto/keyPair';

import { createCredentials, TEST_PASSWORD } from './credentials';
import { createNodeAdapters } from './nodeAdapters';
import { waitUntil } from './waitUntil';

export { TEST_PASSWORD };

const SECRET_BYTES = 32;

/** Resolves to every message of a conversation, oldest first. */
export async function listMessages({ history }, conversationId) {
    const messages = [];
    for await (const page of history.scanMessages(conversationId)) {
        messages.push(...page);
    }
    return messages.reverse();
}

/** Publishes a new key with `createSession`, which is `api.createAccount` or `api.createDeviceKey`. */
async function registerIdentity({ serverUrl, username, adapters, createSession }) {
    const { crypto, network } = adapters;
    const keyPair = generateKeyPair(crypto);
    const session = await createSession(createApi({ serverUrl, httpAdapter: network.httpAdapter }), {
        username,
        password: TEST_PASSWORD,
        public_key: crypto.encodeBase64(keyPair.publicKey),
        device_secret: crypto.encodeBase64(crypto.generateRandomBytes(SECRET_BYTES)),
    });
    return {
        ...keyPair,
        serverUrl,
        username,
        accountId: session.account.id,
        deviceKeyId: session.device_key.id,
        token: session.token,
        storageKey: crypto.generateRandomBytes(SECRET_BYTES),
        databaseName: 'tacet-test',
    };
}

/** Starts a device for `identity`, with the data that `adapters.storage` holds. */
export async function startTestDevice({ adapters, identity }) {
    const { serverUrl, token, accountId, username } = identity;
    const unauthorizedReasons = [];
    const backgroundErrors = [];
    const api = createApi({ serverUrl, token, httpAdapter: request => adapters.network.httpAdapter(request) });
    const attachmentImporter = createAttachmentImporter({ adapters });
    let isRunning = false;

    const device = {
        adapters,
        api,
        identity,
        accountId,
        username,
        unauthorizedReasons,
        backgroundErrors,
        /** Replaced at each `start`. */
        messenger: null,

        /** As an unlock does. */
        async start() {
            device.messenger = await createMessenger({
                adapters,
                api,
                identity,
                attachmentImporter,
                runSystemDialog: openDialog => openDialog(),
                onUnauthorized: reason => unauthorizedReasons.push(reason),
            });
            device.messenger.events.on('backgroundError', error => backgroundErrors.push(error));
            isRunning = true;
            await device.messenger.start();
        },

        /** As a lock does. */
        async stop() {
            if (isRunning) {
                isRunning = false;
                await device.messenger.stop();
            }
        },

        async restart() {
            await device.stop();
            await device.start();
        },

        waitUntilOnline: () => waitUntil(() => device.messenger.connection.getState() === 'online'),

        /** Resolves to the ID of the direct conversation with the account of `peer`. */
        async startChat(peer) {
            const { contacts } = device.messenger;
            return contacts.startChat(await contacts.findByUsername(peer.username));
        },

        /** Resolves to the stored message. */
        sendText: (conversationId, text) => device.messenger.composer.sendText(conversationId, { text }),

        listMessages: conversationId => listMessages(device.messenger, conversationId),

        async listTexts(conversationId) {
            const messages = await device.listMessages(conversationId);
            return messages.filter(message => message.type === 'text').map(message => message.content.text);
        },

        /** Resolves to the content of each notice, or of those of one `kind`. */
        async listNotices(conversationId, kind) {
            const notices = (await device.listMessages(conversationId)).filter(message => message.type === 'notice');
            return notices.map(notice => notice.content).filter(content => !kind || content.kind === kind);
        },

        waitForText: (conversationId, text) =>
            waitUntil(async () =>
                (await device.listMessages(conversationId)).find(message => message.content.text === text),
            ),

        waitForStatus: (messageKey, status) =>
            waitUntil(async () => {
                const message = await device.messenger.history.getMessage(messageKey);
                return message?.status === status && message;
            }),
    };

    await device.start();
    return device;
}

/** Signs up a new account on a new device, and resolves once that device is online. */
export async function createTestDevice({
    serverUrl,
    username = createCredentials().username,
    adapters = createNodeAdapters(),
}) {
    const createSession = (api, body) => api.createAccount(body);
    const identity = await registerIdentity({ serverUrl, username, adapters, createSession });
    const device = await startTestDevice({ adapters, identity });
    await device.waitUntilOnline();
    return device;
}

/** Signs the account of `existingDevice` in on a new device, and resolves once that device is online. */
export async function addTestDevice(existingDevice, { adapters = createNodeAdapters(), revokedKeyIds = [] } = {}) {
    const { serverUrl, username } = existingDevice.identity;
    const createSession = (api, body) => api.createDeviceKey({ ...body, revoke_key_ids: revokedKeyIds });
    const identity = await registerIdentity({ serverUrl, username, adapters, createSession });
    // With the storage of `existingDevice`, this is the same phone signing in again, and it keeps its history.
    const { storageKey } = adapters.storage === existingDevice.adapters.storage ? existingDevice.identity : identity;
    const device = await startTestDevice({ adapters, identity: { ...identity, storageKey } });
    await device.waitUntilOnline();
    return device;
}

/** Has `member` ask to join and `admin` approve, and resolves once `member` knows the room's name. */
export async function joinTestRoom({ roomId, admin, member, codePhrase }) {
    const request = await member.messenger.rooms.requestJoin(roomId, codePhrase);
    await admin.messenger.rooms.decide(roomId, [request.id], 'approved');
    await waitUntil(async () => {
        const conversation = await member.messenger.conversations.get(roomId);
        return conversation?.title && conversation.closedReason === null;
    });
}
