import { useNavigation } from '@react-navigation/native';

import ConfirmDialog from '~/components/ConfirmDialog';
import { getConversationName } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import { useAsyncAction } from '../hooks/useAsyncAction';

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
            title="Delete this chat?"
            message={`Its messages and files are removed from this device for good. ${getConversationName(conversation)} keeps their copy.`}
            confirmLabel="Delete"
            isDestructive
            isLoading={isDeleting}
            onConfirm={deleteChat}
            onDismiss={onDismiss}
        />
    );
}
