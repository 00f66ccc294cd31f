import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '../constants/theme';
import { Tappable } from './Tappable';

export function Card({ onPress, isSelected, style, ...props }) {
    const Container = onPress ? Tappable : View;
    return <Container onPress={onPress} style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

/** A card of `Row`s with a line between them. */
export function RowCard({ children }) {
    return (
        <Card style={styles.rows}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <View style={styles.line} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.card,
        borderRadius: radii.card,
        padding: space.lg,
        gap: space.sm,
        boxShadow: shadows.card,
    },
    selected: { boxShadow: `0 0 0 2px ${colors.accent}` },
    rows: { padding: space.xs, gap: 0 },
    line: { height: 1, marginHorizontal: space.md, backgroundColor: colors.line },
});
