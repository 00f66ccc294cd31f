import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { statusGroup } from '@tcb/domain/status';
import { progressApi } from '../../api/progress';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Page, PageScroll } from '../../components/Page';
import { SharedBanner } from '../../components/SharedBanner';
import { StatusPanel } from '../../components/status/StatusPanel';
import { useAction } from '../../hooks/useAction';
import { useSeenGroup } from '../../hooks/useInbox';
import { useCanPress, useOpenTask, useReports } from '../../hooks/useProgress';
import { useOne } from '../../hooks/useQuery';
import { useSpace } from '../../hooks/useSpaces';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useWithdrawal } from '../spaces/sharing/useWithdrawal';
import { Fact, TaskFacts } from '../tasks/TaskFacts';
import { ReportHistory } from './ReportHistory';
import { ReportSheet } from './ReportSheet';

/** A task as one space has it. The guest who is assigned changes its status and reports here. */
export function SharedTaskScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { id } = route.params;
    const { isGuest, memberId } = useWorkspace();
    const query = useOne(progressApi.sharedTask(id));
    const share = query.record;
    const space = useSpace(share?.spaceId).record;
    const [lastReport] = useReports('sharedTaskId', id).items;
    const canPress = useCanPress(share);
    const canWithdraw = useCan('edit', 'task') && Boolean(space) && share?.taskId !== id;
    const withdraw = useWithdrawal('task');
    const withdrawal = useAction(async () => (await withdraw(space, share.taskId)) && navigation.goBack());
    const openTask = useOpenTask();
    const [isReporting, setIsReporting] = useState(false);
    useSeenGroup(`reports:${id}`);
    useSeenGroup(statusGroup(id));
    useSeenGroup(`task:${id}`);

    if (!share) {
        return (
            <Page title={t('tasks.one')}>
                <Awaiting query={query} />
            </Page>
        );
    }
    return (
        <Page title={share.title} subtitle={space?.name}>
            <PageScroll>
                <SharedBanner spaceId={share.spaceId} />
                <TaskFacts task={share}>
                    {share.assigneeIds.includes(memberId) && (
                        <Fact icon="user">
                            <AppText>{t('progress.yours')}</AppText>
                        </Fact>
                    )}
                    {isGuest && canPress && (
                        <Button icon="send" title={t('progress.report')} onPress={() => setIsReporting(true)} />
                    )}
                    {share.canOpenTask && (
                        <Button look="tinted" title={t('progress.openTask')} onPress={() => openTask(share)} />
                    )}
                </TaskFacts>
                <StatusPanel type="sharedTask" item={share} readOnly={!canPress} />
                <ReportHistory field="sharedTaskId" id={id} />
                {canWithdraw && <Button look="danger" title={t('spaces.withdrawFrom', space)} {...withdrawal} />}
            </PageScroll>
            {isReporting && <ReportSheet share={share} last={lastReport} onClose={() => setIsReporting(false)} />}
        </Page>
    );
}
