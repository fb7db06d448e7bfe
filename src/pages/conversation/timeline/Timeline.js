import { memo, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ErrorState from '~/components/ErrorState';
import LoadingState from '~/components/LoadingState';
import { openTimeline } from '~/store/actions/timeline';
import { selectTimeline, timelineClosed } from '~/store/reducers/timeline';

import { useConversationContext } from '../ConversationContext';
import MessageList from './MessageList';

function Timeline({ initialMessageKey }) {
    const dispatch = useDispatch();
    const { conversationId, timelineId } = useConversationContext();
    const status = useSelector(state => selectTimeline(state, timelineId)?.status ?? 'loading');
    const generation = useSelector(state => selectTimeline(state, timelineId)?.generation);

    const loadTimeline = useCallback(() => {
        dispatch(openTimeline({ timelineId, conversationId, messageKey: initialMessageKey }));
    }, [dispatch, timelineId, conversationId, initialMessageKey]);

    useEffect(() => {
        loadTimeline();
        return () => dispatch(timelineClosed({ timelineId }));
    }, [dispatch, loadTimeline, timelineId]);

    return (
        <View style={styles.container}>
            {status === 'loading' && <LoadingState label="Loading messages" />}
            {status === 'failed' && (
                <ErrorState
                    title="Couldn’t load messages"
                    description="Tacet could not read this chat from your device. Nothing was deleted."
                    onRetry={loadTimeline}
                />
            )}
            {status === 'ready' && <MessageList key={generation} />}
        </View>
    );
}

export default memo(Timeline);

const styles = StyleSheet.create({
    container: { flex: 1 },
});
