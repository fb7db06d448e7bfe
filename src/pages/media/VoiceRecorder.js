import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ConfirmDialog from '~/components/ConfirmDialog';
import IconButton from '~/components/IconButton';
import { showErrorToast } from '~/components/toast';
import { useAdapters, useMessenger } from '~/store/hooks';

import { useDraftAttachments } from './hooks/useDraftAttachments';
import RecordingMeter from './voice/RecordingMeter';
import RecordingReview from './voice/RecordingReview';
import { useVoiceRecording } from './voice/useVoiceRecording';

const HOLD_DELAY_MS = 250;
// A thumb drifts during a long recording, and leaving this margin would count as a release.
const HOLD_RETENTION_OFFSET = 400;

/**
 * The composer's microphone button. A tap records until Stop and a hold until release; both then offer the recording
 * for review. `onActiveChange(true)` asks the composer to give it the whole row.
 */
export default function VoiceRecorder({ conversationId, onActiveChange }) {
    const { haptics, linking } = useAdapters();
    const { attachments } = useMessenger();
    const { voiceItem, remove } = useDraftAttachments(conversationId);
    const [isPermissionDialogVisible, setIsPermissionDialogVisible] = useState(false);
    const recording = useVoiceRecording(conversationId, {
        onMicrophoneDenied: () => setIsPermissionDialogVisible(true),
    });
    const isHeldRef = useRef(false);
    const isRecording = recording.progress !== null && !voiceItem;
    const isActive = isRecording || voiceItem !== null;

    useLayoutEffect(() => {
        onActiveChange(isActive);
        return () => onActiveChange(false);
    }, [isActive, onActiveChange]);

    function handleHold() {
        isHeldRef.current = true;
        recording.start();
    }

    function handleRelease() {
        if (isHeldRef.current) {
            isHeldRef.current = false;
            recording.stop();
        }
    }

    function sendRecording() {
        haptics.play('send');
        attachments.sendDraft(conversationId, { fileIds: [voiceItem.local.fileId] }).catch(showErrorToast);
    }

    function openSettings() {
        setIsPermissionDialogVisible(false);
        linking.openSettings();
    }

    return (
        <View style={[styles.row, isActive && styles.activeRow]}>
            {isActive && (
                <IconButton
                    icon="trash-can-outline"
                    label="Delete recording"
                    color="error"
                    onPress={voiceItem ? () => remove([voiceItem.local.fileId]) : recording.discard}
                />
            )}
            {isRecording && <RecordingMeter progress={recording.progress} />}
            {voiceItem && <RecordingReview item={voiceItem} />}
            {voiceItem ? (
                <IconButton key="send" icon="arrow-up" label="Send" variant="filled" onPress={sendRecording} />
            ) : (
                <IconButton
                    icon={isRecording ? 'stop' : 'microphone-outline'}
                    label={isRecording ? 'Stop recording' : 'Record voice message'}
                    variant={isRecording ? 'filled' : 'tonal'}
                    delayLongPress={HOLD_DELAY_MS}
                    pressRetentionOffset={HOLD_RETENTION_OFFSET}
                    onPress={isRecording ? recording.stop : recording.start}
                    onLongPress={handleHold}
                    onPressOut={handleRelease}
                />
            )}
            <ConfirmDialog
                isVisible={isPermissionDialogVisible}
                title="Microphone access is off"
                message="Tacet needs the microphone to record voice messages. You can turn it on in your device settings."
                confirmLabel="Open settings"
                cancelLabel="Not now"
                onConfirm={openSettings}
                onDismiss={() => setIsPermissionDialogVisible(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    activeRow: { flex: 1 },
});
