import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import AppText from '~/components/AppText';
import { useAppTheme } from '~/components/useAppTheme';
import { useInputAppearance } from '~/components/useInputAppearance';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY } from '~/global/theme';

import { isRightToLeft } from '../bubble/textAnalysis';

const MAX_LINE_COUNT = 5;
const MAX_FONT_SCALE = 2;
const { lineHeight } = TYPOGRAPHY.body;
const PADDING_Y = (MIN_TOUCH_SIZE - lineHeight) / 2;
// More than enough text to fill MAX_LINE_COUNT lines.
const MAX_SIZER_LENGTH = 600;

/**
 * A pill that grows to five lines and then scrolls. An invisible copy of the text sets the height, so the pill
 * also fits text that arrives without typing: a restored draft, a message to edit, or the reset after sending.
 */
export default function MessageInput({ ref, value, ...inputProps }) {
    const { colors } = useAppTheme();
    const appearanceProps = useInputAppearance();
    const { fontScale } = useWindowDimensions();
    const maxHeight = MAX_LINE_COUNT * lineHeight * Math.min(fontScale, MAX_FONT_SCALE) + 2 * PADDING_Y;

    return (
        <View style={[styles.pill, { maxHeight, backgroundColor: colors.incomingBubble }]}>
            <AppText aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, styles.sizer]}>
                {`${value.slice(0, MAX_SIZER_LENGTH)}\u200B`}
            </AppText>
            <TextInput
                ref={ref}
                multiline
                aria-label="Message"
                placeholder="Message"
                {...appearanceProps}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                autoComplete="off"
                textAlignVertical="top"
                value={value}
                style={[styles.text, styles.input, { color: colors.text }, isRightToLeft(value) && styles.rightToLeft]}
                {...inputProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, overflow: 'hidden' },
    text: { ...TYPOGRAPHY.body, paddingHorizontal: SPACING.lg, paddingTop: PADDING_Y, paddingBottom: PADDING_Y },
    sizer: { opacity: 0 },
    input: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, outlineWidth: 0, outlineStyle: 'solid' },
    rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
