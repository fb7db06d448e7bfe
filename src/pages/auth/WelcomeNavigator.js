import { useSelector } from 'react-redux';

import { selectSession } from '~/store/reducers/session';

import AuthStack, { Stack } from './AuthStack';
import ServerScreen from './ServerScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';
import WelcomeScreen from './WelcomeScreen';

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

/** Opens at Sign in when the server has ended the session. */
export default function WelcomeNavigator({ pendingLink }) {
    const { signOutReason } = useSelector(selectSession);

    return (
        <AuthStack initialState={signOutReason ? SIGN_IN_STATE : undefined}>
            <Stack.Screen name="Welcome">
                {props => <WelcomeScreen {...props} pendingLink={pendingLink} />}
            </Stack.Screen>
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Server" component={ServerScreen} />
        </AuthStack>
    );
}
