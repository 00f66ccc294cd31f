import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { coveredStyle } from '../device/screens';
import { ScreenStoreContext, useWorkspace } from '../hooks/useWorkspace';
import { pausable } from '../store/pausable';

/**
 * Puts a screen out of sight, out of reach and to rest while another is open. The navigators would take its size
 * away, and a list whose rows have no height draws all of them.
 */
export function Coverable({ children }) {
    const isFocused = useIsFocused();
    const workspace = useWorkspace();
    const [store] = useState(() => workspace && pausable(workspace.store, !isFocused));
    // The screen changes places at once, and catches up a frame later.
    const isAtRest = useDeferredValue(!isFocused);
    useEffect(() => store?.setPaused(isAtRest), [store, isAtRest]);
    return (
        <View inert={!isFocused} style={[styles.screen, !isFocused && coveredStyle]}>
            <ScreenStoreContext value={store}>{children}</ScreenStoreContext>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
