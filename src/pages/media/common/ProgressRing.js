import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '~/components/useAppTheme';
import { MIN_TOUCH_SIZE } from '~/global/theme';

const STROKE_WIDTH = 2.5;
const INSET = 4;
// Keeps a sliver of the arc visible at 0%, so the ring reads as progress and not as a border.
const MIN_VISIBLE_FRACTION = 0.04;

/** A decorative ring that fills its parent of `size`. `color` is the name of a colour token. */
export default function ProgressRing({ progress, color, size = MIN_TOUCH_SIZE }) {
    const { colors } = useAppTheme();
    const radius = size / 2 - INSET;
    const circumference = 2 * Math.PI * radius;
    const circle = {
        cx: size / 2,
        cy: size / 2,
        r: radius,
        fill: 'none',
        stroke: colors[color],
        strokeWidth: STROKE_WIDTH,
    };

    return (
        <View aria-hidden style={styles.ring}>
            <Svg width={size} height={size}>
                <Circle {...circle} strokeOpacity={0.25} />
                <Circle
                    {...circle}
                    strokeLinecap="round"
                    strokeDasharray={[circumference * Math.max(progress, MIN_VISIBLE_FRACTION), circumference]}
                />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
