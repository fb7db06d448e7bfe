import { StyleSheet, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import AppButton from '~/components/AppButton';
import AppText from '~/components/AppText';
import { showErrorToast } from '~/components/toast';
import { getErrorMessage } from '~/global/errors';
import { SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';

/** Why a message was not sent, with Retry while the conversation is open. */
export default function FailureNote({ message }) {
    const { attachments, outbox } = useMessenger();
    const { canPost } = useConversationContext();
    const resend = useMutation({
        mutationFn: () => (message.type === 'attachment' ? attachments.retry(message.key) : outbox.retry(message.key)),
        onError: showErrorToast,
    });

    return (
        <View style={styles.row}>
            <AppText variant="caption" color="error" align="right" style={styles.cause}>
                {getErrorMessage({ code: message.failureCode })}
            </AppText>
            {canPost && (
                <AppButton
                    label="Retry"
                    icon="refresh"
                    variant="secondary"
                    isCompact
                    isLoading={resend.isPending}
                    onPress={() => resend.mutate()}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'flex-end',
        gap: SPACING.md,
        maxWidth: '88%',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
    },
    cause: { flexShrink: 1 },
});
