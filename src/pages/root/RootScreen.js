import { useSelector } from 'react-redux';

import { selectPhase, selectSession } from '~/store/reducers/session';

import WelcomeNavigator from '../auth/WelcomeNavigator';
import SignedInScreen from './SignedInScreen';
import StartupScreen from './StartupScreen';
import { usePendingLink } from './usePendingLink';

export default function RootScreen() {
    const phase = useSelector(selectPhase);
    const accountId = useSelector(state => selectSession(state).accountId);
    const { pendingLink, clearPendingLink } = usePendingLink();

    if (phase === 'loading') {
        return <StartupScreen />;
    }
    if (phase === 'signedOut') {
        return <WelcomeNavigator pendingLink={pendingLink} />;
    }
    return <SignedInScreen key={accountId} pendingLink={pendingLink} onLinkHandled={clearPendingLink} />;
}
