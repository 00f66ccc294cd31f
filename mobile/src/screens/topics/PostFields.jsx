import { useTranslation } from 'react-i18next';
import { isSharedTopic } from '@tcb/domain/topics';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { MentionField } from '../../components/forms/MentionField';
import { TextField } from '../../components/forms/TextField';
import { SharedBanner } from '../../components/SharedBanner';

/** What a topic says. `place` is `{ containerType, containerId }`. */
export function PostFields({ place, people, tray }) {
    const { t } = useTranslation();
    return (
        <>
            {isSharedTopic(place) && <SharedBanner spaceId={place.containerId} />}
            <TextField name="title" label={t('topics.titleField')} />
            <MentionField name="body" label={t('topics.details')} people={people} />
            <AttachmentsField tray={tray} label={t('topics.attachments')} />
        </>
    );
}
