import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS, SPACING } from '~/global/theme';

import AppText from './AppText';
import Mark from './Mark';
import { useAppTheme } from './useAppTheme';

const SHORT_WINDOW_HEIGHT = 640;
const CODE_SIZE = 232;
const SMALL_CODE_SIZE = 152;
const QUIET_ZONE = 14;

/** The mark covers 3% of the code's area; error correction level M restores up to 15%. */
const MARK_SCALE = 0.14;

/** A white card in both themes, because scanners expect dark modules. `children` use the colour `qrSecondary`. */
export default function QrCard({ value, title, label = 'QR code', children }) {
    const { colors } = useAppTheme();
    const { height } = useWindowDimensions();
    const codeSize = height < SHORT_WINDOW_HEIGHT ? SMALL_CODE_SIZE : CODE_SIZE;

    return (
        <View style={[styles.card, { backgroundColor: colors.qrBackground, borderColor: colors.divider }]}>
            <View accessible role="img" aria-label={label} style={styles.code}>
                <QRCode
                    value={value}
                    size={codeSize}
                    ecl="M"
                    color={colors.qrForeground}
                    backgroundColor={colors.qrBackground}
                />
                <View style={[styles.mark, { backgroundColor: colors.qrBackground, padding: codeSize * 0.015 }]}>
                    <Mark size={codeSize * MARK_SCALE} color="outgoingBubble" />
                </View>
            </View>
            {Boolean(title) && (
                <AppText variant={title.length > 12 ? 'headline' : 'title'} color="qrForeground" align="center">
                    {title}
                </AppText>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        alignSelf: 'center',
        alignItems: 'center',
        gap: SPACING.xs,
        minWidth: 240,
        maxWidth: '100%',
        padding: SPACING.md,
        paddingBottom: 20,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        boxShadow: '0 4px 20px rgba(0, 0, 0, 0.06)',
    },
    code: { alignItems: 'center', justifyContent: 'center', padding: QUIET_ZONE },
    mark: { position: 'absolute', borderRadius: RADIUS.sm },
});
