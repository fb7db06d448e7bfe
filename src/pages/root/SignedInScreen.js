import { useEffect, useState, useSyncExternalStore } from 'react';
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { hideToast } from '~/components/toast';
import { useAdapters } from '~/store/hooks';
import { selectSession } from '~/store/reducers/session';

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
    const { phase, isOnboarding } = useSelector(selectSession);
    const [navigationState, setNavigationState] = useState();

    if (phase === 'locked') {
        return <LockNavigator />;
    }
    return (
        <>
            {isOnboarding ? (
                <BiometricsOffer />
            ) : (
                <MainNavigator
                    initialState={navigationState}
                    onStateChange={setNavigationState}
                    pendingLink={pendingLink}
                    onLinkHandled={onLinkHandled}
                />
            )}
            <PrivacyCover />
        </>
    );
}
