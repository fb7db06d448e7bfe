import { useMutation } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import ActionSheet from '~/components/ActionSheet';
import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { getConversationName } from '~/global/formatting';
import { DELETE_CHAT_DIALOG, describeBlocking } from '~/pages/dialogTexts';
import { useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

/** Returns the dialog texts of a confirmed step, and the `prepare` call that precedes deleting the conversation. */
function getRemoval(step, conversation, { contacts, rooms }) {
    switch (step) {
        case 'delete':
            return { dialog: DELETE_CHAT_DIALOG };
        case 'block':
            return {
                dialog: {
                    title: 'Block this person?',
                    message: `${describeBlocking(conversation)} This chat is deleted.`,
                    confirmLabel: 'Block',
                },
                prepare: () => contacts.block(conversation.peerAccountId),
            };
        case 'leave':
            return {
                dialog: {
                    title: 'Leave this room?',
                    message: 'You stop receiving its messages, and its history is deleted from this device.',
                    confirmLabel: 'Leave',
                },
                prepare: () => rooms.leave(conversation.id),
            };
        default:
            return null;
    }
}

/**
 * The long-press sheet of a conversation and its confirmations.
 *
 * @param {{menu: {conversationId: string, step: 'sheet' | 'delete' | 'block' | 'leave'} | null}} props
 */
export default function ConversationMenu({ menu, onChange }) {
    const messenger = useMessenger();
    const { conversations } = messenger;
    const conversation = useSelector(state => menu && selectConversation(state, menu.conversationId));
    const removal = conversation && getRemoval(menu.step, conversation, messenger);
    const close = () => onChange(null);

    const removeMutation = useMutation({
        mutationFn: async () => {
            await removal.prepare?.();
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
                {...removal?.dialog}
                isDestructive
                isLoading={removeMutation.isPending}
                onConfirm={() => removeMutation.mutate()}
                onDismiss={close}
            />
        </>
    );
}
