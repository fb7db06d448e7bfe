import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { showErrorToast } from '~/components/toast';
import { useAdapters, useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

export const DRAFT_SAVE_INTERVAL_MS = 500;

/**
 * Returns `[text, setText]`. The text starts as `getStoredText(conversation)`. `saveText`, which must be memoized,
 * runs at intervals while the user types, when the app leaves the foreground, and at unmount.
 */
function useAutosavedText({ conversationId, getStoredText, saveText }) {
    const store = useStore();
    const { appState, clock } = useAdapters();
    const [text, setText] = useState(() => getStoredText(selectConversation(store.getState(), conversationId)) ?? '');
    const pendingSaveRef = useRef(null);

    const flushSave = useCallback(() => {
        const pendingSave = pendingSaveRef.current;
        if (pendingSave) {
            pendingSaveRef.current = null;
            clock.clearTimeout(pendingSave.timer);
            saveText(pendingSave.text.trim() === '' ? '' : pendingSave.text).catch(showErrorToast);
        }
    }, [clock, saveText]);

    useEffect(() => {
        const unsubscribe = appState.subscribe(flushSave);
        return () => {
            unsubscribe();
            flushSave();
        };
    }, [appState, flushSave]);

    function changeText(newText) {
        setText(newText);
        const timer = pendingSaveRef.current?.timer ?? clock.setTimeout(flushSave, DRAFT_SAVE_INTERVAL_MS);
        pendingSaveRef.current = { text: newText, timer };
    }

    return [text, changeText];
}

/** The text of the next message, as `[text, setText]`. */
export function useDraftText(conversationId) {
    const { conversations } = useMessenger();
    return useAutosavedText({
        conversationId,
        getStoredText: conversation => conversation?.draft?.text,
        saveText: useCallback(
            text => conversations.updateDraft(conversationId, { text }),
            [conversations, conversationId],
        ),
    });
}

/** The unsaved new text of `message`, as `[text, setText]`. */
export function useEditDraftText(message) {
    const { composer } = useMessenger();
    return useAutosavedText({
        conversationId: message.conversationId,
        getStoredText: conversation => conversation?.editDraft?.text,
        saveText: useCallback(text => composer.editDrafts.saveText(message, text), [composer, message]),
    });
}
