import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';

import ConfirmDialog from '~/components/ConfirmDialog';
import TextField from '~/components/TextField';
import { showErrorToast } from '~/components/toast';
import { ROOM_NAME_MAX_LENGTH } from '~/global/limits';
import { countGraphemes, normalizeRoomName } from '~/global/validation';
import { useMessenger } from '~/store/hooks';

/** Mounted only while open, so each opening starts from the stored nickname. A nickname has a room name's rules. */
export default function NicknameDialog({ conversation, onDismiss }) {
    const { conversations } = useMessenger();
    const [text, setText] = useState(conversation.nickname ?? '');
    const nickname = normalizeRoomName(text);
    const isTooLong = countGraphemes(nickname) > ROOM_NAME_MAX_LENGTH;

    const change = useMutation({
        mutationFn: () => conversations.update(conversation.id, { nickname: nickname || null }),
        onSuccess: () => onDismiss(),
        onError: showErrorToast,
    });

    function saveNickname() {
        if (!isTooLong) {
            change.mutate();
        }
    }

    return (
        <ConfirmDialog
            isVisible
            title="Set a nickname"
            confirmLabel="Save"
            isLoading={change.isPending}
            onConfirm={saveNickname}
            onDismiss={onDismiss}
        >
            <TextField
                label="Nickname"
                hint={`Only you see it. Leave it empty to use ${conversation.title}.`}
                error={isTooLong ? `Use at most ${ROOM_NAME_MAX_LENGTH} characters` : undefined}
                value={text}
                autoFocus
                autoCapitalize="words"
                autoComplete="off"
                returnKeyType="done"
                onChangeText={setText}
                onSubmitEditing={saveNickname}
            />
        </ConfirmDialog>
    );
}
