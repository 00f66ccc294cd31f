import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { note } from '@tcb/domain/schemas/status';
import { findButton, isPhoto, refusePress } from '@tcb/domain/status';
import { isSharedTopic } from '@tcb/domain/topics';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useContainer, useContainerPeople } from '../../hooks/useTopics';
import { useWorkspace } from '../../hooks/useWorkspace';
import { queuePress } from '../../store/presses';
import { AttachmentsField } from '../attachments/AttachmentsField';
import { useField } from '../forms/Form';
import { FormSheet } from '../forms/FormSheet';
import { MentionField } from '../forms/MentionField';

function PhotoField({ tray, label }) {
    const { error } = useField('photo');
    return <AttachmentsField tray={tray} label={label} error={!tray.items.some(isPhoto) && error} />;
}

/** Asks for the note and the photos that go with a press of `to`. */
export function PressSheet({ context, to, onClose }) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const tray = useAttachmentTray();
    const { type, item, set, viewer } = context;
    const { people } = useContainerPeople(useContainer(item));

    const schema = z.object({ note }).superRefine((values, issues) => {
        const refusal = refusePress(context, { statusId: to.id, note: values.note, attachments: tray.items });
        const path = [refusal?.rule === 'photo' ? 'photo' : 'note'];
        if (refusal) issues.addIssue({ code: 'custom', path, message: refusal.message });
    });
    const form = useSchemaForm(schema, { note: '' }, async (values) => {
        const press = { type, item, from: findButton(set, item.statusId), to };
        await queuePress(workspace, press, { note: values.note, attachments: await tray.queue() });
        onClose();
    });

    const guestsRead = type === 'topic' && isSharedTopic(item) && !viewer.isGuest;
    return (
        <FormSheet
            title={to.label}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            action={t('status.moveToButton', { label: to.label })}
            onClose={onClose}
        >
            <MentionField
                name="note"
                label={t('status.note')}
                hint={guestsRead && t('status.guestsReadNote')}
                people={people}
            />
            <PhotoField tray={tray} label={t(to.needsPhoto ? 'status.photo' : 'status.attachments')} />
        </FormSheet>
    );
}
