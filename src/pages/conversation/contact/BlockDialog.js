import ConfirmDialog from '~/components/ConfirmDialog';
import { useAsyncAction } from '~/components/useAsyncAction';
import { describeBlocking } from '~/pages/dialogTexts';
import { useMessenger } from '~/store/hooks';

export default function BlockDialog({ conversation, isVisible, onDismiss }) {
    const { contacts } = useMessenger();
    const [blockContact, isBlocking] = useAsyncAction(async () => {
        await contacts.block(conversation.peerAccountId);
        onDismiss();
    });

    return (
        <ConfirmDialog
            isVisible={isVisible}
            title="Block this person?"
            message={describeBlocking(conversation)}
            confirmLabel="Block"
            isDestructive
            isLoading={isBlocking}
            onConfirm={blockContact}
            onDismiss={onDismiss}
        />
    );
}
