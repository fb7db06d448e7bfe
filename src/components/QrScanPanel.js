import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS, SPACING } from '~/global/theme';
import { useAdapters } from '~/store/hooks';

import AppText from './AppText';
import CameraPermissionGate from './CameraPermissionGate';
import { useAppTheme } from './useAppTheme';

const CORNERS_PATH =
    'M16 30V22a6 6 0 0 1 6-6h8M70 16h8a6 6 0 0 1 6 6v8M84 70v8a6 6 0 0 1-6 6h-8M30 84h-8a6 6 0 0 1-6-6v-8';

/** The camera reports a code on every frame; the same text counts as a new scan after this long out of view. */
const RESCAN_DELAY_MS = 2000;

const PERMISSION_PROMPT = {
    icon: 'qrcode-scan',
    title: 'Scan with your camera',
    description: 'Tacet needs the camera to read QR codes. Nothing it sees leaves this device.',
};

function Viewfinder({ onScan }) {
    const { colors } = useAppTheme();
    const { QrScanner, haptics, clock } = useAdapters();
    const isFocused = useIsFocused();
    const lastScan = useRef(null);

    function handleScan(text) {
        const time = clock.getMonotonicTime();
        const isRepeat = lastScan.current?.text === text && time - lastScan.current.time < RESCAN_DELAY_MS;
        lastScan.current = { text, time };
        if (!isRepeat) {
            haptics.play('scan');
            onScan(text);
        }
    }

    return (
        <View style={[styles.viewfinder, { backgroundColor: colors.mediaBackground }]}>
            {isFocused && <QrScanner onScan={handleScan} style={StyleSheet.absoluteFill} />}
            <View aria-hidden style={styles.corners}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100">
                    <Path
                        d={CORNERS_PATH}
                        fill="none"
                        stroke={colors.onMedia}
                        strokeWidth={1.2}
                        strokeLinecap="round"
                    />
                </Svg>
            </View>
        </View>
    );
}

/** A square QR viewfinder, preceded by the camera permission states. The camera runs only on the focused screen. */
export default function QrScanPanel({ onScan, hint }) {
    return (
        <CameraPermissionGate prompt={PERMISSION_PROMPT} purpose="read QR codes">
            <View style={styles.panel}>
                <Viewfinder onScan={onScan} />
                {Boolean(hint) && (
                    <AppText variant="subhead" color="textSecondary" align="center" style={styles.hint}>
                        {hint}
                    </AppText>
                )}
            </View>
        </CameraPermissionGate>
    );
}

const styles = StyleSheet.create({
    panel: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
    viewfinder: { width: '100%', maxWidth: 400, aspectRatio: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
    corners: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
    hint: { maxWidth: 300 },
});
