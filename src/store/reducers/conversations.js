import { createSelector, createSlice } from '@reduxjs/toolkit';

const initialState = {
    /** @type {'loading' | 'ready' | 'failed'} 'ready' from the first screenful on, while the rest still loads. */
    loadStatus: 'loading',
    byId: {},
};

function compareConversations(left, right) {
    return Number(right.isPinned) - Number(left.isPinned) || right.lastMessageAt - left.lastMessageAt;
}

const selectListed = createSelector([state => state.byId], byId =>
    Object.values(byId)
        .filter(conversation => !conversation.isHidden)
        .sort(compareConversations),
);

const selectListedIds = createSelector([selectListed], conversations => conversations.map(({ id }) => id));

const conversationsSlice = createSlice({
    name: 'conversations',
    initialState,
    reducers: {
        conversationsLoaded(state, { payload: conversations }) {
            state.loadStatus = 'ready';
            for (const conversation of conversations) {
                // An entry from `conversationChanged` is at least as new as a chunk that was being read.
                state.byId[conversation.id] ??= conversation;
            }
        },
        conversationsLoadFailed(state) {
            state.loadStatus = 'failed';
        },
        conversationChanged(state, { payload: conversation }) {
            state.byId[conversation.id] = conversation;
        },
        conversationRemoved(state, { payload: id }) {
            delete state.byId[id];
        },
        /** Applies a list of the two actions above to one draft, so the list is copied and sorted once. */
        conversationBatchCommitted(state, { payload: actions }) {
            actions.forEach(action => conversationsSlice.reducer(state, action));
        },
    },
    selectors: {
        selectConversation: (state, id) => state.byId[id],
        selectLoadStatus: state => state.loadStatus,
        /** Pinned conversations first, then the most recently active. */
        selectListedConversations: selectListed,
        selectListedConversationIds: selectListedIds,
    },
});

export const {
    conversationsLoaded,
    conversationsLoadFailed,
    conversationChanged,
    conversationRemoved,
    conversationBatchCommitted,
} = conversationsSlice.actions;
export const { selectConversation, selectLoadStatus, selectListedConversations, selectListedConversationIds } =
    conversationsSlice.selectors;
export default conversationsSlice;
