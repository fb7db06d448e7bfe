import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '~/components/IconButton';
import { showErrorToast } from '~/components/toast';
import { SPACING } from '~/global/theme';
import AttachButton from '~/pages/media/AttachButton';
import DraftAttachmentsBar from '~/pages/media/DraftAttachmentsBar';
import VoiceRecorder from '~/pages/media/VoiceRecorder';
import { useAdapters, useMessenger } from '~/store/hooks';
import { selectConversation } from '~/store/reducers/conversations';

import { useConversationContext } from '../ConversationContext';
import LengthCounter from './LengthCounter';
import MessageInput from './MessageInput';
import ReplyBar from './ReplyBar';
import { useDraftText } from './useDraftText';
import { useTextLimit } from './useTextLimit';

function Composer({ inputRef }) {
    const { haptics } = useAdapters();
    const { composer } = useMessenger();
    const { conversationId } = useConversationContext();
    const replyTo = useSelector(state => selectConversation(state, conversationId)?.draft?.replyTo);
    const [text, setText] = useDraftText(conversationId);
    const [isRecording, setIsRecording] = useState(false);
    const limit = useTextLimit(conversationId, text);

    async function sendMessage() {
        setText('');
        haptics.play('send');
        try {
            await composer.sendText(conversationId, { text, replyTo });
        } catch (error) {
            setText(text);
            haptics.play('error');
            showErrorToast(error);
        }
    }

    return (
        <View>
            <DraftAttachmentsBar conversationId={conversationId} />
            {replyTo && <ReplyBar messageKey={replyTo} />}
            <LengthCounter limit={limit} />
            <View style={styles.row}>
                {!isRecording && (
                    <>
                        <AttachButton conversationId={conversationId} />
                        <MessageInput ref={inputRef} value={text} onChangeText={setText} />
                    </>
                )}
                {limit.isEmpty ? (
                    <VoiceRecorder conversationId={conversationId} onActiveChange={setIsRecording} />
                ) : (
                    <IconButton
                        icon="arrow-up"
                        label="Send"
                        variant="filled"
                        disabled={limit.isOverLimit}
                        onPress={sendMessage}
                    />
                )}
            </View>
        </View>
    );
}

export default memo(Composer);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, padding: SPACING.sm },
});
