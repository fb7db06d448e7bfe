import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { useAppTheme } from './useAppTheme';

/** A decorative Material Community icon. `color` is the name of a colour token. */
export default function AppIcon({ name, size = 24, color = 'text', style }) {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={[{ width: size, height: size }, style]}>
            <Icon source={name} size={size} color={colors[color]} allowFontScaling={false} />
        </View>
    );
}
