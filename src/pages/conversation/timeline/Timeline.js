import { memo, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import ErrorState from '~/components/ErrorState';
import LoadingState from '~/components/LoadingState';
import { SPACING } from '~/global/theme';
import { loadLatestMessages } from '~/store/actions/timeline';
import { selectTimeline } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';
import MessageList from './MessageList';
import TimelineStart from './TimelineStart';

function selectSummary(state, timelineId) {
    const { status = 'loading', generation, entries, hasOlder, hasNewer } = selectTimeline(state, timelineId) ?? {};
    return { status, generation, isEmpty: entries?.length === 0, hasMore: hasOlder || hasNewer };
}

function Timeline({ onRetry }) {
    const dispatch = useDispatch();
    const { timelineId } = useConversationContext();
    const { status, generation, isEmpty, hasMore } = useSelector(
        state => selectSummary(state, timelineId),
        shallowEqual,
    );

    // Expiry can remove every message of the window, which leaves no cursor to page from.
    useEffect(() => {
        if (isEmpty && hasMore) {
            dispatch(loadLatestMessages(timelineId));
        }
    }, [dispatch, timelineId, isEmpty, hasMore]);

    return (
        <View style={styles.container}>
            {status === 'loading' && <LoadingState />}
            {status === 'failed' && (
                <ErrorState
                    title="Your messages didn’t load"
                    description="Tacet couldn’t read them from this device. Nothing was deleted."
                    onRetry={onRetry}
                />
            )}
            {status === 'ready' && !isEmpty && <MessageList key={generation} />}
            {status === 'ready' && isEmpty && !hasMore && (
                <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
                    <TimelineStart />
                </ScrollView>
            )}
        </View>
    );
}

export default memo(Timeline);

const styles = StyleSheet.create({
    container: { flex: 1 },
    empty: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xxl },
});
