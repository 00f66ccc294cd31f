import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { space } from '../../constants/theme';
import { useOpenBeside } from '../../hooks/useLayout';
import { iconOfCategory } from './icons';

export function TemplateTile({ template: { id, name, category, fields }, end, onPress }) {
    const { t } = useTranslation();
    const detail = `${category} · ${t('forms.fieldCount', { count: fields.length })}`;
    return (
        <Card
            label={`${name}, ${detail}`}
            isSelected={useOpenBeside()?.id === id}
            onPress={onPress}
            style={styles.tile}
        >
            <Avatar icon={iconOfCategory(category)} />
            <View style={styles.words}>
                <AppText variant="strong" numberOfLines={2}>
                    {name}
                </AppText>
                <Caption numberOfLines={1}>{detail}</Caption>
            </View>
            {end}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
});
