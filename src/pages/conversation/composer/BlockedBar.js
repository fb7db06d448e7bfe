import AppButton from '~/components/AppButton';
import { useAsyncAction } from '~/components/useAsyncAction';
import { getConversationName } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import FooterBar from './FooterBar';

export default function BlockedBar({ conversation }) {
    const { contacts } = useMessenger();
    const [unblockContact, isUnblocking] = useAsyncAction(() => contacts.unblock(conversation.peerAccountId));

    return (
        <FooterBar title={`You blocked ${getConversationName(conversation)}`} text="Their messages don’t reach you.">
            <AppButton
                label="Unblock"
                variant="secondary"
                isCompact
                isLoading={isUnblocking}
                onPress={unblockContact}
            />
        </FooterBar>
    );
}
