import { useState } from 'react';

import { showErrorToast } from './toast';

/** Returns `[runAction, isRunning]`. `runAction` never rejects: a failure of `action` is shown as a toast. */
export function useAsyncAction(action) {
    const [isRunning, setIsRunning] = useState(false);

    async function runAction(...args) {
        setIsRunning(true);
        try {
            await action(...args);
        } catch (error) {
            showErrorToast(error);
        } finally {
            setIsRunning(false);
        }
    }

    return [runAction, isRunning];
}
