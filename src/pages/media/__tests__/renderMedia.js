import { createNodeAdapters } from '../../../../dev/testing/nodeAdapters';
import { renderScreen } from '../../../../dev/testing/renderScreen';

export const CONVERSATION_ID = 'conversation';

/** Returns a stored incoming message, or a draft item. */
export function createAttachmentMessage(kind, { content, local, ...fields } = {}) {
    return {
        key: `sender:${kind}`,
        type: 'attachment',
        conversationId: CONVERSATION_ID,
        senderUsername: 'marsh_fox',
        sentAt: 0,
        content: {
            kind,
            attachment_id: 'blob',
            file_name: 'Lease.pdf',
            mime_type: 'application/pdf',
            size_bytes: 2048,
            ...content,
        },
        local: local ?? { fileId: `${kind}-file`, isStored: true },
        ...fields,
    };
}

function createAttachmentsMock() {
    const acquire = () => ({ ready: Promise.resolve({ uri: 'file:///plaintext' }), release: async () => {} });
    const actionNames = [
        'cancelTransfer',
        'download',
        'downloadAutomatically',
        'removeFromDraft',
        'save',
        'sendDraft',
        'share',
    ];
    return {
        ...Object.fromEntries(actionNames.map(name => [name, jest.fn(async () => {})])),
        acquireFile: jest.fn(acquire),
        acquirePoster: jest.fn(acquire),
        requestMicrophone: jest.fn(async () => 'granted'),
    };
}

/** Renders `Component` as the screen of one conversation, with a mocked `messenger.attachments`. */
export function renderMedia(Component, { conversation, transfers, attachments, adapters, history, params } = {}) {
    const result = renderScreen(Component, {
        params: { conversationId: CONVERSATION_ID, ...params },
        services: { adapters: { ...createNodeAdapters(), ...adapters } },
        messenger: {
            attachments: { ...createAttachmentsMock(), ...attachments },
            conversations: { updateDraft: jest.fn(async () => {}) },
            history,
        },
        preloadedState: {
            conversations: {
                byId: {
                    [CONVERSATION_ID]: { id: CONVERSATION_ID, kind: 'direct', title: 'marsh_fox', ...conversation },
                },
            },
            transfers: { progressByMessageKey: {}, imports: [], ...transfers },
        },
    });
    return { ...result, attachments: result.messenger.attachments };
}
