import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_SESSION_STATE } from '~/services/account/sessionState';

const initialState = {
    ...INITIAL_SESSION_STATE,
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
