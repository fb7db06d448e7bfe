import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import ConversationAvatar from '~/components/ConversationAvatar';
import CountBadge from '~/components/CountBadge';
import Tag from '~/components/Tag';
import Touchable from '~/components/Touchable';
import { formatCount, formatListTime, getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { useStoredContact } from '~/pages/conversation/hooks/useStoredContact';
import { selectConversation } from '~/store/reducers/conversations';

import { getConversationPreview } from './conversationPreview';
import MessageRequestActions from './MessageRequestActions';

const AVATAR_SIZE = 52;

export const ROW_TEXT_INSET = SPACING.lg + AVATAR_SIZE + SPACING.md;

const STATUS_ICONS = {
    sending: { name: 'clock-outline', color: 'textSecondary' },
    sent: { name: 'check', color: 'textSecondary' },
    delivered: { name: 'check-all', color: 'accent' },
    failed: { name: 'alert-circle', color: 'error' },
};

function getJoinRequestCount({ room, closedReason }) {
    return closedReason ? 0 : (room?.pendingRequestCount ?? 0);
}

function getAccessibleName({ conversation, preview, time, isBlocked }) {
    const joinRequestCount = getJoinRequestCount(conversation);
    return [
        getConversationName(conversation),
        conversation.isRequest && (isBlocked ? 'blocked' : 'message request'),
        conversation.unreadCount > 0 && `${conversation.unreadCount} unread`,
        joinRequestCount > 0 && formatCount(joinRequestCount, 'join request'),
        [preview.prefix, preview.text].filter(Boolean).join(' '),
        preview.status,
        time,
        conversation.isPinned && 'pinned',
        conversation.isMuted && 'muted',
    ]
        .filter(Boolean)
        .join(', ');
}

/** `onPress` and `onLongPress` receive the conversation ID, so that a list can pass the same functions to every row. */
function ConversationRow({ conversationId, now, onPress, onLongPress, onOpenMenu }) {
    const conversation = useSelector(state => selectConversation(state, conversationId));
    const requester = useStoredContact(conversation?.isRequest ? conversation.peerAccountId : null);
    // FlashList can render a row once more after its conversation has been removed.
    if (!conversation) {
        return null;
    }
    const { id, unreadCount, isMuted, isPinned, isRequest } = conversation;
    const preview = getConversationPreview(conversation);
    const time = formatListTime(conversation.lastMessageAt, now);
    const joinRequestCount = getJoinRequestCount(conversation);
    const isUnread = unreadCount > 0;
    const isBlocked = Boolean(requester?.isBlocked);

    return (
        <View>
            <Touchable
                aria-label={getAccessibleName({ conversation, preview, time, isBlocked })}
                onPress={() => onPress(id)}
                onLongPress={() => onLongPress(id)}
                style={styles.row}
            >
                <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
                <View style={styles.content}>
                    <View style={styles.line}>
                        <View style={styles.lineStart}>
                            <AppText
                                variant={isUnread ? 'headline' : 'bodyMedium'}
                                numberOfLines={1}
                                style={styles.shrinking}
                            >
                                {getConversationName(conversation)}
                            </AppText>
                            {isMuted && <AppIcon name="bell-off-outline" size={14} color="textSecondary" />}
                        </View>
                        <View style={styles.time}>
                            {preview.status && <AppIcon size={16} {...STATUS_ICONS[preview.status]} />}
                            <AppText
                                variant={isUnread ? 'captionMedium' : 'caption'}
                                color={isUnread && !isMuted ? 'accent' : 'textSecondary'}
                                maxFontSizeMultiplier={1.4}
                            >
                                {time}
                            </AppText>
                        </View>
                    </View>
                    <View style={styles.line}>
                        <View style={styles.lineStart}>
                            {preview.prefix && (
                                <AppText
                                    variant="subhead"
                                    color={preview.prefixColor}
                                    numberOfLines={1}
                                    style={styles.prefix}
                                >
                                    {preview.prefix}
                                </AppText>
                            )}
                            {preview.icon && <AppIcon name={preview.icon} size={16} color="textSecondary" />}
                            <AppText variant="subhead" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
                                {preview.text}
                            </AppText>
                        </View>
                        {isRequest && (isBlocked ? <Tag label="Blocked" tone="neutral" /> : <Tag label="Request" />)}
                        {joinRequestCount > 0 && <Tag icon="account-plus-outline" label={joinRequestCount} />}
                        {isPinned && <AppIcon name="pin" size={16} color="textSecondary" style={styles.pin} />}
                        {isUnread && <CountBadge count={unreadCount} isMuted={isMuted} />}
                    </View>
                </View>
            </Touchable>
            {isRequest && !isBlocked && (
                <MessageRequestActions conversationId={id} onOpenMenu={onOpenMenu} style={styles.requestActions} />
            )}
        </View>
    );
}

export default memo(ConversationRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    content: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    lineStart: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    shrinking: { flexShrink: 1 },
    prefix: { flexShrink: 0, maxWidth: '55%' },
    pin: { transform: [{ rotate: '40deg' }] },
    requestActions: { marginLeft: ROW_TEXT_INSET, marginBottom: SPACING.md },
});
