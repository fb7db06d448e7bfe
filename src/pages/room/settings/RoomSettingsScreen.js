import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import ConversationAvatar from '~/components/ConversationAvatar';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import LoadingState from '~/components/LoadingState';
import ProfileHeader from '~/components/ProfileHeader';
import Screen from '~/components/Screen';
import { formatCount, getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import MissingConversation from '~/pages/conversation/MissingConversation';
import MuteRow from '~/pages/conversation/MuteRow';
import TimerRow from '~/pages/conversation/TimerRow';
import { DELETE_CHAT_DIALOG } from '~/pages/dialogTexts';
import SharedMediaRow from '~/pages/media/SharedMediaRow';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

import RoomInvite from '../RoomInvite';
import { useRoom } from '../roomQueries';
import DestructiveSection from './DestructiveSection';
import MembersSection from './MembersSection';
import RequestsSection from './RequestsSection';

const CLOSED_TEXTS = {
    left: 'You left this room. Its history stays on this device until you delete it.',
    removed: 'You were removed from this room. Its history stays on this device until you delete it.',
};

function describeLeaving({ role, members }) {
    if (members.length === 1) {
        return 'You’re the only member, so the room will be closed for good. You keep its history.';
    }
    const isLastAdmin = role === 'admin' && members.filter(member => member.role === 'admin').length === 1;
    const succession = isLastAdmin ? ' The longest-standing member becomes admin.' : '';
    return `You keep the history, but need an admin’s approval to come back.${succession}`;
}

export default function RoomSettingsScreen({ navigation, route }) {
    const { conversationId } = route.params;
    const { conversations, rooms } = useMessenger();
    const conversation = useSelector(state => selectConversation(state, conversationId));
    const { data: room, error, refetch } = useRoom(conversationId);
    const header = <Header title="Room settings" />;

    if (!conversation) {
        return <MissingConversation conversationId={conversationId} />;
    }
    if (!room && !conversation.closedReason) {
        return (
            <Screen header={header}>
                {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />}
            </Screen>
        );
    }
    const isMember = !conversation.closedReason;
    const isAdmin = isMember && room.role === 'admin';

    return (
        <Screen header={header} isScrollable>
            <ProfileHeader
                avatar={<ConversationAvatar conversation={conversation} size={88} />}
                title={getConversationName(conversation)}
                subtitle={isMember && formatCount(room.members.length, 'member')}
            />
            {!isMember && (
                <Banner tone="neutral" text={CLOSED_TEXTS[conversation.closedReason]} style={styles.banner} />
            )}
            {isAdmin && <RequestsSection roomId={conversationId} />}
            {isMember && <MembersSection room={room} />}
            {isAdmin && (
                <ListSection title="Invite people">
                    <RoomInvite roomId={conversationId} style={styles.invite} />
                    <ListRow
                        icon="key-outline"
                        title="Code phrase"
                        description="Needed before asking to join"
                        value={room.hasCodePhrase ? 'On' : 'Off'}
                        hasChevron
                        onPress={() => navigation.navigate('CodePhrase', { conversationId })}
                    />
                </ListSection>
            )}
            <ListSection title="Chat">
                <SharedMediaRow conversationId={conversationId} />
                {isMember && <TimerRow conversationId={conversationId} />}
                {isMember && <MuteRow conversation={conversation} />}
            </ListSection>
            {isMember ? (
                <DestructiveSection
                    icon="logout"
                    label="Leave room"
                    dialog={{ title: 'Leave this room?', message: describeLeaving(room), confirmLabel: 'Leave' }}
                    onConfirm={() => rooms.leave(conversationId)}
                />
            ) : (
                <DestructiveSection
                    icon="trash-can-outline"
                    label="Delete chat"
                    dialog={DELETE_CHAT_DIALOG}
                    onConfirm={() => conversations.remove(conversationId).then(() => navigation.popToTop())}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
    invite: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
});
