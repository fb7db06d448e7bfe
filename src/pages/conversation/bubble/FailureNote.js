import { StyleSheet, View } from 'react-native';

import AppButton from '~/components/AppButton';
import AppText from '~/components/AppText';
import { useAsyncAction } from '~/components/useAsyncAction';
import { getErrorMessage } from '~/global/errors';
import { SPACING } from '~/global/theme';
import { useMessenger } from '~/store/hooks';

import { useConversationContext } from '../ConversationContext';

/** Why a message was not sent, with Retry while the conversation is open. */
export default function FailureNote({ message }) {
    const { attachments, outbox } = useMessenger();
    const { canPost } = useConversationContext();
    const [retrySend, isRetrying] = useAsyncAction(() =>
        message.type === 'attachment' ? attachments.retry(message.key) : outbox.retry(message.key),
    );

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
                    isLoading={isRetrying}
                    onPress={retrySend}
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
