import { showToast } from '~/components/toast';
import { useAsyncAction } from '~/components/useAsyncAction';
import { useMessenger } from '~/store/hooks';

/** Returns `{share, save, isExporting}`. Both functions decrypt a stored attachment and open a system dialog. */
export function useFileExport() {
    const { attachments } = useMessenger();
    const [runExport, isExporting] = useAsyncAction(exportFile => exportFile());

    return {
        isExporting,
        share: message => runExport(() => attachments.share(message)),
        save: message => runExport(async () => (await attachments.save(message)) && showToast('Saved')),
    };
}
