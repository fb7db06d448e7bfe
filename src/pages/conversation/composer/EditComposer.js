import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '~/components/IconButton';
import { SPACING } from '~/global/theme';
import { normalizeMessageText } from '~/global/validation';
import { useMessenger, useMessengerEvent } from '~/store/hooks';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { getMessageText, hasContent } from '../messageRules';
import ComposerContextBar from './ComposerContextBar';
import LengthCounter from './LengthCounter';
import MessageInput from './MessageInput';
import { useTextLimit } from './useTextLimit';

/** Replaces the composer while a message is edited. The conversation's draft is untouched and returns afterwards. */
export default function EditComposer({ message, onEnd }) {
    const { composer } = useMessenger();
    const originalText = getMessageText(message);
    const [text, setText] = useState(originalText);
    const limit = useTextLimit(message.conversationId, text);

    const [saveEdit, isSaving] = useAsyncAction(async () => {
        if (normalizeMessageText(text) !== originalText) {
            await composer.edit(message.key, text);
        }
        onEnd();
    });

    useMessengerEvent('messageRemoved', removed => removed.key === message.key && onEnd());
    useMessengerEvent('messageChanged', changed => changed.key === message.key && !hasContent(changed) && onEnd());

    return (
        <View>
            <ComposerContextBar
                icon="pencil"
                title="Editing"
                message={message}
                cancelLabel="Cancel edit"
                onCancel={onEnd}
            />
            <LengthCounter limit={limit} />
            <View style={styles.row}>
                <MessageInput autoFocus value={text} onChangeText={setText} />
                <IconButton
                    icon="check"
                    label="Save edit"
                    variant="filled"
                    disabled={limit.isEmpty || limit.isOverLimit || isSaving}
                    onPress={saveEdit}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: SPACING.sm, paddingLeft: SPACING.md },
});
