import { useSelector } from 'react-redux';

import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';
import { selectDraftAttachments } from '~/store/reducers/transfers';

export const listFileIds = items => items.map(item => item.local.fileId);

/** The composer reviews a recorded `voiceItem`; every other attachment is in `items` and goes through the preview. */
export function useDraftAttachments(conversationId) {
    const { attachments } = useMessenger();
    const { items, errors } = useSelector(state =>
        selectDraftAttachments(state, selectConversation(state, conversationId)),
    );

    return {
        items: items.filter(item => item.content.kind !== 'voice'),
        voiceItem: items.find(item => item.content.kind === 'voice') ?? null,
        errors,
        remove: fileIds => attachments.removeFromDraft(conversationId, fileIds).catch(showErrorToast),
    };
}
