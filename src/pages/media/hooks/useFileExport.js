import { useState } from 'react';

import { showErrorToast, showToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

/** Returns `{share, save, isExporting}`. Both functions decrypt a stored attachment and open a system dialog. */
export function useFileExport() {
    const { attachments } = useMessenger();
    const [isExporting, setIsExporting] = useState(false);

    async function runExport(exportFile) {
        setIsExporting(true);
        try {
            await exportFile();
        } catch (error) {
            showErrorToast(error);
        } finally {
            setIsExporting(false);
        }
    }

    return {
        isExporting,
        share: message => runExport(() => attachments.share(message)),
        save: message => runExport(async () => (await attachments.save(message)) && showToast('Saved')),
    };
}
