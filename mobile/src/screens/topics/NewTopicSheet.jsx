import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { excerptOf } from '@tcb/domain/chat';
import { newTopicSchema } from '@tcb/domain/schemas/topics';
import { isSharedTopic } from '@tcb/domain/topics';
import { topicsApi } from '../../api/topics';
import { FormSheet } from '../../components/forms/FormSheet';
import { TopicStatusField } from '../../components/status/TopicStatusField';
import { newId } from '../../device/ids';
import { useAttachmentTray } from '../../hooks/useAttachmentTray';
import { useOpenScreen } from '../../hooks/useLayout';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useContainer, useContainerPeople } from '../../hooks/useTopics';
import { useWorkspace } from '../../hooks/useWorkspace';
import { plainText } from '../../utils/formatting';
import { PlaceField } from './PlaceField';
import { PlanFields, RequesterField } from './PlanFields';
import { PostFields } from './PostFields';
import { wordsFor } from './wording';

const SUGGESTED_TITLE_LENGTH = 80;

/** A message's first line becomes the title, and the body holds all of it unless that would only repeat the title. */
function wordsOf({ text }) {
    const title = excerptOf(plainText(text.split('\n')[0]), SUGGESTED_TITLE_LENGTH).trim();
    return { title, body: title === text ? '' : text };
}

/** Posts a topic in the given container, or turns `fromMessage` into one and leaves its card in the thread. */
export function NewTopicSheet({ containerType = 'project', containerId, fromMessage, onClose }) {
    const { t } = useTranslation();
    const { perform, isGuest, memberId } = useWorkspace();
    const openScreen = useOpenScreen();
    const thread = useRecord('thread', fromMessage?.threadId);
    const tray = useAttachmentTray({ initial: fromMessage?.attachments });
    const [id] = useState(newId);
    const spaceIds = useRecords('space').map((space) => space.id);
    const placeOf = (placeId) => ({
        containerType: spaceIds.includes(placeId) ? 'extranet' : containerType,
        containerId: placeId,
    });

    const form = useSchemaForm(
        newTopicSchema,
        {
            containerType,
            containerId: containerId ?? (thread?.type === 'project' ? thread.refId : ''),
            ...wordsOf(fromMessage ?? { text: '' }),
            requesterId: memberId,
            ownerId: null,
            dueDate: null,
            statusSetId: undefined,
            buttons: null,
        },
        async (fields) => {
            const attachmentIds = (await tray.upload()).map((attachment) => attachment.id);
            const topic = { ...fields, ...placeOf(fields.containerId), id };
            // The field is out of sight in a project, and may still name a guest of a space that was chosen before.
            if (!isSharedTopic(topic)) topic.requesterId = memberId;
            await perform(topicsApi.create({ ...topic, attachmentIds, fromMessageId: fromMessage?.id }));
            if (!fromMessage) openScreen('Topic', { id });
            onClose();
        },
    );
    const place = placeOf(useWatch({ control: form.control, name: 'containerId' }));
    const container = useContainer(place);
    const { people } = useContainerPeople(container);

    const words = wordsFor({ containerType });
    return (
        <FormSheet
            title={t(`${words}.new`)}
            form={{ ...form, isDirty: form.isDirty || tray.isChanged }}
            action={t(`${words}.post`)}
            onClose={onClose}
        >
            {fromMessage && <PlaceField />}
            <PostFields place={place} people={people} tray={tray} />
            {!isGuest && container && (
                <>
                    {isSharedTopic(place) && <RequesterField container={container} authorId={memberId} />}
                    <PlanFields container={container} />
                    <TopicStatusField container={container} />
                </>
            )}
        </FormSheet>
    );
}
