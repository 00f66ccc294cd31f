import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { note } from '@tcb/domain/schemas/status';
import { findButton } from '@tcb/domain/status';
import { isSharedTopic } from '@tcb/domain/topics';
import { boardApi } from '../../api/status';
import { AppText, Caption } from '../../components/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { newId } from '../../device/ids';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';
import { optionOfButton } from '../../utils/statusWords';
import { headingOf } from '../topics/wording';

function Report({ topics, movedIds, refused, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t('status.report', { moved: movedIds.length, refused: refused.length })} onClose={onClose}>
            {refused.map(({ id, message }) => (
                <View key={id}>
                    <AppText variant="item">{headingOf(topics.find((topic) => topic.id === id))}</AppText>
                    <Caption color={colors.errorText}>{message}</Caption>
                </View>
            ))}
        </Sheet>
    );
}

/** Presses one button on several `topics`, as they stood when it opened, and then lists those that were refused. */
export function MoveSeveralSheet({ set, topics, onMoved, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [report, setReport] = useState(null);
    const [seen] = useState(() =>
        topics.map(({ id, statusId, statusVersion }) => ({
            id,
            fromStatusId: statusId,
            statusVersion,
            pressId: newId(),
        })),
    );
    const schema = z
        .object({ statusId: z.string(t('status.chooseButton')), note })
        .refine((move) => move.note || !findButton(set, move.statusId)?.needsNote, {
            path: ['note'],
            error: t('status.buttonNeedsNote'),
        });
    const form = useSchemaForm(schema, { statusId: null, note: '' }, async (move) => {
        const answer = await perform(boardApi.move({ ...move, topics: seen }));
        onMoved();
        if (answer.refused.length > 0) return setReport(answer);
        showDone(t('status.movedCount', { count: answer.movedIds.length }));
        onClose();
    });

    if (report) return <Report topics={topics} {...report} onClose={onClose} />;
    const guestsRead = topics.some(isSharedTopic);
    return (
        <FormSheet
            title={t('status.moveCount', { count: topics.length })}
            form={form}
            action={t('status.move')}
            onClose={onClose}
        >
            <ChoiceField name="statusId" label={t('status.moveTo')} options={set.buttons.map(optionOfButton)} />
            <TextField
                name="note"
                label={t('status.note')}
                hint={t(guestsRead ? 'status.noteOnEachShared' : 'status.noteOnEach')}
                multiline
            />
        </FormSheet>
    );
}
