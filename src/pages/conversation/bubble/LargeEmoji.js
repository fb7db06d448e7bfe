import { StyleSheet, View } from 'react-native';

import AppText from '~/components/AppText';
import { SPACING } from '~/global/theme';

import { getMenuAccessibilityProps } from './bubbleStyle';
import MessageFooter from './MessageFooter';

export default function LargeEmoji({ message, onOpenMenu }) {
    return (
        <View style={[styles.container, message.isOutgoing && styles.outgoing]}>
            <AppText maxFontSizeMultiplier={1.2} style={styles.emoji} {...getMenuAccessibilityProps(onOpenMenu)}>
                {message.content.text}
            </AppText>
            <MessageFooter message={message} color="textSecondary" onOpenMenu={onOpenMenu} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'flex-start', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
    outgoing: { alignItems: 'flex-end' },
    emoji: { fontSize: 44, lineHeight: 58 },
});
