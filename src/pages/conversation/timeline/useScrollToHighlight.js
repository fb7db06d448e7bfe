import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAdapters } from '~/store/hooks';
import { highlightChanged, selectTimeline } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';

const HIGHLIGHT_DURATION_MS = 1800;

/** Calls `onScrollToMessage(messageKey)` for a newly highlighted message, and ends the highlight after a moment. */
export function useScrollToHighlight(onScrollToMessage) {
    const dispatch = useDispatch();
    const { clock } = useAdapters();
    const { timelineId } = useConversationContext();
    const highlightedKey = useSelector(state => selectTimeline(state, timelineId)?.highlightedKey);
    // A list that mounts with a highlight already starts at that message.
    const previousKeyRef = useRef(highlightedKey);

    const scrollToMessage = useEffectEvent(onScrollToMessage);

    useEffect(() => {
        const hasChanged = highlightedKey !== previousKeyRef.current;
        previousKeyRef.current = highlightedKey;
        if (!highlightedKey) {
            return undefined;
        }
        if (hasChanged) {
            scrollToMessage(highlightedKey);
        }
        const timer = clock.setTimeout(
            () => dispatch(highlightChanged({ timelineId, messageKey: null })),
            HIGHLIGHT_DURATION_MS,
        );
        return () => clock.clearTimeout(timer);
    }, [clock, dispatch, timelineId, highlightedKey]);
}
