import { createSelector, createSlice } from '@reduxjs/toolkit';

const NO_ITEMS = [];

const transfersSlice = createSlice({
    name: 'transfers',
    initialState: { progressByMessageKey: {}, imports: [] },
    reducers: {
        transfersLoaded: (_state, { payload }) => payload,
        transferChanged(state, { payload: { messageKey, progress } }) {
            if (progress === null) {
                delete state.progressByMessageKey[messageKey];
            } else {
                state.progressByMessageKey[messageKey] = progress;
            }
        },
        importsChanged(state, { payload }) {
            state.imports = payload;
        },
    },
});

export const { transfersLoaded, transferChanged, importsChanged } = transfersSlice.actions;

/** Returns the fraction uploaded or downloaded, or null when the message has no queued transfer. */
export const selectTransferProgress = (state, messageKey) => state.transfers.progressByMessageKey[messageKey] ?? null;

/** Returns the fraction encrypted, or null when the file is not being imported. */
export function selectImportProgress(state, fileId) {
    return state.transfers.imports.find(entry => entry.fileId === fileId)?.progress ?? null;
}

/**
 * Returns `{items, errors}` for a conversation's draft. `items` holds `{content, local}` for the stored attachments and
 * then for those still being imported; `errors` holds the imports that failed.
 */
export const selectDraftAttachments = createSelector(
    [
        state => state.transfers.imports,
        (_state, conversation) => conversation?.id,
        (_state, conversation) => conversation?.draft?.attachments ?? NO_ITEMS,
    ],
    (imports, conversationId, storedItems) => {
        const entries = imports.filter(entry => entry.conversationId === conversationId && !entry.messageKey);
        const importingItems = entries
            .filter(entry => !entry.errorCode && !storedItems.some(item => item.local.fileId === entry.fileId))
            .map(({ content, fileId }) => ({ content, local: { fileId, isStored: false } }));
        return { items: [...storedItems, ...importingItems], errors: entries.filter(entry => entry.errorCode) };
    },
);

export default transfersSlice;
