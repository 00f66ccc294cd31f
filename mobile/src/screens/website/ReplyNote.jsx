import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { noteSchema } from '@tcb/domain/schemas/website';
import { websiteApi } from '../../api/website';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { InternalCard } from '../../components/InternalCard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { saveOrAsk } from '../../store/saveOrAsk';

function NoteSheet({ request, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [seen] = useState(request);
    const form = useSchemaForm(noteSchema, { note: seen.note }, async ({ note }) => {
        await saveOrAsk(seen, ['note'], (baseVersion) => perform(websiteApi.edit(seen.id, { note, baseVersion })));
        onClose();
    });
    return (
        <FormSheet title={t('website.note')} form={form} onClose={onClose}>
            <TextField name="note" label={t('website.noteField')} hint={t('website.noteHint')} multiline />
        </FormSheet>
    );
}

export function ReplyNote({ request, canEdit }) {
    const { t } = useTranslation();
    const [isWriting, setIsWriting] = useState(false);
    if (!request.note && !canEdit) return null;
    return (
        <InternalCard label={t('website.noteIsInternal')}>
            {Boolean(request.note) && <AppText selectable>{request.note}</AppText>}
            {canEdit && (
                <Button
                    look="outline"
                    icon="edit-2"
                    title={t(request.note ? 'website.editNote' : 'website.addNote')}
                    onPress={() => setIsWriting(true)}
                />
            )}
            {isWriting && <NoteSheet request={request} onClose={() => setIsWriting(false)} />}
        </InternalCard>
    );
}
