import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ConfirmDialog from '~/components/ConfirmDialog';
import TextField from '~/components/TextField';
import { useAsyncAction } from '~/components/useAsyncAction';
import { useMessenger } from '~/store/hooks';

import { findLastEmoji } from '../bubble/textAnalysis';

const NO_EMOJI_TEXT = 'Switch your keyboard to emoji and pick one';

/** Reacts with any emoji of the system keyboard. The field keeps only the last one typed. */
export default function CustomReactionDialog({ message, onDismiss }) {
    const { composer } = useMessenger();
    const [emoji, setEmoji] = useState('');
    const [error, setError] = useState(null);

    function changeText(text) {
        const lastEmoji = findLastEmoji(text) ?? '';
        setEmoji(lastEmoji);
        setError(text && !lastEmoji ? NO_EMOJI_TEXT : null);
    }

    const [sendReaction, isSending] = useAsyncAction(async () => {
        if (!emoji) {
            setError(NO_EMOJI_TEXT);
            return;
        }
        await composer.react(message.key, emoji);
        onDismiss();
    });

    return (
        <ConfirmDialog
            isVisible
            title="React with any emoji"
            confirmLabel="React"
            isLoading={isSending}
            onConfirm={sendReaction}
            onDismiss={onDismiss}
        >
            <TextField
                label="Emoji"
                hint="Pick one on your keyboard."
                error={error}
                value={emoji}
                autoFocus
                autoComplete="off"
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={changeText}
                onSubmitEditing={sendReaction}
                style={styles.input}
            />
        </ConfirmDialog>
    );
}

const styles = StyleSheet.create({
    input: { fontSize: 26, textAlign: 'center' },
});
