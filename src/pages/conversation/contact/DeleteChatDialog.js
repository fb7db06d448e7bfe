import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '~/components/ConfirmDialog';
import { useAsyncAction } from '~/components/useAsyncAction';
import { DELETE_CHAT_DIALOG } from '~/pages/dialogTexts';
import { useMessenger } from '~/store/hooks';

export default function DeleteChatDialog({ conversation, isVisible, onDismiss }) {
    const navigation = useNavigation();
    const { conversations } = useMessenger();
    const [deleteChat, isDeleting] = useAsyncAction(async () => {
        await conversations.remove(conversation.id);
        navigation.popToTop();
    });

    return (
        <ConfirmDialog
            isVisible={isVisible}
            {...DELETE_CHAT_DIALOG}
            isDestructive
            isLoading={isDeleting}
            onConfirm={deleteChat}
            onDismiss={onDismiss}
        />
    );
}
