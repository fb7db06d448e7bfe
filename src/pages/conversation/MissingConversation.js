import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import EmptyState from '~/components/EmptyState';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import Screen from '~/components/Screen';
import { loadConversations } from '~/store/actions/conversations';
import { useMessenger } from '~/store/hooks';
import { selectLoadStatus } from '~/store/reducers/conversations';

/** Shown for a conversation that is not in the chat list: it is still loading, unreadable or deleted. */
export default function MissingConversation({ conversationId }) {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const messenger = useMessenger();
    const hasListFailed = useSelector(selectLoadStatus) === 'failed';
    const {
        data: isDeleted,
        isError,
        refetch,
    } = useQuery({
        queryKey: ['isConversationDeleted', conversationId],
        queryFn: async () => (await messenger.conversations.get(conversationId))?.isHidden ?? true,
    });

    function retryLoad() {
        refetch();
        dispatch(loadConversations(messenger));
    }

    function renderContent() {
        if (isDeleted) {
            return (
                <EmptyState
                    icon="chat-remove-outline"
                    tone="neutral"
                    title="This chat is gone"
                    description="It’s no longer on this device."
                    actionLabel="Back to Chats"
                    onAction={() => navigation.popToTop()}
                />
            );
        }
        if (isError || hasListFailed) {
            return (
                <ErrorState
                    title="This chat didn’t open"
                    description="Tacet couldn’t read it from this device. Nothing was deleted."
                    onRetry={retryLoad}
                />
            );
        }
        return <LoadingState />;
    }

    return <Screen header={<Header />}>{renderContent()}</Screen>;
}
