import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS, SPACING } from '~/global/theme';

import AppText from './AppText';
import { useAppTheme } from './useAppTheme';

const MAX_CODE_SIZE = 232;

/** A white card in both themes, because scanners expect dark modules. `children` use the colour `qrForeground`. */
export default function QrCard({ value, title, label = 'QR code', children }) {
    const { colors } = useAppTheme();
    const { height } = useWindowDimensions();
    const codeSize = Math.min(MAX_CODE_SIZE, Math.round(height / 3));

    return (
        <View style={[styles.card, { backgroundColor: colors.qrBackground, borderColor: colors.divider }]}>
            <View accessible role="img" aria-label={label} style={styles.code}>
                <QRCode
                    value={value}
                    size={codeSize}
                    color={colors.qrForeground}
                    backgroundColor={colors.qrBackground}
                />
            </View>
            {Boolean(title) && (
                <AppText
                    variant={title.length > 14 ? 'headline' : 'title'}
                    color="qrForeground"
                    align="center"
                    style={styles.title}
                >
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
        width: MAX_CODE_SIZE + 56,
        maxWidth: '100%',
        padding: SPACING.md,
        paddingBottom: 20,
        borderRadius: RADIUS.sheet,
        borderWidth: 1,
        boxShadow: '0 4px 20px rgba(0, 0, 0, 0.06)',
    },
    code: { padding: 14 },
    title: { alignSelf: 'stretch' },
});
