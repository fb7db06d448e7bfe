import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

const LOCAL_TEXTS = {
    title: 'Delete for me?',
    message: 'This message is removed from this device only.',
};

const EVERYONE_TEXTS = {
    title: 'Delete for everyone?',
    message: 'It’s removed on every device in this chat. People will see that you deleted a message.',
};

export default function DeleteMessageDialog({ message, isForEveryone = false, isVisible, onDismiss }) {
    const { composer, history } = useMessenger();
    const deletion = useMutation({
        mutationFn: () =>
            isForEveryone ? composer.deleteForEveryone(message.key) : history.deleteMessage(message.key),
        onSuccess: () => onDismiss(),
        onError: showErrorToast,
    });

    return (
        <ConfirmDialog
            {...(isForEveryone ? EVERYONE_TEXTS : LOCAL_TEXTS)}
            isVisible={isVisible}
            confirmLabel="Delete"
            isDestructive
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate()}
            onDismiss={onDismiss}
        />
    );
}
