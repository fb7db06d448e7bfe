import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { DELETE_CHAT_DIALOG } from '~/pages/dialogTexts';
import { useMessenger } from '~/store/hooks';

export default function DeleteChatDialog({ conversation, isVisible, onDismiss }) {
    const navigation = useNavigation();
    const { conversations } = useMessenger();
    const deletion = useMutation({
        mutationFn: () => conversations.remove(conversation.id),
        onSuccess: () => navigation.popToTop(),
        onError: showErrorToast,
    });

    return (
        <ConfirmDialog
            isVisible={isVisible}
            {...DELETE_CHAT_DIALOG}
            isDestructive
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate()}
            onDismiss={onDismiss}
        />
    );
}
