import ConfirmDialog from '~/components/ConfirmDialog';
import { getConversationName } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import { useAsyncAction } from '../hooks/useAsyncAction';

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
            message={`Messages from ${getConversationName(conversation)} won’t reach you, in rooms either, and they won’t find you in Search. They are not told.`}
            confirmLabel="Block"
            isDestructive
            isLoading={isBlocking}
            onConfirm={blockContact}
            onDismiss={onDismiss}
        />
    );
}
