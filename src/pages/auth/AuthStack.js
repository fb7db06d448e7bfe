import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { useAppTheme } from '~/components/useAppTheme';

import { useStackOptions } from '../stackOptions';

export const Stack = createStackNavigator();

/** A navigator of its own, so that no screen of the unlocked app is reachable from it. */
export default function AuthStack({ initialState, children }) {
    const theme = useAppTheme();
    const screenOptions = useStackOptions();

    return (
        <NavigationContainer theme={theme.navigation} initialState={initialState} documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={screenOptions}>{children}</Stack.Navigator>
        </NavigationContainer>
    );
}
