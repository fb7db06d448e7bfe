import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '~/components/useAppTheme';

/** Two message bubbles whose text is redacted. */
export default function EmptyChatsIllustration() {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden>
            <Svg width={168} height={116} viewBox="0 0 168 116">
                <Path
                    d="M22 0h84a22 22 0 0 1 22 22v10a22 22 0 0 1-22 22H5a5 5 0 0 1-5-5V22A22 22 0 0 1 22 0Z"
                    fill={colors.incomingBubble}
                />
                <Rect x={18} y={16} width={50} height={8} rx={4} fill={colors.outline} />
                <Rect x={74} y={16} width={34} height={8} rx={4} fill={colors.outline} />
                <Rect x={18} y={31} width={26} height={8} rx={4} fill={colors.outline} />
                <Rect x={50} y={31} width={38} height={8} rx={4} fill={colors.outline} />
                <Path
                    d="M84 64h64a20 20 0 0 1 20 20v15a5 5 0 0 1-5 5H84a20 20 0 0 1 0-40Z"
                    fill={colors.outgoingBubble}
                />
                <Rect x={82} y={80} width={24} height={8} rx={4} fill={colors.outgoingTimestamp} />
                <Rect x={112} y={80} width={40} height={8} rx={4} fill={colors.outgoingTimestamp} />
            </Svg>
        </View>
    );
}
