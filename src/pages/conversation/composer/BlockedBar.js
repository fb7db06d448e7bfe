import { useMutation } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import { showErrorToast } from '~/components/toast';
import { getConversationName } from '~/global/formatting';
import { useMessenger } from '~/store/hooks';

import FooterBar from './FooterBar';

export default function BlockedBar({ conversation }) {
    const { contacts } = useMessenger();
    const unblocking = useMutation({
        mutationFn: () => contacts.unblock(conversation.peerAccountId),
        onError: showErrorToast,
    });

    return (
        <FooterBar title={`You blocked ${getConversationName(conversation)}`} text="Their messages don’t reach you.">
            <AppButton
                label="Unblock"
                variant="secondary"
                isCompact
                isLoading={unblocking.isPending}
                onPress={() => unblocking.mutate()}
            />
        </FooterBar>
    );
}
