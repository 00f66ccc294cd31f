import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { colors, space } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';

export function ProjectTile({ project: { id, name, description, memberIds } }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    return (
        <Card isSelected={useOpenBeside()?.id === id} onPress={() => openScreen('Project', { id })}>
            <AppText variant="subheading" numberOfLines={2}>
                {name}
            </AppText>
            {Boolean(description) && (
                <AppText color={colors.muted} numberOfLines={2}>
                    {description}
                </AppText>
            )}
            <View style={styles.people}>
                <AvatarStack memberIds={memberIds} />
                <Caption>{t('common.members', { count: memberIds.length })}</Caption>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    people: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
