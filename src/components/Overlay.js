import { memo, useEffect, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useOpenOverlay } from './OverlayBackground';
import { useAppTheme } from './useAppTheme';

const TRANSITION = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Keeps the last open content during the closing transition, when the caller has already cleared its data. */
const RetainedContent = memo(
    function RetainedContent({ children }) {
        return children;
    },
    (previousProps, nextProps) => !nextProps.isVisible,
);

function OverlayLayer({ isVisible, onDismiss, onClosed, slideDistance, label, children }) {
    const { colors } = useAppTheme();
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(
            withTiming(isVisible ? 1 : 0, TRANSITION, isFinished => {
                if (isFinished && !isVisible) {
                    scheduleOnRN(onClosed, false);
                }
            }),
        );
    }, [isVisible, onClosed, progress]);

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onDismiss();
            return true;
        });
        return () => subscription.remove();
    }, [isVisible, onDismiss]);

    const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const contentStyle = useAnimatedStyle(() => ({
        opacity: Math.min(1, progress.get() * 2),
        transform: [{ translateY: (1 - progress.get()) * slideDistance }],
    }));

    return (
        <View
            role="dialog"
            aria-label={label}
            aria-modal={isVisible}
            aria-hidden={!isVisible}
            onAccessibilityEscape={onDismiss}
            style={[StyleSheet.absoluteFill, styles.clipped, !isVisible && styles.inert]}
        >
            <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}>
                <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={StyleSheet.absoluteFill} />
            </Animated.View>
            <Animated.View
                pointerEvents={isVisible ? 'box-none' : 'none'}
                style={[StyleSheet.absoluteFill, contentStyle]}
            >
                <RetainedContent isVisible={isVisible}>{children}</RetainedContent>
            </Animated.View>
        </View>
    );
}

/**
 * The modal layer of sheets and dialogs. It is a Paper portal and not a native modal, because iOS cannot present a
 * picker while a native modal closes. `children` therefore see only the contexts above ThemeProvider.
 */
export default function Overlay({ isVisible, ...layerProps }) {
    const [isMounted, setIsMounted] = useState(isVisible);
    useOpenOverlay(isVisible);
    if (isVisible && !isMounted) {
        setIsMounted(true);
    }

    return (
        isMounted && (
            <Portal>
                <OverlayLayer isVisible={isVisible} onClosed={setIsMounted} {...layerProps} />
            </Portal>
        )
    );
}

const styles = StyleSheet.create({
    clipped: { overflow: 'hidden' },
    inert: { pointerEvents: 'none' },
});
