import AuthStack, { Stack } from './AuthStack';
import LockScreen from './LockScreen';
import SignInScreen from './SignInScreen';

export default function LockNavigator() {
    return (
        <AuthStack>
            <Stack.Screen name="Lock" component={LockScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
        </AuthStack>
    );
}
