import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

/** Returns `{share, save, isExporting}`. Both functions decrypt a stored attachment and open a system dialog. */
export function useFileExport() {
    const { attachments } = useMessenger();
    const sharing = useMutation({ mutationFn: message => attachments.share(message), onError: showErrorToast });
    const saving = useMutation({
        mutationFn: message => attachments.save(message),
        onSuccess: isSaved => isSaved && showToast('Saved'),
        onError: showErrorToast,
    });

    return { isExporting: sharing.isPending || saving.isPending, share: sharing.mutate, save: saving.mutate };
}
