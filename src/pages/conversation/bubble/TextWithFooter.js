import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '~/components/AppText';
import { SPACING } from '~/global/theme';

import { getSenderName } from '../messageRules';
import { getMenuAccessibilityProps } from './bubbleStyle';
import MessageFooter, { estimateFooterWidth } from './MessageFooter';

/**
 * Text with the time and status on its last line when they fit. An empty inline view as wide as the footer
 * ends the text, and wraps to a new line when there is no room. Right-to-left text ends at the opposite side,
 * so there the footer always has its own line.
 */
export default function TextWithFooter({
    message,
    variant,
    color,
    isRightToLeft = false,
    style,
    onOpenMenu,
    children,
}) {
    const { fontScale } = useWindowDimensions();
    const spacerWidth = estimateFooterWidth(message, fontScale) + SPACING.xs;

    return (
        <View style={[styles.container, style]}>
            <AppText
                variant={variant}
                color={color}
                accessibilityHint={`From ${getSenderName(message)}`}
                style={isRightToLeft ? styles.rightToLeft : styles.leftToRight}
                {...getMenuAccessibilityProps(onOpenMenu)}
            >
                {children}
                {!isRightToLeft && <View style={[styles.spacer, { width: spacerWidth }]} />}
            </AppText>
            <MessageFooter
                message={message}
                style={isRightToLeft ? styles.footerBelow : styles.footerInline}
                onOpenMenu={onOpenMenu}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1 },
    leftToRight: { writingDirection: 'ltr' },
    rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
    spacer: { height: 1 },
    footerInline: { position: 'absolute', right: -2, bottom: 0 },
    footerBelow: { alignSelf: 'flex-end', marginRight: -2 },
});
