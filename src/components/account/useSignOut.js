import { useMutation } from '@tanstack/react-query';

import { useServices } from '~/store/hooks';

import { showErrorToast, showToast } from '../toast';

/** Returns a mutation of `{shouldErase}`. Its outcome is a toast, because the calling screen is gone by then. */
export function useSignOut() {
    const { account } = useServices();

    return useMutation({
        mutationFn: options => account.signOut(options),
        onSuccess({ isServerNotified }, { shouldErase }) {
            if (shouldErase && !isServerNotified) {
                showToast('Erased. The server still lists this device: remove it when you next sign in.');
            }
        },
        onError: showErrorToast,
    });
}
