import { useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { loadLatestMessages } from '~/store/actions/timeline';
import { scrollPositionChanged, selectTimeline } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';

const END_TOLERANCE = 48;

/**
 * Keeps the list at its end until the user scrolls up, and maintains the timeline's `isAtLatest`.
 *
 * FlashList's `autoscrollToBottomThreshold` decides by distance alone, so it stops following when messages arrive
 * faster than it scrolls. Here only an upward scroll stops it. Each one calls `onScrollUp({offset, visibleHeight})`.
 */
export function useFollowLatest({ listRef, isAnimated, onScrollUp }) {
    const store = useStore();
    const dispatch = useDispatch();
    const { timelineId } = useConversationContext();
    const lastScrollRef = useRef(null);
    const isLoadedRef = useRef(false);

    const getTimeline = () => selectTimeline(store.getState(), timelineId) ?? {};

    function setIsAtLatest(isAtLatest) {
        if (isAtLatest !== getTimeline().isAtLatest) {
            dispatch(scrollPositionChanged({ timelineId, isAtLatest }));
        }
    }

    function isAtEnd({ offset, contentHeight, visibleHeight }) {
        return !getTimeline().hasNewer && contentHeight - offset - visibleHeight <= END_TOLERANCE;
    }

    /** For the cases that cause no scroll event: a list that fits on screen, or a target that is already in view. */
    function resumeIfAtEnd() {
        const list = listRef.current;
        const metrics = list && {
            offset: list.getAbsoluteLastScrollOffset(),
            contentHeight: list.getChildContainerDimensions().height,
            visibleHeight: list.getWindowSize().height,
        };
        if (metrics && isAtEnd(metrics)) {
            setIsAtLatest(true);
        }
    }

    function followEnd({ animated }) {
        if (isLoadedRef.current && getTimeline().isAtLatest) {
            listRef.current?.getNativeScrollRef().scrollToEnd({ animated });
        }
    }

    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const metrics = {
            offset: contentOffset.y,
            contentHeight: contentSize.height,
            visibleHeight: layoutMeasurement.height,
        };
        const previous = lastScrollRef.current;
        lastScrollRef.current = metrics;
        if (isAtEnd(metrics)) {
            setIsAtLatest(true);
        } else if (previous?.contentHeight === metrics.contentHeight && metrics.offset < previous.offset) {
            // With a changed content height, a smaller offset can be the list's own correction.
            setIsAtLatest(false);
            onScrollUp(metrics);
        }
    }

    function handleLoad() {
        isLoadedRef.current = true;
        followEnd({ animated: false });
        resumeIfAtEnd();
    }

    return {
        listProps: {
            onScroll: handleScroll,
            onLoad: handleLoad,
            onLayout: () => followEnd({ animated: false }),
            onContentSizeChange: () => followEnd({ animated: isAnimated }),
        },

        scrollToLatest() {
            if (getTimeline().hasNewer) {
                dispatch(loadLatestMessages(timelineId));
            } else {
                setIsAtLatest(true);
                listRef.current?.scrollToEnd({ animated: isAnimated });
            }
        },

        async scrollToIndex(index) {
            setIsAtLatest(false);
            await listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: isAnimated });
            resumeIfAtEnd();
        },
    };
}
