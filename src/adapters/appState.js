import { AppState } from 'react-native';

// iOS also reports 'unknown' at launch and 'extension', neither of which is the foreground.
function normalizeState(state) {
    return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppState() {
    return {
        getState: () => normalizeState(AppState.currentState),
        subscribe(listener) {
            const subscription = AppState.addEventListener('change', state => listener(normalizeState(state)));
            return () => subscription.remove();
        },
    };
}
