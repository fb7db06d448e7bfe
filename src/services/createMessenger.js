import EventEmitter from 'eventemitter3';

import { createAttachments } from './attachments';
import { createComposer } from './composer/composer';
import { createBlockList } from './contacts/blockList';
import { createContactStore } from './contacts/contactStore';
import { createContacts } from './contacts/createContacts';
import { createDirectChats } from './contacts/directChats';
import { createKeyDirectory } from './contacts/keyDirectory';
import { createOwnDevices } from './contacts/ownDevices';
import { createSharedKeyCache } from './crypto/sharedKeyCache';
import { createAccountSync } from './messaging/accountSync';
import { createConnection } from './messaging/connection';
import { createEnvelopeProcessor } from './messaging/envelopeProcessor';
import { createEnvelopeWriter } from './messaging/envelopeWriter';
import { createInbox } from './messaging/inbox';
import { createOutbox } from './messaging/outbox';
import { createParticipants } from './messaging/participants';
import { createPayloadSender } from './messaging/payloadSender';
import { createRooms } from './rooms/createRooms';
import { createRoomStore } from './rooms/roomStore';
import { createRoomSync } from './rooms/roomSync';
import { createTimeSlicer } from './scheduling/timeSlicer';
import { createLocalStore } from './storage/createLocalStore';

/**
 * Assembles everything that works with the account's keys. A messenger lives from one unlock to the next lock, and
 * cannot be started again after `stop`. All parts share `events`; a background step that failed and will be retried
 * is reported there as 'backgroundError'.
 *
 * @param {object} options
 * @param {object} options.identity `{serverUrl, accountId, username, deviceKeyId, publicKey, privateKey, storageKey,
 *     token, databaseName}`, with keys as bytes.
 * @param {object} [options.attachmentImporter] Outlives the messenger, so that a file picked during a lock is kept.
 * @param {(reason: 'unauthorized' | 'revoked') => void} options.onUnauthorized Called when the socket is refused.
 */
export async function createMessenger({
    adapters,
    api,
    identity,
    attachmentImporter,
    runSystemDialog,
    onUnauthorized,
}) {
    const events = new EventEmitter();
    const localStore = await createLocalStore({ adapters, identity, events });
    const { records, conversations, history, preferences, search } = localStore;
    const timeSlicer = createTimeSlicer(adapters.clock);
    const onError = error => events.emit('backgroundError', error);
    const context = { adapters, api, identity, events, localStore, records, timeSlicer, onError };

    const connection = createConnection({ ...context, onUnauthorized });
    const sharedKeys = createSharedKeyCache(context);
    const roomStore = createRoomStore(context);
    const contactStore = createContactStore(context);
    const blockList = createBlockList(context);
    const directChats = createDirectChats({ ...context, contactStore });
    const participants = createParticipants({ ...context, roomStore });
    const directory = createKeyDirectory({ ...context, contactStore, directChats, roomStore, sharedKeys });
    const { syncOwnDevices, ...ownDevices } = createOwnDevices({ ...context, directory });

    // The syncs listen for the connection before the outbox does, so a sync is under way when sending resumes.
    const accountSync = createAccountSync({ ...context, connection, blockList, syncOwnDevices });
    const roomSync = createRoomSync({ ...context, connection, directory, roomStore });

    const keyContext = { ...context, directory, roomStore, roomSync, sharedKeys };
    const payloadSender = createPayloadSender({ ...keyContext, connection, participants });
    const outbox = createOutbox({ ...context, connection, payloadSender });
    const envelopeWriter = createEnvelopeWriter({ ...context, directChats, roomStore });
    const envelopeProcessor = createEnvelopeProcessor({ ...keyContext, blockList, envelopeWriter });
    const inbox = createInbox({ ...context, connection, envelopeProcessor, outbox });

    const composer = createComposer({ adapters, identity, records, conversations, history, outbox });
    const contacts = createContacts({ ...context, blockList, directChats, directory, participants });
    const rooms = createRooms({ ...context, composer, outbox, roomStore, roomSync });
    const attachments = createAttachments({
        ...context,
        history,
        conversations,
        composer,
        outbox,
        attachmentImporter,
        runSystemDialog,
    });

    // This deletes what expired while the app was closed, so it follows the removal hooks and precedes any view.
    await localStore.start();

    /** Starts sending and receiving. It does not wait for the network. */
    async function start() {
        await outbox.start();
        await attachments.start();
        connection.start();
    }

    /**
     * Ends the heartbeat and the acks, finishes sending for a few seconds at most, and then drops the keys. It never
     * rejects, so that a lock or an erase always completes.
     */
    async function stop() {
        connection.stopHeartbeat();
        inbox.stop();
        await Promise.all([attachments.stop().catch(onError), outbox.flush().catch(onError)]);
        [outbox, accountSync, roomSync, connection].forEach(part => part.stop());
        sharedKeys.close();
        await localStore.close();
    }

    return {
        identity,
        api,
        events,
        records,
        history,
        conversations,
        preferences,
        composer,
        search,
        connection,
        outbox,
        contacts: { ...contacts, ...ownDevices },
        rooms,
        attachments,
        start,
        stop,
    };
}
