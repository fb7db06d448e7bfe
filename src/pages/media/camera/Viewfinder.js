import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ErrorState from '~/components/ErrorState';
import IconButton from '~/components/IconButton';
import SegmentedControl from '~/components/SegmentedControl';
import { showErrorToast } from '~/components/toast';
import { useAppTheme } from '~/components/useAppTheme';
import { formatDuration } from '~/global/formatting';
import { RADIUS, SPACING } from '~/global/theme';
import { useAdapters, useMessenger } from '~/store/hooks';

import MediaBadge from '../common/MediaBadge';
import ShutterButton from './ShutterButton';
import { useCapture } from './useCapture';

const MODE_OPTIONS = [
    { value: 'photo', label: 'Photo' },
    { value: 'video', label: 'Video' },
];

export default function Viewfinder({ conversationId, onCaptured }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { CameraView } = useAdapters();
    const { attachments } = useMessenger();
    const { cameraRef, isCapturing, elapsedMs, capture, stopRecording } = useCapture(conversationId, { onCaptured });
    const [cameraStatus, setCameraStatus] = useState('starting');
    const [mode, setMode] = useState('photo');
    const [facing, setFacing] = useState('back');
    const [isFlashOn, setIsFlashOn] = useState(false);
    const [hasMicrophone, setHasMicrophone] = useState(false);
    const isRecording = elapsedMs !== null;

    async function changeMode(nextMode) {
        if (nextMode === 'video') {
            setHasMicrophone((await attachments.requestMicrophone().catch(showErrorToast)) === 'granted');
        }
        setMode(nextMode);
    }

    if (cameraStatus === 'failed') {
        return (
            <ErrorState
                title="The camera didn’t start"
                description="Another app may be using it."
                onRetry={() => setCameraStatus('starting')}
            />
        );
    }
    return (
        <>
            <View style={[styles.frame, { backgroundColor: colors.surface }]}>
                <CameraView
                    ref={cameraRef}
                    mode={mode}
                    facing={facing}
                    isFlashOn={isFlashOn}
                    isMuted={!hasMicrophone}
                    onReady={() => setCameraStatus('ready')}
                    onError={() => setCameraStatus('failed')}
                    style={StyleSheet.absoluteFill}
                />
                {isRecording && <MediaBadge icon="record" text={formatDuration(Math.floor(elapsedMs / 1000))} />}
                {mode === 'video' && !hasMicrophone && (
                    <MediaBadge icon="microphone-off" text="No sound: microphone access is off" />
                )}
            </View>
            <View style={styles.controls}>
                <IconButton
                    icon={isFlashOn ? 'flash' : 'flash-off'}
                    label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
                    color={isFlashOn ? 'accent' : 'text'}
                    onPress={() => setIsFlashOn(!isFlashOn)}
                />
                <ShutterButton
                    mode={mode}
                    isRecording={isRecording}
                    disabled={!isRecording && (isCapturing || cameraStatus !== 'ready')}
                    onPress={isRecording ? stopRecording : () => capture(mode)}
                />
                <IconButton
                    icon="camera-flip-outline"
                    label="Switch camera"
                    disabled={isCapturing}
                    onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
                />
            </View>
            <View style={[styles.modes, { marginBottom: insets.bottom + SPACING.md }]}>
                {!isCapturing && <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={changeMode} />}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    frame: {
        flex: 1,
        alignItems: 'center',
        gap: SPACING.sm,
        paddingTop: SPACING.md,
        borderRadius: RADIUS.sheet,
        overflow: 'hidden',
    },
    controls: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-evenly',
        paddingVertical: SPACING.lg,
    },
    modes: { alignSelf: 'center', width: 200, minHeight: 44 },
});
