import { useEffect } from 'react';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '~/store/hooks';

import CoverScreen from './CoverScreen';
import FailureScreen from './FailureScreen';

/** Starts the services, which ends the loading phase. */
export default function StartupScreen() {
    const services = useServices();
    const { mutate: startServices, isError } = useMutation({ mutationFn: () => services.start() });

    useEffect(() => startServices(), [startServices]);

    if (!isError) {
        return <CoverScreen />;
    }
    return (
        <FailureScreen
            title="Tacet couldn’t start"
            description="It couldn’t read this device’s storage. Nothing was deleted."
            onRetry={() => startServices()}
        />
    );
}
