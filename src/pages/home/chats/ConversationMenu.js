import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { getConversationName } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

/** The confirmed actions by step. Each ends by deleting the conversation, after its optional `prepare`. */
const REMOVALS = {
    delete: {
        getTitle: () => 'Delete this chat?',
        message: 'Its messages and files are deleted from this device. This can’t be undone.',
        confirmLabel: 'Delete',
    },
    block: {
        getTitle: conversation => `Block ${getConversationName(conversation)}?`,
        message: 'They won’t be able to message you or find you, and this chat is deleted. They aren’t told.',
        confirmLabel: 'Block',
        prepare: ({ contacts }, conversation) => contacts.block(conversation.peerAccountId),
    },
    leave: {
        getTitle: () => 'Leave and delete this room?',
        message: 'You stop receiving its messages, and its history is deleted from this device.',
        confirmLabel: 'Leave and delete',
        prepare: ({ rooms }, conversation) => rooms.leave(conversation.id),
    },
};

/**
 * The long-press sheet of a conversation and its confirmations.
 *
 * @param {{menu: {conversationId: string, step: 'sheet' | 'delete' | 'block' | 'leave'} | null}} props
 */
export default function ConversationMenu({ menu, onChange }) {
    const messenger = useMessenger();
    const { conversations } = messenger;
    const conversation = useSelector(state => menu && selectConversation(state, menu.conversationId));
    const removal = conversation && REMOVALS[menu.step];
    const close = () => onChange(null);

    const removeMutation = useMutation({
        mutationFn: async () => {
            await removal.prepare?.(messenger, conversation);
            await conversations.remove(conversation.id);
        },
        onSuccess: close,
        onError: showErrorToast,
    });

    function getActions() {
        const { id, kind, isPinned, isMuted, unreadCount, closedReason } = conversation;
        const update = patch => conversations.update(id, patch).catch(showErrorToast);
        const isMember = kind === 'room' && !closedReason;
        return [
            {
                icon: isPinned ? 'pin-off-outline' : 'pin-outline',
                label: isPinned ? 'Unpin' : 'Pin',
                onPress: () => update({ isPinned: !isPinned }),
            },
            {
                icon: isMuted ? 'bell-outline' : 'bell-off-outline',
                label: isMuted ? 'Unmute' : 'Mute',
                onPress: () => update({ isMuted: !isMuted }),
            },
            unreadCount > 0 && {
                icon: 'message-check-outline',
                label: 'Mark as read',
                onPress: () => conversations.markRead(id).catch(showErrorToast),
            },
            {
                icon: 'trash-can-outline',
                label: isMember ? 'Leave and delete' : 'Delete chat',
                isDestructive: true,
                onPress: () => onChange({ conversationId: id, step: isMember ? 'leave' : 'delete' }),
            },
        ];
    }

    return (
        <>
            <ActionSheet
                isVisible={Boolean(conversation) && menu.step === 'sheet'}
                title={conversation && getConversationName(conversation)}
                actions={conversation ? getActions() : []}
                onDismiss={close}
            />
            <ConfirmDialog
                isVisible={Boolean(removal)}
                title={removal?.getTitle(conversation)}
                message={removal?.message}
                confirmLabel={removal?.confirmLabel}
                isDestructive
                isLoading={removeMutation.isPending}
                onConfirm={() => removeMutation.mutate()}
                onDismiss={close}
            />
        </>
    );
}
