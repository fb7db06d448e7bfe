import { StyleSheet, View } from 'react-native';

import AppButton from '~/components/AppButton';
import { showErrorToast } from '~/components/toast';
import { useMessenger } from '~/store/hooks';

/** Delete and Block open their confirmation in ConversationMenu. */
export default function MessageRequestActions({ conversationId, onOpenMenu, style }) {
    const { contacts } = useMessenger();
    return (
        <View style={[styles.actions, style]}>
            <AppButton
                label="Accept"
                variant="secondary"
                isCompact
                onPress={() => contacts.acceptRequest(conversationId).catch(showErrorToast)}
            />
            <AppButton
                label="Delete"
                variant="text"
                isCompact
                onPress={() => onOpenMenu({ conversationId, step: 'delete' })}
            />
            <AppButton
                label="Block"
                variant="text"
                isCompact
                onPress={() => onOpenMenu({ conversationId, step: 'block' })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
