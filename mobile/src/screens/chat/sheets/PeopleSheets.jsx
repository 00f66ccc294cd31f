import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { messagesApi } from '../../../api/messages';
import { Button } from '../../../components/Button';
import { PeopleList } from '../../../components/PeopleList';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { readersOf } from '../../../hooks/useReadPositions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { dayAndTime } from '../../../utils/dates';
import { showDone } from '../../../utils/feedback';
import { useConversation } from '../messages/ConversationContext';

export function ReadersSheet({ message, onClose }) {
    const { t } = useTranslation();
    const { readPositions, memberIds } = useConversation();
    const readerIds = readersOf(useStore(readPositions), message, memberIds);
    const otherIds = memberIds.filter((id) => id !== message.senderId && !readerIds.includes(id));
    return (
        <Sheet title={t('chat.readersAction')} onClose={onClose}>
            <PeopleList title={t('chat.read')} ids={readerIds} />
            <PeopleList title={t('chat.notRead')} ids={otherIds} />
        </Sheet>
    );
}

export function ReactionsSheet({ message, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t('chat.reactionsAction')} onClose={onClose}>
            {message.reactions?.map(({ emoji, memberIds }) => (
                <PeopleList key={emoji} title={emoji} ids={memberIds} />
            ))}
        </Sheet>
    );
}

export function ConfirmationsSheet({ message, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const { memberIds } = useConversation();
    const { waitingIds, confirmations } = message.notice;
    const stillWaitingIds = waitingIds.filter((id) => memberIds.includes(id));
    const remind = useAction(async () => {
        await perform(messagesApi.remind(message.id));
        showDone(t('chat.reminded'));
    });
    const confirmedAt = (id) => dayAndTime(confirmations.find((each) => each.memberId === id).at);
    return (
        <Sheet title={t('chat.confirmationsAction')} onClose={onClose}>
            <PeopleList title={t('chat.notConfirmed')} ids={stillWaitingIds} />
            {message.senderId === memberId && stillWaitingIds.length > 0 && (
                <Button icon="bell" title={t('chat.remind')} {...remind} />
            )}
            <PeopleList
                title={t('chat.confirmed')}
                ids={confirmations.map((each) => each.memberId)}
                detailOf={confirmedAt}
            />
        </Sheet>
    );
}
