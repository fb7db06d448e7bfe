import { useEffect, useState } from 'react';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { hideToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';

import conversationScreens from './conversation/screens';
import homeScreens from './home/screens';
import mediaScreens from './media/screens';
import notificationScreens from './notifications/screens';
import { useNotificationRouting } from './notifications/useNotificationRouting';
import roomScreens from './room/screens';
import settingsScreens from './settings/screens';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator();

/** Matches a damaged invite too, so that Profile explains it. Other URLs that launch the app open no screen. */
const INVITE_LINK_PATTERN = /^tacet:\/\/(user|room)\b/i;

const SCREENS = [
    ...homeScreens,
    ...roomScreens,
    ...conversationScreens,
    ...mediaScreens,
    ...settingsScreens,
    ...notificationScreens,
];

/**
 * The navigator of the unlocked app. `getInitialState` restores the screens that were open before a lock.
 * `pendingLink` is the URL that opened the app; `onLinkHandled` is called after it has been opened.
 */
export default function MainNavigator({ getInitialState, onStateChange, pendingLink, onLinkHandled }) {
    const theme = useAppTheme();
    const stackOptions = useStackOptions();
    const navigationRef = useNavigationContainerRef();
    const [initialState] = useState(getInitialState);
    const [isReady, setIsReady] = useState(false);
    useNotificationRouting(navigationRef, isReady);

    useEffect(() => {
        if (isReady && pendingLink) {
            if (INVITE_LINK_PATTERN.test(pendingLink)) {
                navigationRef.navigate('Profile', { code: pendingLink });
            }
            onLinkHandled();
        }
    }, [isReady, pendingLink, navigationRef, onLinkHandled]);

    // A toast can hold message text, which must not stay visible over Lock.
    useEffect(() => hideToast, []);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme.navigation}
            initialState={initialState}
            onStateChange={onStateChange}
            onReady={() => setIsReady(true)}
            documentTitle={{ enabled: false }}
        >
            <Stack.Navigator initialRouteName="Chats" screenOptions={stackOptions}>
                {SCREENS.map(screen => (
                    <Stack.Screen
                        key={screen.name}
                        name={screen.name}
                        component={screen.component}
                        options={screen.options}
                    />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
