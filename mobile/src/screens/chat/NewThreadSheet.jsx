import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { newThreadSchema } from '@tcb/domain/schemas/chat';
import { threadsApi } from '../../api/threads';
import { FormSheet } from '../../components/forms/FormSheet';
import { PeopleField } from '../../components/forms/PeopleField';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useDirectChat } from '../../hooks/useDirectChat';
import { useOpenScreen } from '../../hooks/useLayout';
import { useColleagues } from '../../hooks/useMembers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';

/** One person makes a direct thread; several make a group. */
const formSchema = z.preprocess(
    ({ name, memberIds }) =>
        memberIds.length > 1
            ? { type: 'group', name: name.trim() || undefined, memberIds }
            : { type: 'direct', memberIds },
    newThreadSchema,
);

export function NewThreadSheet({ onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const directChatWith = useDirectChat();
    const [id] = useState(newId);
    const form = useSchemaForm(formSchema, { name: '', memberIds: [] }, async (fields) => {
        const thread = await (fields.type === 'direct'
            ? directChatWith(fields.memberIds[0])
            : perform(threadsApi.create({ id, ...fields })));
        onClose();
        openScreen('Thread', { id: thread.id });
    });
    const isGroup = useWatch({ control: form.control, name: 'memberIds' }).length > 1;
    return (
        <FormSheet title={t('chat.newThread')} form={form} action={t('chat.start')} onClose={onClose}>
            <PeopleField
                name="memberIds"
                label={t('chat.with')}
                people={useColleagues(memberId)}
                emptyHint={t('members.nobodyYet')}
            />
            {isGroup && <TextField name="name" label={t('chat.groupName')} hint={t('chat.groupNameHint')} isLast />}
        </FormSheet>
    );
}
