import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '~/components/Avatar';
import { useAppTheme } from '~/components/useAppTheme';
import { SPACING } from '~/global/theme';
import { useAdapters } from '~/store/hooks';
import { selectTimeline } from '~/store/reducers/timeline';

import Bubble from '../bubble/Bubble';
import FailureNote from '../bubble/FailureNote';
import ReactionPill from '../bubble/ReactionPill';
import { useConversationContext } from '../ConversationContext';
import { useTimelineMessage } from '../hooks/useTimelineMessage';
import { canRespondTo } from '../messageRules';
import SwipeToReply from './SwipeToReply';

const AVATAR_SIZE = 28;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + SPACING.sm;

function MessageRow({ messageKey, isFirstInGroup, isLastInGroup }) {
    const { colors } = useAppTheme();
    const { haptics } = useAdapters();
    const { timelineId, isRoom, canPost, isEditing, openOverlay, startReply } = useConversationContext();
    const message = useTimelineMessage(messageKey);
    const isHighlighted = useSelector(state => selectTimeline(state, timelineId)?.highlightedKey === messageKey);

    if (!message) {
        return null;
    }
    const hasAvatarColumn = isRoom && !message.isOutgoing;

    function openMenu() {
        haptics.play('longPress');
        openOverlay({ type: 'menu', messageKey });
    }

    return (
        <View
            testID="message"
            style={[
                styles.row,
                isFirstInGroup && styles.firstInGroup,
                isHighlighted && { backgroundColor: colors.accentContainer },
            ]}
        >
            <SwipeToReply
                isEnabled={canPost && !isEditing && canRespondTo(message)}
                style={[styles.content, message.isOutgoing && styles.outgoing]}
                onReply={() => startReply(message)}
            >
                {hasAvatarColumn && (
                    <View style={styles.avatarColumn}>
                        {isLastInGroup && (
                            <Avatar id={message.senderAccountId} name={message.senderUsername} size={AVATAR_SIZE} />
                        )}
                    </View>
                )}
                <Bubble
                    message={message}
                    hasSenderName={hasAvatarColumn && isFirstInGroup}
                    isFirstInGroup={isFirstInGroup}
                    isLastInGroup={isLastInGroup}
                    onOpenMenu={openMenu}
                />
                {message.reactions.length > 0 && (
                    <View style={[styles.reactionLine, message.isOutgoing && styles.outgoing]}>
                        {hasAvatarColumn && <View style={styles.avatarColumn} />}
                        <ReactionPill message={message} />
                    </View>
                )}
            </SwipeToReply>
            {message.status === 'failed' && <FailureNote message={message} />}
        </View>
    );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
    // With the rows' own padding: 2 between bubbles of a group, 12 between groups.
    firstInGroup: { marginTop: 10 },
    row: { paddingVertical: 1, overflow: 'hidden' },
    content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', paddingHorizontal: SPACING.md },
    // The full width wraps it to a line of its own.
    reactionLine: { flexDirection: 'row', width: '100%' },
    outgoing: { justifyContent: 'flex-end' },
    avatarColumn: { width: AVATAR_COLUMN_WIDTH },
});
