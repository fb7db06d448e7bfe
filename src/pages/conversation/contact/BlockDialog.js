import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '~/components/ConfirmDialog';
import { showErrorToast } from '~/components/toast';
import { describeBlocking } from '~/pages/dialogTexts';
import { useMessenger } from '~/store/hooks';

export default function BlockDialog({ conversation, isVisible, onDismiss }) {
    const { contacts } = useMessenger();
    const blocking = useMutation({
        mutationFn: () => contacts.block(conversation.peerAccountId),
        onSuccess: () => onDismiss(),
        onError: showErrorToast,
    });

    return (
        <ConfirmDialog
            isVisible={isVisible}
            title="Block this person?"
            message={describeBlocking(conversation)}
            confirmLabel="Block"
            isDestructive
            isLoading={blocking.isPending}
            onConfirm={() => blocking.mutate()}
            onDismiss={onDismiss}
        />
    );
}
