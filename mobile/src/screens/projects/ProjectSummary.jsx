import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { colors } from '../../constants/theme';
import { doneText } from '../../utils/taskWords';

export function ProjectSummary({ project: { description, progress, doneCount, taskCount } }) {
    const { t } = useTranslation();
    if (!description && taskCount === 0) return null;
    return (
        <Card>
            {Boolean(description) && (
                <AppText color={colors.muted} numberOfLines={4} selectable>
                    {description}
                </AppText>
            )}
            {taskCount > 0 && (
                <>
                    <AppText variant="strong">{doneText(doneCount, taskCount)}</AppText>
                    <ProgressBar percent={progress} label={t('projects.progress')} />
                </>
            )}
        </Card>
    );
}
