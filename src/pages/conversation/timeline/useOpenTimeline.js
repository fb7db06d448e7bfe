import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { openTimeline } from '~/store/actions/timeline';
import { timelineClosed } from '~/store/reducers/timeline';

/** Keeps a timeline open while the caller is mounted. Returns a function that reads its first window again. */
export function useOpenTimeline({ timelineId, conversationId, messageKey }) {
    const dispatch = useDispatch();

    const loadTimeline = useCallback(() => {
        dispatch(openTimeline({ timelineId, conversationId, messageKey }));
    }, [dispatch, timelineId, conversationId, messageKey]);

    useEffect(() => {
        loadTimeline();
        return () => dispatch(timelineClosed({ timelineId }));
    }, [dispatch, loadTimeline, timelineId]);

    return loadTimeline;
}
