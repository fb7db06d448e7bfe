import { sessionChanged } from '../reducers/session';
import { settingsChanged } from '../reducers/settings';
import { createStore } from '../store';

function createUnlockedStore() {
    const preloadedState = { session: { phase: 'unlocked' }, timeline: { text: 'meet at the old bridge' } };
    return createStore({ services: {}, preloadedState });
}

test.each(['locked', 'signedOut'])('decrypted state is cleared when the phase becomes %s', phase => {
    const store = createUnlockedStore();

    store.dispatch(sessionChanged({ phase }));

    expect(JSON.stringify(store.getState())).not.toContain('old bridge');
});

test('the settings outlive a lock', () => {
    const store = createUnlockedStore();
    store.dispatch(settingsChanged({ accent: 'rose' }));

    store.dispatch(sessionChanged({ phase: 'locked' }));

    expect(store.getState().settings.accent).toBe('rose');
});
