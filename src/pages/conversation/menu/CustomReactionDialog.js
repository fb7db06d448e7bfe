import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '~/components/ConfirmDialog';
import TextField from '~/components/TextField';
import { showErrorToast } from '~/components/toast';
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

    const reaction = useMutation({
        mutationFn: () => composer.react(message.key, emoji),
        onSuccess: () => onDismiss(),
        onError: showErrorToast,
    });
    const sendReaction = () => (emoji ? reaction.mutate() : setError(NO_EMOJI_TEXT));

    return (
        <ConfirmDialog
            isVisible
            title="React with any emoji"
            confirmLabel="React"
            isLoading={reaction.isPending}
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
