import { useTranslation } from 'react-i18next';
import { whyNotEditable } from '@tcb/domain/chat';
import { messagesApi } from '../../../api/messages';
import { MenuSheet } from '../../../components/MenuSheet';
import { copyText } from '../../../device/clipboard';
import { useQueue } from '../../../hooks/useQueue';
import { useCan } from '../../../hooks/useViewer';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { confirm } from '../../../store/confirm';
import { dayAndTime } from '../../../utils/dates';
import { showDone, showError } from '../../../utils/feedback';
import { useConversation } from '../messages/ConversationContext';
import { Quote } from '../messages/Quote';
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

    async function remove() {
        const question = {
            title: t('chat.deleteTitle'),
            message: t('chat.deleteWarning'),
            action: t('chat.delete'),
            isDestructive: true,
        };
        if (!(await confirm(question))) return;
        if (!(await outbox.takeBack(id))) queue(messagesApi.remove(id, connection.now()));
    }

    const items = [
        canWrite && !isClosed && item('corner-up-left', 'reply', () => onReply(message)),
        (meetingUrl || text) &&
            item('copy', 'copy', () => copyText(meetingUrl ?? text).then(() => showDone(t('chat.copied')), showError)),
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
        isMine && !thread.archived && { ...item('trash-2', 'delete', remove), isDanger: true },
    ];
    return (
        <MenuSheet title={dayAndTime(message.sentAt)} items={items} onClose={onClose}>
            <Quote quote={{ senderId: message.senderId, text: summaryOf(message) }} />
            {canWrite && <ReactionPicker message={message} onPicked={onClose} />}
        </MenuSheet>
    );
}
