import { StyleSheet } from 'react-native';

import { formatFingerprint } from '~/global/formatting';

import AppText from './AppText';

/** Shows 32 hexadecimal characters as two rows of four groups. */
export default function Fingerprint({ value, color = 'text', align, isCompact = false, style }) {
    const rows = [value.slice(0, 16), value.slice(16)].map(formatFingerprint);
    return (
        <AppText
            variant="mono"
            color={color}
            align={align}
            maxFontSizeMultiplier={1.3}
            style={[isCompact ? styles.compact : styles.regular, style]}
        >
            {rows.join('\n')}
        </AppText>
    );
}

const styles = StyleSheet.create({
    regular: { fontSize: 16, lineHeight: 24, letterSpacing: 0.5 },
    compact: { fontSize: 12, lineHeight: 18 },
});
