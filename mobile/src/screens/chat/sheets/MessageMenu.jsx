import { useTranslation } from 'react-i18next';
import { whyNotEditable } from '@tcb/domain/chat';
import { messagesApi } from '../../../api/messages';
import { MenuSheet } from '../../../components/MenuSheet';
import { Quote } from '../../../components/Quote';
import { useAction } from '../../../hooks/useAction';
import { useCopy } from '../../../hooks/useCopy';
import { useQueue } from '../../../hooks/useQueue';
import { useCan } from '../../../hooks/useViewer';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { dayAndTime } from '../../../utils/dates';
import { useConversation } from '../messages/ConversationContext';
import { summaryOf } from '../summaryOf';
import { ReactionPicker } from './ReactionPicker';

export function MessageMenu({ message, thread, show, onReply, onClose }) {
    const { isClosed } = useConversation();
    const { t } = useTranslation();
    const { memberId, connection, outbox } = useWorkspace();
    const queue = useQueue();
    const canPostTopics = useCan('create', 'topic');
    const { id, text, meetingUrl, pinnedAt } = message;
    const isMine = message.senderId === memberId;
    const isStored = Boolean(message.seq);
    const canWrite = isStored && !thread.archived;
    const canEdit = isMine && !thread.archived && !whyNotEditable(message);

    const item = (icon, name, onPress) => ({ icon, title: t(`chat.${name}`), onPress });
    const opens = (icon, sheet) => item(icon, `${sheet}Action`, () => show(sheet, message));

    const copy = useCopy(meetingUrl ?? text);
    const remove = useAction(
        async () => (await outbox.takeBack(id)) || queue(messagesApi.remove(id, connection.now())),
        {
            title: t('chat.deleteTitle'),
            message: t('chat.deleteWarning'),
            action: t('chat.delete'),
            isDestructive: true,
        },
    );

    const items = [
        canWrite && !isClosed && item('corner-up-left', 'reply', () => onReply(message)),
        (meetingUrl || text) && item('copy', 'copy', copy.onPress),
        isStored && opens('corner-up-right', 'forward'),
        canWrite &&
            item('bookmark', pinnedAt ? 'unpin' : 'pin', () =>
                queue(messagesApi.pin(id, pinnedAt ? null : connection.now())),
            ),
        canWrite && canPostTopics && !meetingUrl && !message.topicId && opens('message-square', 'topic'),
        isStored && opens('eye', 'readers'),
        message.reactions?.length > 0 && opens('smile', 'reactions'),
        message.notice && opens('check-square', 'confirmations'),
        canEdit && opens('edit-2', 'edit'),
        isMine && !thread.archived && { ...item('trash-2', 'delete', remove.onPress), isDanger: true },
    ];
    return (
        <MenuSheet title={dayAndTime(message.sentAt)} items={items} onClose={onClose}>
            <Quote quote={{ senderId: message.senderId, text: summaryOf(message) }} />
            {canWrite && <ReactionPicker message={message} onPicked={onClose} />}
        </MenuSheet>
    );
}
