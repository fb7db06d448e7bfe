import { Animated } from 'react-native';
import {
    createNavigatorFactory,
    NavigationContainer,
    StackRouter,
    useNavigationBuilder,
} from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';

import AppProviders from '~/pages/root/AppProviders';
import { createQueryClient } from '~/store/createQueryClient';
import sessionSlice from '~/store/reducers/session';
import { createStore } from '~/store/store';

import { createNodeAdapters } from './nodeAdapters';

export const TEST_IDENTITY = {
    accountId: '11111111-1111-4111-8111-111111111111',
    username: 'river_owl',
    serverUrl: 'https://chat.example.org',
};

// The default, a zero timeout, would deliver results after the `act` that caused them.
notifyManager.setScheduler(callback => Promise.resolve().then(callback));

// A toast's spring would otherwise update state on timers, after the `act` that showed it.
Animated.spring = (value, { toValue }) => ({
    start(onEnd) {
        value.setValue(toValue);
        onEnd?.({ finished: true });
    },
    stop() {},
});

/** The stack's routing without its cards, whose opening transition updates state after a test's last `act`. */
function StaticStackNavigator(props) {
    const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
    return <NavigationContent>{descriptors[state.routes[state.index].key].render()}</NavigationContent>;
}

const Stack = createNavigatorFactory(StaticStackNavigator)();

/** A screen mounts in several tasks. As microtasks, they stay within the `act` or the wait that started them. */
function createScreenAdapters() {
    const adapters = createNodeAdapters();
    return { ...adapters, clock: { ...adapters.clock, yieldToEventLoop: async () => {} } };
}

function createTestServices(services, messenger) {
    const testMessenger = { events: new EventEmitter(), identity: TEST_IDENTITY, ...messenger };
    return {
        adapters: createScreenAdapters(),
        events: new EventEmitter(),
        getMessenger: () => testMessenger,
        ...services,
        lock: { runSystemDialog: openDialog => openDialog(), ...services?.lock },
    };
}

/**
 * Renders `element` under the app's providers, unlocked and online as `TEST_IDENTITY`.
 *
 * @param {object} [options]
 * @param {object} [options.services] Overrides; `adapters` defaults to the Node stand-ins.
 * @param {object} [options.messenger] The parts that the component uses; `events` and `identity` have defaults.
 * @param {object} [options.preloadedState] Whole slices, except `session`, which is merged into its default.
 */
export function renderWithProviders(element, { services, messenger, preloadedState } = {}) {
    const testServices = createTestServices(services, messenger);
    const session = {
        ...sessionSlice.getInitialState(),
        ...TEST_IDENTITY,
        phase: 'unlocked',
        connectionState: 'online',
        ...preloadedState?.session,
    };
    const store = createStore({ services: testServices, preloadedState: { ...preloadedState, session } });
    // A finite `gcTime` starts timers that outlive the test.
    const queryClient = createQueryClient({ gcTime: Infinity });
    const wrapper = ({ children }) => (
        <AppProviders services={testServices} store={store} queryClient={queryClient}>
            {children}
        </AppProviders>
    );
    return { ...render(element, { wrapper }), store, services: testServices, messenger: testServices.getMessenger() };
}

/**
 * Renders `Component` as the only screen of a stack, with the options of `renderWithProviders` and route `params`.
 * What it does to leave that screen is recorded in `navigationActions`, as `{type, name, params}`.
 */
export function renderScreen(Component, { params, ...options } = {}) {
    const navigationActions = [];
    const recordAction = ({ type, payload }) =>
        navigationActions.push({ type, name: payload?.name, params: payload?.params });
    const result = renderWithProviders(
        <NavigationContainer onUnhandledAction={recordAction}>
            <Stack.Navigator>
                <Stack.Screen name="ScreenUnderTest" component={Component} initialParams={params} />
            </Stack.Navigator>
        </NavigationContainer>,
        options,
    );
    return { ...result, navigationActions };
}
