import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import AppText from '~/components/AppText';
import Screen from '~/components/Screen';
import { SPACING } from '~/global/theme';

/** Leaves room for an error and the main button between the focused field and the keyboard. */
const KEYBOARD_CLEARANCE = 112;

/** A screen with no header: a centred symbol and title, then `children`, with `footer` at the bottom. */
export default function HeroLayout({ symbol, title, description, footer, children }) {
    return (
        <Screen edges={['top', 'bottom', 'left', 'right']}>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            >
                <Animated.View entering={FadeIn} style={styles.body}>
                    <View style={styles.heading}>
                        <View style={styles.symbol}>{symbol}</View>
                        <AppText variant="largeTitle" align="center" role="heading">
                            {title}
                        </AppText>
                        <AppText color="textSecondary" align="center">
                            {description}
                        </AppText>
                    </View>
                    {children}
                </Animated.View>
                <View style={styles.footer}>{footer}</View>
            </KeyboardAwareScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: 480,
        paddingHorizontal: SPACING.xl,
        paddingBottom: SPACING.md,
    },
    body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl, paddingVertical: SPACING.xl },
    heading: { gap: SPACING.sm },
    symbol: { alignItems: 'center', marginBottom: SPACING.sm },
    footer: { gap: SPACING.sm },
});
