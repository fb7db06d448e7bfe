import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import AppIcon from '~/components/AppIcon';
import AppText from '~/components/AppText';
import ConversationAvatar from '~/components/ConversationAvatar';
import CountBadge from '~/components/CountBadge';
import Header from '~/components/Header';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { formatCount, formatTimer, getConversationName } from '~/global/formatting';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '~/global/theme';
import { selectConnectionState } from '~/store/reducers/session';

const CONNECTION_SUBTITLES = {
    connecting: { icon: 'sync', text: 'Connecting…' },
    offline: { icon: 'cloud-off-outline', text: 'Offline' },
};

function getSubtitle(conversation, contact) {
    const { kind, closedReason, memberCount, expiresInSeconds } = conversation;
    if (closedReason) {
        return { text: kind === 'room' ? 'No longer a member' : 'Account deleted' };
    }
    if (contact?.isBlocked) {
        return { icon: 'cancel', text: 'Blocked' };
    }
    const members = kind === 'room' && memberCount ? formatCount(memberCount, 'member') : null;
    if (expiresInSeconds) {
        return { icon: 'timer-outline', text: [formatTimer(expiresInSeconds), members].filter(Boolean).join(' · ') };
    }
    return members ? { text: members } : { icon: 'lock-outline', text: 'End-to-end encrypted' };
}

export default function ConversationHeader({ conversation, contact }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const connectionState = useSelector(selectConnectionState);
    const isRoom = conversation.kind === 'room';
    const name = getConversationName(conversation);
    const subtitle = CONNECTION_SUBTITLES[connectionState] ?? getSubtitle(conversation, contact);

    return (
        <View style={[styles.container, { borderBottomColor: colors.divider }]}>
            <Header>
                <Touchable
                    aria-label={`${name}, ${subtitle.text}, ${isRoom ? 'Room settings' : 'Contact info'}`}
                    style={styles.button}
                    onPress={() =>
                        navigation.navigate(isRoom ? 'RoomSettings' : 'ContactInfo', {
                            conversationId: conversation.id,
                        })
                    }
                >
                    <ConversationAvatar conversation={conversation} size={38} />
                    <View style={styles.titles}>
                        <View style={styles.line}>
                            <AppText variant="headline" numberOfLines={1} style={styles.text}>
                                {name}
                            </AppText>
                            {contact?.isVerified && <AppIcon name="shield-check" size={16} color="accent" />}
                            {conversation.isMuted && <AppIcon name="bell-off" size={14} color="textSecondary" />}
                        </View>
                        <View style={styles.line}>
                            {subtitle.icon && <AppIcon name={subtitle.icon} size={12} color="textSecondary" />}
                            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
                                {subtitle.text}
                            </AppText>
                        </View>
                    </View>
                    {conversation.pendingRequestCount > 0 && <CountBadge count={conversation.pendingRequestCount} />}
                    <AppIcon name="information-outline" size={24} color="textSecondary" />
                </Touchable>
            </Header>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { borderBottomWidth: StyleSheet.hairlineWidth },
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        minHeight: MIN_TOUCH_SIZE,
        paddingRight: SPACING.sm,
        borderRadius: RADIUS.md,
    },
    titles: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    text: { flexShrink: 1 },
});
