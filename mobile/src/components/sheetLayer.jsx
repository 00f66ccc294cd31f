import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenLayers = create(() => ({ layers: [] }));

/**
 * What one sheet stands in. From `raise()` until the function that it returns is called, `Layer` keeps VoiceOver off
 * everything beneath it, which `aria-modal` does not do on a phone. Only the top one does, or two would hide each other.
 */
export function createSheetLayer() {
    function Layer({ children }) {
        const isOnTop = useOpenLayers(({ layers }) => layers.at(-1) === Layer);
        return (
            <View accessibilityViewIsModal={isOnTop} collapsable={false} style={styles.layer}>
                {children}
            </View>
        );
    }
    function raise() {
        useOpenLayers.setState(({ layers }) => ({ layers: [...layers, Layer] }));
        return () => useOpenLayers.setState(({ layers }) => ({ layers: layers.filter((each) => each !== Layer) }));
    }
    return { Layer, raise };
}

const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
