import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '~/components/AppText';
import ConversationAvatar from '~/components/ConversationAvatar';
import Touchable from '~/components/Touchable';
import { describeMessage, formatCount, formatListTime, getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import { selectConversation } from '~/store/reducers/conversations';

import { createExcerpt } from './excerpt';

function describeConversation({ nickname, title, room, closedReason }) {
    if (room && !closedReason) {
        return formatCount(room.memberCount, 'member');
    }
    return nickname ? title : null;
}

function MessageExcerpt({ message, query, isInRoom }) {
    const senderName = message.isOutgoing ? 'You' : isInRoom && message.senderUsername;
    return (
        <AppText variant="subhead" color="textSecondary" numberOfLines={2}>
            {senderName ? `${senderName}: ` : ''}
            {createExcerpt(describeMessage(message), query).map(({ text, isMatch }, index) =>
                isMatch ? (
                    <AppText key={index} variant="label" color="accent">
                        {text}
                    </AppText>
                ) : (
                    text
                ),
            )}
        </AppText>
    );
}

/** A matching conversation, or with `message`, a matching message in it. */
function SearchResultRow({ conversationId, message, query, now, onPress }) {
    const conversation = useSelector(state => selectConversation(state, conversationId));
    if (!conversation) {
        return null;
    }
    const description = describeConversation(conversation);

    return (
        <Touchable onPress={() => onPress({ conversationId, messageKey: message?.key })} style={styles.row}>
            <ConversationAvatar conversation={conversation} size={44} />
            <View style={styles.content}>
                <View style={styles.titleLine}>
                    <AppText variant="bodyMedium" numberOfLines={1} style={styles.content}>
                        {getConversationName(conversation)}
                    </AppText>
                    {message && (
                        <AppText variant="caption" color="textSecondary">
                            {formatListTime(message.sentAt, now)}
                        </AppText>
                    )}
                </View>
                {message && <MessageExcerpt message={message} query={query} isInRoom={conversation.kind === 'room'} />}
                {!message && description && (
                    <AppText variant="subhead" color="textSecondary" numberOfLines={1}>
                        {description}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

export default memo(SearchResultRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    content: { flex: 1 },
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
