import { useCallback, useEffect, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { showErrorToast } from '~/components/toast';
import { useServices } from '~/store/hooks';

const SECOND_MS = 1000;

/** The countdown of a lockout. It is read again on focus, since wrong passwords at Sign in count too. */
export function useLockout() {
    const { adapters, lock } = useServices();
    const [lockout, setLockout] = useState({ remainingMs: 0 });

    const refreshLockout = useCallback(async () => {
        const newLockout = await lock.refreshLockout();
        setLockout(newLockout);
        return newLockout;
    }, [lock]);

    useFocusEffect(
        useCallback(() => {
            refreshLockout().catch(showErrorToast);
        }, [refreshLockout]),
    );

    useEffect(() => {
        if (lockout.remainingMs === 0) {
            return undefined;
        }
        const delayMs = Math.ceil(lockout.remainingMs % SECOND_MS) || SECOND_MS;
        const timer = adapters.clock.setTimeout(() => refreshLockout().catch(showErrorToast), delayMs);
        return () => adapters.clock.clearTimeout(timer);
    }, [adapters, lockout, refreshLockout]);

    return { remainingSeconds: Math.ceil(lockout.remainingMs / SECOND_MS), refreshLockout };
}
