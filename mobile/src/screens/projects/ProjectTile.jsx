import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { AvatarStack } from '../../components/AvatarStack';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, space } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';
import { doneText } from '../../utils/taskWords';

export const ProjectTile = memo(function ProjectTile({
    project: { id, name, description, memberIds, progress, doneCount, taskCount },
}) {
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
            <ProgressBar percent={progress} label={t('projects.progress')} />
            <View style={styles.people}>
                <AvatarStack memberIds={memberIds} />
                <Caption>{doneText(doneCount, taskCount)}</Caption>
            </View>
        </Card>
    );
});

const styles = StyleSheet.create({
    people: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
