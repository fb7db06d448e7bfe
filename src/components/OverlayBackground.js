import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** An overlay that is rendered inside another portal has no provider, and its parent is already counted. */
const OverlayCountContext = createContext(() => {});

/** Counts the calling overlay as open while `isOpen`. */
export function useOpenOverlay(isOpen) {
    const setOverlayCount = use(OverlayCountContext);
    useEffect(() => {
        if (!isOpen) {
            return undefined;
        }
        setOverlayCount(count => count + 1);
        return () => setOverlayCount(count => count - 1);
    }, [isOpen, setOverlayCount]);
}

/** Hides the screens from screen readers while an Overlay is open, as a native modal would. */
export default function OverlayBackground({ children }) {
    const [overlayCount, setOverlayCount] = useState(0);
    return (
        <OverlayCountContext value={setOverlayCount}>
            <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
                {children}
            </View>
        </OverlayCountContext>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
