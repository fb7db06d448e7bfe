import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import { showErrorToast } from '~/components/toast';
import { openConversation } from '~/pages/openConversation';
import { useMessenger } from '~/store/hooks';

export default function StartChatButton({ contact, style }) {
    const navigation = useNavigation();
    const { contacts } = useMessenger();
    const startMutation = useMutation({
        mutationFn: () => contacts.startChat(contact),
        onSuccess: conversationId => openConversation(navigation, conversationId),
        onError: showErrorToast,
    });

    return (
        <AppButton
            label="Start chat"
            isLoading={startMutation.isPending}
            onPress={() => startMutation.mutate()}
            style={style}
        />
    );
}
