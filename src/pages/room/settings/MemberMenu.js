import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import ActionSheet from '~/components/ActionSheet';
import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { openConversation } from '~/pages/openConversation';
import { useMessenger } from '~/store/hooks';

/** The actions for one member of `room`, and their confirmations. The sheet is open while `member` is set. */
export default function MemberMenu({ room, member, onDismiss }) {
    const navigation = useNavigation();
    const { rooms, contacts } = useMessenger();
    const [confirmation, setConfirmation] = useState(null);
    const mutation = useMutation({
        mutationFn: () => confirmation.run(),
        onSuccess: () => setConfirmation(null),
        onError: showErrorToast,
    });

    async function startChat() {
        openConversation(navigation, await contacts.startChat(member));
    }

    function confirmPromotion() {
        setConfirmation({
            title: 'Make them an admin?',
            message: `${member.username} will be able to approve requests, change the code phrase and remove members, including you.`,
            confirmLabel: 'Make admin',
            run: () => rooms.promoteMember(room.id, member.accountId),
        });
    }

    function confirmRemoval() {
        setConfirmation({
            title: 'Remove this member?',
            message: `${member.username} stops receiving new messages, and keeps the earlier ones.`,
            confirmLabel: 'Remove',
            isDestructive: true,
            run: () => rooms.removeMember(room.id, member.accountId),
        });
    }

    const isAdmin = room.role === 'admin';
    return (
        <>
            <ActionSheet
                isVisible={member !== null}
                title={member?.username}
                actions={[
                    {
                        icon: 'message-outline',
                        label: 'Send a message',
                        onPress: () => startChat().catch(showErrorToast),
                    },
                    isAdmin &&
                        member?.role !== 'admin' && {
                            icon: 'shield-account-outline',
                            label: 'Make admin',
                            onPress: confirmPromotion,
                        },
                    isAdmin && {
                        icon: 'account-remove-outline',
                        label: 'Remove',
                        isDestructive: true,
                        onPress: confirmRemoval,
                    },
                ]}
                onDismiss={onDismiss}
            />
            <ConfirmDialog
                isVisible={confirmation !== null}
                title={confirmation?.title}
                message={confirmation?.message}
                confirmLabel={confirmation?.confirmLabel}
                isDestructive={confirmation?.isDestructive}
                isLoading={mutation.isPending}
                onConfirm={() => mutation.mutate()}
                onDismiss={() => setConfirmation(null)}
            />
        </>
    );
}
