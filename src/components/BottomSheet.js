import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '~/global/theme';

import Overlay from './Overlay';
import { useAppTheme } from './useAppTheme';

export default function BottomSheet({ isVisible, onDismiss, label = 'Options', children }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (isVisible) {
            Keyboard.dismiss();
        }
    }, [isVisible]);

    return (
        <Overlay isVisible={isVisible} onDismiss={onDismiss} label={label} slideDistance={160}>
            <View
                style={[styles.sheet, { backgroundColor: colors.sheet, bottom: Math.max(insets.bottom, SPACING.sm) }]}
            >
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
            </View>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    sheet: {
        position: 'absolute',
        left: SPACING.sm,
        right: SPACING.sm,
        maxHeight: '85%',
        borderRadius: RADIUS.sheet,
        overflow: 'hidden',
    },
    content: { paddingVertical: SPACING.sm },
});
