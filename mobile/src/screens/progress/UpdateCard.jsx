import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canRemoveUpdate } from '@tcb/domain/progress';
import { progressApi } from '../../api/progress';
import { Attachments } from '../../components/attachments/Attachments';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { RichText } from '../../components/RichText';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Byline } from './Byline';
import { HealthPill } from './HealthPill';

export function UpdateCard({ update, isArchived }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const viewer = useViewer();
    const { id, taskTitle, taskPercent, percent, health, note, attachments } = update;
    const remove = useAction(() => perform(progressApi.removeUpdate(id)), {
        title: t('progress.removeTitle'),
        message: t('progress.removeNote'),
        action: t('progress.remove'),
        isDestructive: true,
    });
    return (
        <Card testID="update">
            <Byline title={taskTitle ?? t('progress.percentOverall', { percent })} item={update}>
                <HealthPill health={health} />
                {viewer && !isArchived && canRemoveUpdate(viewer, update) && (
                    <RoundButton
                        look="quiet"
                        icon="trash-2"
                        label={t('progress.remove')}
                        onPress={remove.onPress}
                        style={styles.remove}
                    />
                )}
            </Byline>
            {taskPercent !== null && <ProgressBar percent={taskPercent} label={taskTitle} />}
            <RichText text={note} />
            <Attachments isWide attachments={attachments} />
        </Card>
    );
}

const styles = StyleSheet.create({
    remove: { marginLeft: -space.sm, marginRight: -space.md, marginVertical: -space.md },
});
