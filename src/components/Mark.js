import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from './useAppTheme';

/** The path of assets/mark.svg: a speech bubble that holds a whole rest, the musical sign for silence. */
const MARK_PATH =
    'M50 4a46 46 0 1 1 0 92H10a6 6 0 0 1-6-6V50A46 46 0 0 1 50 4ZM27 37a3.5 3.5 0 0 0 0 7h9v14a4 4 0 0 0 4 4h20a4 4 0 0 0 4-4V44h9a3.5 3.5 0 0 0 0-7Z';

export default function Mark({ size = 64, color = 'accent' }) {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                <Path d={MARK_PATH} fill={colors[color]} fillRule="evenodd" />
            </Svg>
        </View>
    );
}
