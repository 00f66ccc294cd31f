import { useTranslation } from 'react-i18next';
import { mayRemind } from '@tcb/domain/topics';
import { receiptsApi } from '../../api/topics';
import { Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { PeopleList } from '../../components/PeopleList';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { dayAndTime } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { showDone } from '../../utils/feedback';

/** Who has read a topic or a comment and when, and who has not. */
export function ReceiptsSheet({ type, post, container, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const viewer = useViewer();
    const query = useAnswer(receiptsApi.list(type, post.id));
    const receipts = new Map(query.answer?.items.map((receipt) => [receipt.memberId, receipt]));
    const readerIds = [...receipts.keys()].filter((id) => receipts.get(id).readAt);
    const laggardIds = [...receipts.keys()].filter((id) => !receipts.get(id).readAt);
    const count = laggardIds.filter((id) => id !== viewer.id).length;

    function detailOf(memberId) {
        const { readAt, isGuest } = receipts.get(memberId);
        return dotted(isGuest && t('spaces.guest'), readAt && dayAndTime(readAt));
    }
    const remind = useAction(async () => {
        await perform(receiptsApi.remind(type, post.id));
        showDone(t('topics.reminded', { count }));
        onClose();
    });
    return (
        <Sheet title={query.answer ? t('topics.readBy', query.answer) : t('topics.whoHasRead')} onClose={onClose}>
            {!query.answer && <Awaiting query={query} />}
            {query.answer?.readerCount === 0 && <Caption>{t('topics.noReaders')}</Caption>}
            <PeopleList title={t('topics.haveRead')} ids={readerIds} detailOf={detailOf} />
            <PeopleList title={t('topics.haveNotRead')} ids={laggardIds} detailOf={detailOf} />
            {count > 0 && mayRemind(viewer, post) && !container?.archived && (
                <Button look="tinted" icon="bell" title={t('topics.remind', { count })} {...remind} />
            )}
        </Sheet>
    );
}
