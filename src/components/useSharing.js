import { useServices } from '~/store/hooks';

import { showErrorToast, showToast } from './toast';

/** Returns `copyText(text, confirmation)` and `shareText(text)`, which report their outcome in a toast. */
export function useSharing() {
    const { adapters, lock } = useServices();
    return {
        copyText: (text, confirmation) =>
            adapters.clipboard.setText(text).then(() => showToast(confirmation), showErrorToast),
        shareText: text => lock.runSystemDialog(() => adapters.linking.shareText(text)).catch(showErrorToast),
    };
}
