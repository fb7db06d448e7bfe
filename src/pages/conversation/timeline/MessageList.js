import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { useIncrementalMount } from '~/components/useIncrementalMount';
import { SPACING } from '~/global/theme';
import { loadNewerMessages, loadOlderMessages } from '~/store/actions/timeline';
import { selectTimeline } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';
import { useMarkViewedRead } from '../hooks/useMarkRead';
import DateSeparator from './DateSeparator';
import MessageRow from './MessageRow';
import NoticeRow from './NoticeRow';
import ScrollToLatestButton from './ScrollToLatestButton';
import { buildTimelineItems } from './timelineItems';
import TimelineStart from './TimelineStart';
import UnreadDivider from './UnreadDivider';
import { useFollowLatest } from './useFollowLatest';
import { useOwnMessageAdded } from './useOwnMessageAdded';
import { useScrollToHighlight } from './useScrollToHighlight';

const PAGE_THRESHOLD = 1.5;
const ANCHOR_PARAMS = { viewOffset: -72 };
const POSITION_OPTIONS = { startRenderingFromBottom: true };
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

const getItemType = item => item.type;

function selectWindow(state, timelineId) {
    const {
        entries = NO_ENTRIES,
        hasOlder,
        firstUnreadKey,
        anchorKey,
        burstCount,
    } = selectTimeline(state, timelineId) ?? {};
    return { entries, hasOlder, firstUnreadKey, anchorKey, burstCount };
}

export default function MessageList() {
    const dispatch = useDispatch();
    const { conversationId, timelineId } = useConversationContext();
    const listRef = useRef(null);
    const olderPageLoadRef = useRef(null);
    const isAnimated = !useReducedMotion();
    const messageWindow = useSelector(state => selectWindow(state, timelineId), shallowEqual);
    const items = useMemo(() => buildTimelineItems(messageWindow), [messageWindow]);
    const [anchorIndex] = useState(() => items.findIndex(item => item.key === messageWindow.anchorKey));
    const { listProps, scrollToLatest, scrollToIndex } = useFollowLatest({
        listRef,
        isAnimated,
        onScrollUp: loadOlderIfNearStart,
    });
    const { drawDistance, onLoad } = useIncrementalMount({ startsAtFullHeight: true });
    const markViewedRead = useMarkViewedRead(conversationId);

    useScrollToHighlight(messageKey => scrollToIndex(items.findIndex(item => item.key === messageKey)));

    useOwnMessageAdded(conversationId, scrollToLatest);

    // FlashList scrolls back to a row whose key outlasts a burst, and so renders every row twice.
    const getItemKey = item => `${messageWindow.burstCount}:${item.key}`;

    /** A burst can drop the oldest messages of a list that is near its start, and `onStartReached` does not repeat. */
    function loadOlderIfNearStart({ offset, visibleHeight }) {
        if (messageWindow.hasOlder && offset <= PAGE_THRESHOLD * visibleHeight) {
            loadOlderPage();
        }
    }

    function loadOlderPage() {
        olderPageLoadRef.current ??= dispatch(loadOlderMessages(timelineId)).finally(() => {
            olderPageLoadRef.current = null;
        });
    }

    function handleLoad() {
        listProps.onLoad();
        onLoad();
    }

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
                maintainVisibleContentPosition={POSITION_OPTIONS}
                onStartReached={() => dispatch(loadOlderMessages(timelineId))}
                onStartReachedThreshold={PAGE_THRESHOLD}
                onEndReached={() => dispatch(loadNewerMessages(timelineId))}
                onEndReachedThreshold={PAGE_THRESHOLD}
                onViewableItemsChanged={markViewedRead}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                drawDistance={drawDistance}
                {...listProps}
                onLoad={handleLoad}
            />
            <ScrollToLatestButton onPress={scrollToLatest} />
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: SPACING.sm },
});
