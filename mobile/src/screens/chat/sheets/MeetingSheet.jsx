import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { meetingLinkSchema } from '@tcb/domain/schemas/meetings';
import { threadsApi } from '../../../api/threads';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useAction } from '../../../hooks/useAction';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { usePostAndOpen } from '../useMeeting';

const schema = meetingLinkSchema.extend({ isKept: z.boolean() });

export function MeetingSheet({ thread, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const postAndOpen = usePostAndOpen(thread.id);
    const form = useSchemaForm(schema, { meetingUrl: '', isKept: true }, async ({ meetingUrl, isKept }) => {
        if (isKept) await perform(threadsApi.edit(thread.id, { meetingUrl }));
        onClose();
        await postAndOpen(meetingUrl);
    });
    const uses = [
        { value: true, label: t('chat.always') },
        { value: false, label: t('chat.once') },
    ];
    return (
        <FormSheet title={t('chat.meeting')} form={form} action={t('chat.postAndJoin')} onClose={onClose}>
            <TextField name="meetingUrl" kind="url" label={t('chat.roomLink')} hint={t('chat.roomLinkHint')} />
            <ChoiceField name="isKept" label={t('chat.useRoom')} options={uses} />
        </FormSheet>
    );
}

export function LinkedRoomSheet({ thread, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const link = (fields) => perform(threadsApi.edit(thread.id, fields)).then(onClose);
    const form = useSchemaForm(meetingLinkSchema, { meetingUrl: thread.meetingUrl ?? '' }, link);
    const unlink = useAction(() => link({ meetingUrl: null }));
    return (
        <FormSheet title={t('chat.room')} form={form} onClose={onClose}>
            <TextField name="meetingUrl" kind="url" label={t('chat.roomLink')} hint={t('chat.linkedRoomHint')} isLast />
            {Boolean(thread.meetingUrl) && <Button look="danger" title={t('chat.unlinkRoom')} {...unlink} />}
        </FormSheet>
    );
}
