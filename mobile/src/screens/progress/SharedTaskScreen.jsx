import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { progressApi } from '../../api/progress';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Page, PageScroll } from '../../components/Page';
import { SharedBanner } from '../../components/SharedBanner';
import { StatusPanel } from '../../components/status/StatusPanel';
import { useCanSteer, useOpenTask, useReports } from '../../hooks/useProgress';
import { useOne } from '../../hooks/useQuery';
import { useQuietFor } from '../../hooks/useQuietFor';
import { useSpace } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Fact, TaskFacts } from '../tasks/TaskFacts';
import { useCanPress } from '../tasks/TaskRow';
import { ReportHistory } from './ReportHistory';
import { ReportSheet } from './ReportSheet';
import { useWithdrawal } from './ShareTaskSheet';

/** A task as one space has it. The guest who is assigned changes its status and reports here. */
export function SharedTaskScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { id } = route.params;
    const { isGuest } = useWorkspace();
    const query = useOne(progressApi.sharedTask(id));
    const share = query.record;
    const space = useSpace(share?.spaceId).record;
    const [lastReport] = useReports('sharedTaskId', id).items;
    const canPress = useCanPress(share);
    const canWithdraw = useCanSteer(space) && share?.taskId !== id;
    const withdrawal = useWithdrawal(space, share?.taskId, () => navigation.goBack());
    const openTask = useOpenTask();
    const [isReporting, setIsReporting] = useState(false);
    useQuietFor(`reports:${id}`);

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
                    {share.assigneeIds.length > 0 && (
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
                {canWithdraw && <Button look="danger" title={withdrawal.label} {...withdrawal} />}
            </PageScroll>
            {isReporting && <ReportSheet share={share} last={lastReport} onClose={() => setIsReporting(false)} />}
        </Page>
    );
}
