import { StyleSheet, View } from 'react-native';

import Mark from '~/components/Mark';
import { useAppTheme } from '~/components/useAppTheme';

/** An opaque screen with only the mark. It continues the splash screen, and hides content from the app switcher. */
export default function CoverScreen() {
    const { colors } = useAppTheme();

    return (
        <View testID="cover-screen" style={[styles.cover, { backgroundColor: colors.background }]}>
            <Mark size={96} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
