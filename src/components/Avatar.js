import { StyleSheet, Text, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { FONTS, getAvatarColors } from '~/global/theme';

import { useAppTheme } from './useAppTheme';

const INITIAL_PATTERN = /[\p{L}\p{N}]/u;

/** A person is a circle and a room is a rounded square. A `name` with no letter or digit gets an icon. */
export default function Avatar({ id, name, size = 52, isRoom = false }) {
    const { dark } = useAppTheme();
    const { background, foreground } = getAvatarColors(id, dark);
    const initial = name?.match(INITIAL_PATTERN)?.[0].toUpperCase();
    const shape = { width: size, height: size, borderRadius: size * (isRoom ? 0.3 : 0.5) };

    return (
        <View aria-hidden style={[styles.avatar, shape, { backgroundColor: background }]}>
            {initial ? (
                <Text allowFontScaling={false} style={[styles.initial, { color: foreground, fontSize: size * 0.42 }]}>
                    {initial}
                </Text>
            ) : (
                <Icon source={isRoom ? 'account-multiple' : 'account'} size={size * 0.5} color={foreground} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    initial: { fontFamily: FONTS.semibold, includeFontPadding: false },
});
