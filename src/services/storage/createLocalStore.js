import { createConversationRemover } from '../history/conversationRemover';
import { createConversations } from '../history/conversations';
import { createExpiry } from '../history/expiry';
import { createMessageReader } from '../history/messageReader';
import { createMessageWriter } from '../history/messageWriter';
import { createPayloadApplier } from '../history/payloadApplier';
import { createReadPosition } from '../history/readPosition';
import { createSearch } from '../search/search';
import { openJournaledDatabase } from './journal';
import { createPreferences } from './preferences';
import { createRecords } from './records';
import { checkSchemaVersion } from './schemaVersion';

/**
 * Opens the account's encrypted store. Register every removal hook, then await `start` before anything is shown:
 * it deletes what expired while the app was closed.
 */
export async function createLocalStore({ adapters, identity, events }) {
    const { clock, crypto, keyValueStorage } = adapters;
    const database = await openJournaledDatabase(keyValueStorage.open(identity.databaseName));
    const records = createRecords({ database, crypto, storageKey: identity.storageKey });
    await checkSchemaVersion(records);

    const conversations = createConversations({ records, events, clock });
    const reader = createMessageReader({ records, conversations });
    const writer = createMessageWriter({ conversations, events, clock, crypto });
    const applier = createPayloadApplier({ conversations, writer, identity, clock });
    const remover = createConversationRemover({ records, conversations, writer, events });
    const expiry = createExpiry({ records, writer, events, clock });

    async function start() {
        // The queue is stored, so the next unlock tries again. A full disk must not keep the user out.
        await remover.purgePages().catch(() => {});
        await expiry.start();
    }

    async function close() {
        expiry.stop();
        await records.close();
    }

    return {
        records,
        conversations: {
            ...conversations,
            ...createReadPosition({ records, conversations, reader }),
            remove: remover.removeConversation,
        },
        history: {
            ...reader,
            ...applier,
            addNotice: writer.addNotice,
            patchMessage: writer.patchMessage,
            setStatus: writer.setStatus,
            moveToEnd: writer.moveToEnd,
            addRemovalHook: writer.addRemovalHook,
            deleteMessage: messageKey => records.transact(transaction => writer.removeMessage(transaction, messageKey)),
        },
        preferences: createPreferences({ records }),
        search: createSearch({ conversations, reader, clock }),
        start,
        close,
    };
}
