import { StyleSheet } from 'react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';

import ThemeProvider from '~/components/ThemeProvider';
import { MessengerContext, ServicesContext, useServices } from '~/store/hooks';
import { selectPhase } from '~/store/reducers/session';
import { selectSettings } from '~/store/reducers/settings';

/** The providers whose values come from the store. */
function SessionProviders({ children }) {
    const services = useServices();
    const { themeMode, accent } = useSelector(selectSettings);
    const isUnlocked = useSelector(selectPhase) === 'unlocked';

    return (
        <MessengerContext value={isUnlocked ? services.getMessenger() : null}>
            <ThemeProvider themeMode={themeMode} accent={accent}>
                {children}
            </ThemeProvider>
        </MessengerContext>
    );
}

export default function AppProviders({ services, store, queryClient, children }) {
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ServicesContext value={services}>
                        <StoreProvider store={store}>
                            <QueryClientProvider client={queryClient}>
                                <SessionProviders>{children}</SessionProviders>
                            </QueryClientProvider>
                        </StoreProvider>
                    </ServicesContext>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
