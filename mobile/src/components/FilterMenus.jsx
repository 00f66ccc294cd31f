import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space } from '../constants/theme';
import { Chip } from './Chip';
import { MenuSheet } from './MenuSheet';

/** Chips above a list, each opening a menu that sets one field of `filter`. `menus` are `{ field, name, options }`. */
export function FilterMenus({ menus, filter, onChange }) {
    const { t } = useTranslation();
    const [open, setOpen] = useState(null);

    function chipOf(menu) {
        const chosen = menu.options.find(({ value }) => value === filter[menu.field]);
        return (
            <Chip
                key={menu.field}
                title={chosen?.label ?? menu.name}
                label={`${menu.name}: ${chosen?.label ?? t('common.any')}`}
                endIcon="chevron-down"
                isOn={Boolean(chosen)}
                onPress={() => setOpen(menu)}
            />
        );
    }

    const itemOf = ({ value, label }) => ({
        title: label,
        isSelected: value === filter[open.field],
        onPress: () => onChange({ ...filter, [open.field]: value }),
    });

    return (
        <View style={styles.column}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                {menus.map(chipOf)}
            </ScrollView>
            {open && (
                <MenuSheet
                    title={open.name}
                    items={[{ label: t('common.any') }, ...open.options].map(itemOf)}
                    onClose={() => setOpen(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', paddingTop: space.md },
    chips: { paddingHorizontal: space.lg, gap: space.sm },
});
