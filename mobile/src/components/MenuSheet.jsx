import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** `items` are `Row` props; falsy ones are left out. Choosing one closes the sheet. */
export function MenuSheet({ title, items, onClose, children }) {
    return (
        <Sheet title={title} onClose={onClose}>
            {children}
            <View style={styles.menu}>
                {items.filter(Boolean).map(({ onPress, key, ...item }) => (
                    <Row
                        key={key ?? item.title}
                        lines={2}
                        aria-current={item.isSelected || undefined}
                        {...item}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    menu: { marginHorizontal: -space.md },
});
