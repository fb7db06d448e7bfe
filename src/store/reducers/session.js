import { createSlice } from '@reduxjs/toolkit';

const initialState = {
    /** @type {'loading' | 'signedOut' | 'locked' | 'unlocked'} */
    phase: 'loading',
    accountId: null,
    username: null,
    serverUrl: null,
    /** @type {'unauthorized' | 'revoked' | null} Set when the server, not the user, ended the session. */
    signOutReason: null,
    /** @type {'connecting' | 'online' | 'offline'} */
    connectionState: 'connecting',
};

const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        sessionChanged(state, { payload }) {
            Object.assign(state, payload);
        },
        connectionChanged(state, { payload }) {
            state.connectionState = payload;
        },
    },
    selectors: {
        selectSession: state => state,
        selectPhase: state => state.phase,
        selectConnectionState: state => state.connectionState,
    },
});

export const { sessionChanged, connectionChanged } = sessionSlice.actions;
export const { selectSession, selectPhase, selectConnectionState } = sessionSlice.selectors;
export default sessionSlice;
