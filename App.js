import { useEffect, useState } from 'react';

import AppProviders from '~/pages/root/AppProviders';
import ErrorBoundary from '~/pages/root/ErrorBoundary';
import RootScreen from '~/pages/root/RootScreen';
import { createServices } from '~/services/createServices';
import { connectStore } from '~/store/connectStore';
import { createQueryClient } from '~/store/createQueryClient';
import { createStore } from '~/store/store';

function createRuntime(adapters) {
    const services = createServices(adapters);
    return { services, store: createStore({ services }), queryClient: createQueryClient() };
}

/** @param {{adapters: object}} props Every device capability that the app uses. */
export default function App({ adapters }) {
    const [runtime] = useState(() => createRuntime(adapters));

    useEffect(() => {
        const disconnectStore = connectStore(runtime);
        return () => {
            runtime.services.stop();
            disconnectStore();
        };
    }, [runtime]);

    return (
        <AppProviders {...runtime}>
            <ErrorBoundary>
                <RootScreen />
            </ErrorBoundary>
        </AppProviders>
    );
}
