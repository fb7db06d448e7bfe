import { useEffect } from 'react';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '~/store/hooks';

const NAMES = {
    ios: { face: 'Face ID', fingerprint: 'Touch ID' },
    android: { face: 'face recognition', fingerprint: 'fingerprint' },
};

/**
 * `biometrics` is `{status, isEnabled, icon, name}`, or `undefined` until it has loaded. It reloads on each return to
 * the app, since the user may have enrolled in the meantime.
 */
export function useBiometrics() {
    const { adapters, lock } = useServices();
    const { data, isPending, refetch } = useQuery({ queryKey: ['biometrics'], queryFn: lock.getBiometrics, gcTime: 0 });

    useEffect(() => adapters.appState.subscribe(state => state === 'active' && refetch()), [adapters, refetch]);

    const biometrics = data && {
        ...data,
        icon: data.kind === 'face' ? 'face-recognition' : 'fingerprint',
        name: NAMES[adapters.config.platform][data.kind],
    };
    return { biometrics, isLoading: isPending, reload: refetch };
}
