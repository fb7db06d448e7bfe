import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { SPACING } from '~/global/theme';
import { loadLatestMessages, loadNewerMessages, loadOlderMessages } from '~/store/actions/timeline';
import { useMessengerEvent } from '~/store/hooks';
import { scrollPositionChanged, selectTimeline } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';
import DateSeparator from './DateSeparator';
import MessageRow from './MessageRow';
import NoticeRow from './NoticeRow';
import ScrollToLatestButton from './ScrollToLatestButton';
import { buildTimelineItems } from './timelineItems';
import TimelineStart from './TimelineStart';
import UnreadDivider from './UnreadDivider';
import { useScrollToHighlight } from './useScrollToHighlight';

// Within this fraction of the list's height from the end, the list follows new messages. Further up it stays put.
const FOLLOW_THRESHOLD = 0.12;
const PAGE_THRESHOLD = 1.5;
const ANCHOR_PARAMS = { viewOffset: -72 };
const NO_ENTRIES = [];

function renderItem({ item }) {
    switch (item.type) {
        case 'start':
            return <TimelineStart />;
        case 'date':
            return <DateSeparator time={item.time} />;
        case 'unread':
            return <UnreadDivider />;
        case 'notice':
            return <NoticeRow messageKey={item.key} />;
        default:
            return (
                <MessageRow
                    messageKey={item.key}
                    isFirstInGroup={item.isFirstInGroup}
                    isLastInGroup={item.isLastInGroup}
                />
            );
    }
}

const getItemKey = item => item.key;
const getItemType = item => item.type;

function selectWindow(state, timelineId) {
    const {
        entries = NO_ENTRIES,
        hasOlder,
        hasNewer,
        firstUnreadKey,
        anchorKey,
    } = selectTimeline(state, timelineId) ?? {};
    return { entries, hasOlder, hasNewer, firstUnreadKey, anchorKey };
}

export default function MessageList() {
    const dispatch = useDispatch();
    const { conversationId, timelineId } = useConversationContext();
    const listRef = useRef(null);
    const isAnimated = !useReducedMotion();
    const messageWindow = useSelector(state => selectWindow(state, timelineId), shallowEqual);
    const { hasNewer, anchorKey } = messageWindow;
    const items = useMemo(() => buildTimelineItems(messageWindow), [messageWindow]);
    const [anchorIndex] = useState(() => items.findIndex(item => item.key === anchorKey));
    const isAtLatestRef = useRef(null);

    useScrollToHighlight({ listRef, items, isAnimated });

    function reportDistanceFromEnd(distance, visibleHeight) {
        const isAtLatest = !hasNewer && distance <= visibleHeight * FOLLOW_THRESHOLD;
        if (isAtLatest !== isAtLatestRef.current) {
            isAtLatestRef.current = isAtLatest;
            dispatch(scrollPositionChanged({ timelineId, isAtLatest }));
        }
    }

    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        reportDistanceFromEnd(
            contentSize.height - contentOffset.y - layoutMeasurement.height,
            layoutMeasurement.height,
        );
    }

    // A list that fits on screen never scrolls, so no scroll event would report its position.
    function handleLoad() {
        const visibleHeight = listRef.current.getWindowSize().height;
        if (listRef.current.getChildContainerDimensions().height <= visibleHeight) {
            reportDistanceFromEnd(0, visibleHeight);
        }
    }

    function scrollToLatest() {
        if (hasNewer) {
            dispatch(loadLatestMessages(timelineId));
        } else {
            listRef.current?.scrollToEnd({ animated: isAnimated });
        }
    }

    useMessengerEvent('messageAdded', message => {
        if (message.conversationId === conversationId && message.status === 'sending') {
            scrollToLatest();
        }
    });

    return (
        <>
            <FlashList
                ref={listRef}
                testID="timeline"
                data={items}
                renderItem={renderItem}
                keyExtractor={getItemKey}
                getItemType={getItemType}
                initialScrollIndex={anchorIndex >= 0 ? anchorIndex : undefined}
                initialScrollIndexParams={anchorIndex >= 0 ? ANCHOR_PARAMS : undefined}
                maintainVisibleContentPosition={{
                    startRenderingFromBottom: true,
                    autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
                    animateAutoScrollToBottom: isAnimated,
                }}
                onStartReached={() => dispatch(loadOlderMessages(timelineId))}
                onStartReachedThreshold={PAGE_THRESHOLD}
                onEndReached={() => dispatch(loadNewerMessages(timelineId))}
                onEndReachedThreshold={PAGE_THRESHOLD}
                onScroll={handleScroll}
                onLoad={handleLoad}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
            <ScrollToLatestButton onPress={scrollToLatest} />
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.sm },
});
