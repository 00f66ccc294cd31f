import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageEditSchema, messageTextSchema } from '@tcb/domain/schemas/chat';
import { messagesApi } from '../../../api/messages';
import { FormSheet } from '../../../components/forms/FormSheet';
import { MentionField } from '../../../components/forms/MentionField';
import { newId } from '../../../device/ids';
import { canHover } from '../../../device/inputs';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

export function EditSheet({ message, people, onClose }) {
    const { t } = useTranslation();
    const { outbox, connection } = useWorkspace();
    const { length } = message.text;
    const [caretAtEnd] = useState(canHover && { autoFocus: true, selection: { start: length, end: length } });
    const schema = message.attachments?.length ? messageEditSchema : messageTextSchema;
    const form = useSchemaForm(schema, { text: message.text }, async ({ text }) => {
        if (text !== message.text) await outbox.add(messagesApi.edit(message.id, text, connection.now()));
        onClose();
    });
    return (
        <FormSheet title={t('chat.editTitle')} form={form} onClose={onClose}>
            <MentionField name="text" label={t('chat.text')} people={people} submitsOnEnter {...caretAtEnd} />
        </FormSheet>
    );
}

export function NoticeSheet({ thread, people, onClose }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const form = useSchemaForm(messageTextSchema, { text: '' }, async ({ text }) => {
        await outbox.add(messagesApi.send(newId(), thread.id, { text, isNotice: true }));
        onClose();
    });
    return (
        <FormSheet title={t('chat.noticeAction')} form={form} action={t('chat.sendNotice')} onClose={onClose}>
            <MentionField name="text" label={t('chat.notice')} hint={t('chat.noticeHint')} people={people} />
        </FormSheet>
    );
}
