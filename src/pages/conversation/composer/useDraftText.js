import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { showErrorToast } from '~/components/toast';
import { useAdapters, useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

export const DRAFT_SAVE_INTERVAL_MS = 500;

/**
 * The composer's text as `[text, setText]`. It starts as the stored draft, and is saved at intervals while the
 * user types, when the app leaves the foreground, and when the composer unmounts.
 */
export function useDraftText(conversationId) {
    const store = useStore();
    const { appState, clock } = useAdapters();
    const { conversations } = useMessenger();
    const [text, setText] = useState(() => selectConversation(store.getState(), conversationId)?.draft?.text ?? '');
    const pendingSaveRef = useRef(null);

    const saveDraft = useCallback(() => {
        const pendingSave = pendingSaveRef.current;
        if (pendingSave) {
            pendingSaveRef.current = null;
            clock.clearTimeout(pendingSave.timer);
            const draftText = pendingSave.text.trim() === '' ? '' : pendingSave.text;
            conversations.updateDraft(conversationId, { text: draftText }).catch(showErrorToast);
        }
    }, [clock, conversations, conversationId]);

    useEffect(() => {
        const unsubscribe = appState.subscribe(saveDraft);
        return () => {
            unsubscribe();
            saveDraft();
        };
    }, [appState, saveDraft]);

    function changeText(newText) {
        setText(newText);
        const timer = pendingSaveRef.current?.timer ?? clock.setTimeout(saveDraft, DRAFT_SAVE_INTERVAL_MS);
        pendingSaveRef.current = { text: newText, timer };
    }

    return [text, changeText];
}
