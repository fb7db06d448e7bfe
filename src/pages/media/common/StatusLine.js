import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import { SPACING } from '~/global/theme';

/** The size or duration of an attachment, with the bubble's `footer` beside it, or below it when both do not fit. */
export default function StatusLine({ text, palette, footer, isTextHidden = false }) {
    return (
        <View style={styles.line}>
            <AppText aria-hidden={isTextHidden} variant="caption" color={palette.secondary} style={styles.text}>
                {text}
            </AppText>
            {footer && <View style={styles.footer}>{footer}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
        pointerEvents: 'none',
    },
    text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
    footer: { marginLeft: 'auto' },
});
