import { StyleSheet, View } from 'react-native';

import AppIcon from '~/components/AppIcon';
import Touchable from '~/components/Touchable';
import { useAppTheme } from '~/components/useAppTheme';
import { MIN_TOUCH_SIZE, RADIUS } from '~/global/theme';

import ProgressRing from './ProgressRing';

/**
 * An icon on a disc, with a ring when `progress` is given. It is a button when it has `onPress`, and decorative
 * otherwise. `tone` is `{background, foreground}`, the names of two colour tokens.
 */
export default function RoundControl({ icon, tone, progress, label, onPress, onLongPress }) {
    const { colors } = useAppTheme();
    const style = [styles.disc, { backgroundColor: colors[tone.background] }];
    const hasRing = progress !== undefined;
    const content = (
        <>
            {hasRing && <ProgressRing progress={progress} color={tone.foreground} />}
            <AppIcon name={icon} size={hasRing ? 18 : 24} color={tone.foreground} />
        </>
    );

    return onPress ? (
        <Touchable aria-label={label} onPress={onPress} onLongPress={onLongPress} style={style}>
            {content}
        </Touchable>
    ) : (
        <View style={[style, styles.decorative]}>{content}</View>
    );
}

const styles = StyleSheet.create({
    disc: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
    decorative: { pointerEvents: 'none' },
});
