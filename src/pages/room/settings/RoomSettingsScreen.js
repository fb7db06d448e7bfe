import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import ConfirmDialog from '~/components/ConfirmDialog';
import ConversationAvatar from '~/components/ConversationAvatar';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import LoadingState from '~/components/LoadingState';
import ProfileHeader from '~/components/ProfileHeader';
import Screen from '~/components/Screen';
import { showErrorToast } from '~/components/toast';
import { formatCount, getConversationName } from '~/global/formatting';
import { SPACING } from '~/global/theme';
import TimerRow from '~/pages/conversation/TimerRow';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

import RoomInvite from '../RoomInvite';
import { useRoom } from '../roomQueries';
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

/** Leave for a member; Delete for a former member. */
function ExitSection({ room, conversation, onDeleted }) {
    const { rooms, conversations } = useMessenger();
    const [isConfirming, setIsConfirming] = useState(false);
    const exit = conversation.closedReason
        ? {
              icon: 'trash-can-outline',
              label: 'Delete chat',
              title: 'Delete this chat?',
              message: 'Its messages and files are deleted from this device. This can’t be undone.',
              confirmLabel: 'Delete',
              run: () => conversations.remove(conversation.id).then(onDeleted),
          }
        : {
              icon: 'logout-variant',
              label: 'Leave room',
              title: 'Leave this room?',
              message: describeLeaving(room),
              confirmLabel: 'Leave',
              run: () => rooms.leave(conversation.id),
          };
    const mutation = useMutation({
        mutationFn: exit.run,
        onSuccess: () => setIsConfirming(false),
        onError: showErrorToast,
    });

    return (
        <>
            <ListSection>
                <ListRow icon={exit.icon} title={exit.label} isDestructive onPress={() => setIsConfirming(true)} />
            </ListSection>
            <ConfirmDialog
                isVisible={isConfirming}
                title={exit.title}
                message={exit.message}
                confirmLabel={exit.confirmLabel}
                isDestructive
                isLoading={mutation.isPending}
                onConfirm={() => mutation.mutate()}
                onDismiss={() => setIsConfirming(false)}
            />
        </>
    );
}

export default function RoomSettingsScreen({ navigation, route }) {
    const { conversationId } = route.params;
    const { conversations } = useMessenger();
    const conversation = useSelector(state => selectConversation(state, conversationId));
    const { data: room, error, refetch } = useRoom(conversationId);
    const header = <Header title="Room settings" />;

    if (!conversation || (!room && !conversation.closedReason)) {
        return (
            <Screen header={header}>
                {error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />}
            </Screen>
        );
    }
    const isMember = !conversation.closedReason;
    const isAdmin = isMember && room.role === 'admin';

    return (
        <Screen header={header} isScrollable style={styles.content}>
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
            <ListSection title="Chat">
                {isMember && <TimerRow conversationId={conversationId} />}
                {isMember && (
                    <ListRow
                        icon="bell-off-outline"
                        title="Mute"
                        description="No notifications from this room"
                        switchValue={conversation.isMuted}
                        onSwitchChange={isMuted =>
                            conversations.update(conversationId, { isMuted }).catch(showErrorToast)
                        }
                    />
                )}
            </ListSection>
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
            <ExitSection room={room} conversation={conversation} onDeleted={() => navigation.popToTop()} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: SPACING.sm },
    banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
    invite: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
});
