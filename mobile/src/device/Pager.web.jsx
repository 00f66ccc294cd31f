import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** The other pages keep their size and scroll position, out of sight and out of reach. */
export function Pager({ index, children }) {
    return (
        <View style={styles.pager}>
            {Children.map(children, (page, position) => (
                <View style={[StyleSheet.absoluteFill, position !== index && styles.away]}>{page}</View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
    away: { visibility: 'hidden', opacity: 0, zIndex: -1 },
});
