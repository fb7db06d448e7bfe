import { useSelector } from 'react-redux';

import { selectSession } from '~/store/reducers/session';

import WelcomeNavigator from '../auth/WelcomeNavigator';
import SignedInScreen from './SignedInScreen';
import StartupScreen from './StartupScreen';
import { usePendingLink } from './usePendingLink';

export default function RootScreen() {
    const { phase, accountId } = useSelector(selectSession);
    const { pendingLink, clearPendingLink } = usePendingLink();

    if (phase === 'loading') {
        return <StartupScreen />;
    }
    if (phase === 'signedOut') {
        return <WelcomeNavigator pendingLink={pendingLink} />;
    }
    return <SignedInScreen key={accountId} pendingLink={pendingLink} onLinkHandled={clearPendingLink} />;
}
