import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import EmptyState from '~/components/EmptyState';
import Header from '~/components/Header';
import LoadingState from '~/components/LoadingState';
import Screen from '~/components/Screen';
import { useMessenger } from '~/store/hooks';

/** Shown while the chat list is still loading this conversation, or after the conversation was deleted. */
export default function MissingConversation({ conversationId }) {
    const navigation = useNavigation();
    const { conversations } = useMessenger();
    const [isDeleted, setIsDeleted] = useState(false);

    useEffect(() => {
        conversations
            .get(conversationId)
            .catch(() => null)
            .then(conversation => setIsDeleted(!conversation || conversation.isHidden));
    }, [conversations, conversationId]);

    return (
        <Screen header={<Header />}>
            {isDeleted ? (
                <EmptyState
                    icon="chat-remove-outline"
                    title="This chat is gone"
                    description="It is no longer on this device."
                    actionLabel="Back to Chats"
                    onAction={() => navigation.popToTop()}
                />
            ) : (
                <LoadingState label="Opening chat" />
            )}
        </Screen>
    );
}
