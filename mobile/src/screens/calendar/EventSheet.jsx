import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newEventSchema } from '@tcb/domain/schemas/calendar';
import { eventsApi } from '../../api/events';
import { meetingsApi } from '../../api/meetings';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { useAction } from '../../hooks/useAction';
import { useOne } from '../../hooks/useQuery';
import { useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { hourOn } from '../../utils/calendar';
import { changedFields } from '../../utils/changedFields';
import { showDone } from '../../utils/feedback';
import { EventAudienceFields } from './EventAudienceFields';
import { EventTimeFields } from './EventTimeFields';

const BLANK = { title: '', allDay: false, visibility: 'workspace', scopeId: null, attendeeIds: [], meetingUrl: null };

function MeetingLinkField({ form }) {
    const { t } = useTranslation();
    const { send, workspaceId } = useWorkspace();
    const { record: service } = useOne(meetingsApi.service(workspaceId));
    const makeRoom = useAction(async () => {
        const { data } = await send(meetingsApi.room());
        form.setValue('meetingUrl', data.meetingUrl, { shouldDirty: true, shouldValidate: true });
    });
    return (
        <>
            <TextField
                name="meetingUrl"
                kind="url"
                label={t('calendar.meetingLink')}
                hint={t('calendar.optional')}
                isOptional
            />
            {service && <Button look="tinted" icon="video" title={t('calendar.newRoom', service)} {...makeRoom} />}
        </>
    );
}

/** Edits `event`, or creates one on `day`. */
export function EventSheet({ event, day, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [before] = useState(() => event ?? { ...BLANK, ...hourOn(day), id: newId() });
    // A deactivated attendee is not in the picker, so could not be taken off.
    const deactivated = useRecords('member', before.attendeeIds).filter(({ active }) => !active);
    const attendeeIds = before.attendeeIds.filter((id) => !deactivated.some((member) => member.id === id));

    const form = useSchemaForm(newEventSchema, { ...before, attendeeIds }, async (fields) => {
        await perform(event ? eventsApi.edit(event.id, changedFields(before, fields)) : eventsApi.create(fields));
        if (!event) showDone(t('calendar.created'));
        onClose();
    });

    return (
        <FormSheet title={t(event ? 'calendar.edit' : 'calendar.new')} form={form} onClose={onClose}>
            <TextField name="title" label={t('calendar.eventTitle')} />
            <EventTimeFields form={form} />
            <EventAudienceFields form={form} />
            <MeetingLinkField form={form} />
        </FormSheet>
    );
}
