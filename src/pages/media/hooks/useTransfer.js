import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { showErrorToast, showToast } from '~/components/toast';
import { isAutomaticDownload } from '~/services/attachments/downloads';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';
import { selectImportProgress, selectTransferProgress } from '~/store/reducers/transfers';

function getPhase({ content, local }, { isImporting, isTransferring, isRequest }) {
    if (local.isStored) {
        return isTransferring ? 'uploading' : 'stored';
    }
    if (!content.attachment_id) {
        return isImporting || isTransferring ? 'encrypting' : 'unavailable';
    }
    if (isTransferring) {
        return 'downloading';
    }
    if (isRequest) {
        return 'blocked';
    }
    if (local.downloadErrorCode) {
        return local.downloadErrorCode === 'attachment_expired' ? 'expired' : 'failed';
    }
    return 'remote';
}

/**
 * Returns `{phase, progress, isRunning, isDownloadable, download, cancel}` for an attachment message. `phase` is one of encrypting,
 * uploading, stored, unavailable (its import failed), remote, blocked (by a message request), downloading, failed and
 * expired.
 */
export function useTransfer(message) {
    const { attachments } = useMessenger();
    const importProgress = useSelector(state => selectImportProgress(state, message.local.fileId));
    const transferProgress = useSelector(state => selectTransferProgress(state, message.key));
    const isRequest = useSelector(state => Boolean(selectConversation(state, message.conversationId)?.isRequest));
    const phase = getPhase(message, {
        isImporting: importProgress !== null,
        isTransferring: transferProgress !== null,
        isRequest,
    });
    const isDownloadDue = phase === 'remote' && isAutomaticDownload(message);

    // Covers a message that was stored just before a lock, too late for its download to be queued.
    useEffect(() => {
        if (isDownloadDue) {
            attachments.downloadAutomatically(message.key).catch(showErrorToast);
        }
    }, [attachments, isDownloadDue, message.key]);

    function download() {
        if (phase === 'blocked') {
            showToast('Accept this chat to download its files');
        } else {
            attachments.download(message.key).catch(showErrorToast);
        }
    }

    return {
        phase,
        progress: importProgress ?? transferProgress ?? 0,
        isRunning: ['encrypting', 'uploading', 'downloading'].includes(phase),
        isDownloadable: ['remote', 'blocked', 'failed'].includes(phase),
        download,
        cancel: () => attachments.cancelTransfer(message.key).catch(showErrorToast),
    };
}
