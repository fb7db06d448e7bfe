import { useDeferredValue, useEffect, useRef, useSyncExternalStore } from 'react';
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { hideToast } from '~/components/toast';
import { useAdapters } from '~/store/hooks';
import { selectPhase, selectSession } from '~/store/reducers/session';

import BiometricsOffer from '../auth/BiometricsOffer';
import LockNavigator from '../auth/LockNavigator';
import MainNavigator from '../MainNavigator';
import CoverScreen from './CoverScreen';

/** Mounted last, so that it also covers open sheets and dialogs. */
function PrivacyCover() {
    const { appState } = useAdapters();
    const isActive = useSyncExternalStore(appState.subscribe, appState.getState) === 'active';

    // Toasts are drawn above every portal, and one can hold message text.
    useEffect(() => {
        if (!isActive) {
            hideToast();
        }
    }, [isActive]);

    return isActive ? null : (
        <Portal>
            <CoverScreen />
        </Portal>
    );
}

/** Keeps the navigation state, which holds only IDs, across a lock so that unlocking restores the last screen. */
export default function SignedInScreen({ pendingLink, onLinkHandled }) {
    const phase = useSelector(selectPhase);
    // Lock stays on screen while React renders the navigator in short tasks. Locking is never deferred.
    const deferredPhase = useDeferredValue(phase);
    const isOnboarding = useSelector(state => selectSession(state).isOnboarding);
    const lockCount = useSelector(state => selectSession(state).lockCount);
    // As state, it would render the navigator a second time after each navigation.
    const navigationStateRef = useRef(undefined);

    if (phase === 'locked' || deferredPhase === 'locked') {
        // Lock can stay mounted across an unlock, and must not keep the password that was accepted.
        return <LockNavigator key={lockCount} />;
    }
    return (
        <>
            {isOnboarding ? (
                <BiometricsOffer />
            ) : (
                <MainNavigator
                    getInitialState={() => navigationStateRef.current}
                    onStateChange={state => {
                        navigationStateRef.current = state;
                    }}
                    pendingLink={pendingLink}
                    onLinkHandled={onLinkHandled}
                />
            )}
            <PrivacyCover />
        </>
    );
}
