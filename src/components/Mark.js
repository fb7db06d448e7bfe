import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from './useAppTheme';

/** The path of assets/mark.svg: a speech bubble that holds a quarter rest, the musical sign for silence. */
const MARK_PATH =
    'M50 4a46 46 0 1 1 0 92H10a6 6 0 0 1-6-6V50A46 46 0 0 1 50 4ZM45.2 20.6C43 18.4 39.8 21 41.5 23.6C45.3 29.4 45 31.8 39.3 38.6C37.2 41.1 37.2 43.4 39.4 45.9L48.6 56.4C35.5 54.2 32.4 67 46.4 79.8C48.6 81.8 51.3 79.6 50 77C46.2 69.4 50 64.2 59.4 68.6C62.4 70 64.6 67 62.6 64.5C55.4 55.5 55.2 52.2 61.7 44.4C63.7 42 63.7 39.6 61.5 37.3Z';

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
