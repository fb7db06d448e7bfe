import { StyleSheet, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import IconButton from '~/components/IconButton';
import { showErrorToast } from '~/components/toast';
import { SPACING } from '~/global/theme';
import { normalizeMessageText } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

import { useQuotedMessage } from '../hooks/useQuotedMessage';
import { getMessageText } from '../messageRules';
import ComposerContextBar from './ComposerContextBar';
import LengthCounter from './LengthCounter';
import MessageInput from './MessageInput';
import { useEditDraftText } from './useDraftText';
import { useTextLimit } from './useTextLimit';

function EditForm({ message }) {
    const { composer } = useMessenger();
    const originalText = getMessageText(message);
    const [text, setText] = useEditDraftText(message);
    const limit = useTextLimit(message.conversationId, text);
    const endEdit = () => composer.editDrafts.end(message.conversationId);

    const edit = useMutation({
        async mutationFn() {
            if (normalizeMessageText(text) !== originalText) {
                await composer.edit(message.key, text);
            }
            await endEdit();
        },
        onError: showErrorToast,
    });

    return (
        <View>
            <ComposerContextBar
                icon="pencil"
                title="Editing"
                message={message}
                cancelLabel="Cancel edit"
                onCancel={() => endEdit().catch(showErrorToast)}
            />
            <LengthCounter limit={limit} />
            <View style={styles.row}>
                <MessageInput autoFocus value={text} onChangeText={setText} />
                <IconButton
                    icon="check"
                    label="Save edit"
                    variant="filled"
                    disabled={limit.isEmpty || limit.isOverLimit || edit.isPending}
                    onPress={() => edit.mutate()}
                />
            </View>
        </View>
    );
}

/** Replaces the composer while a message is edited. The conversation's draft is untouched and returns afterwards. */
export default function EditComposer({ messageKey }) {
    const message = useQuotedMessage(messageKey);
    return message ? <EditForm message={message} /> : null;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: SPACING.sm, paddingLeft: SPACING.md },
});
