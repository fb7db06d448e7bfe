import { combineSlices, configureStore } from '@reduxjs/toolkit';

import conversationsSlice from './reducers/conversations';
import sessionSlice from './reducers/session';
import settingsSlice from './reducers/settings';
import timelineSlice from './reducers/timeline';
import transfersSlice from './reducers/transfers';

const reducePublicState = combineSlices(sessionSlice, settingsSlice);
const reduceAllState = combineSlices(sessionSlice, settingsSlice, conversationsSlice, timelineSlice, transfersSlice);
const INITIAL_STATE = reduceAllState(undefined, { type: 'store/initialized' });

/**
 * Decrypted data exists only while unlocked. In every other phase those slices stay at their initial state, so a
 * thunk that resolves after the lock cannot put its result back.
 */
function reduceRootState(state = INITIAL_STATE, action) {
    const publicState = reducePublicState({ session: state.session, settings: state.settings }, action);
    if (publicState.session.phase !== 'unlocked') {
        return { ...INITIAL_STATE, ...publicState };
    }
    return reduceAllState(state, action);
}

export function createStore({ services, preloadedState }) {
    return configureStore({
        reducer: reduceRootState,
        preloadedState: { ...INITIAL_STATE, ...preloadedState },
        middleware: getDefaultMiddleware => getDefaultMiddleware({ thunk: { extraArgument: { services } } }),
        // The Redux DevTools log would keep decrypted messages after the lock.
        devTools: false,
    });
}
