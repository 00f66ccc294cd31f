import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { id } from '@tcb/domain/schemas/fields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { recordOf } from '../../store/workspace/records';
import { optionOfButton } from '../../utils/statusWords';
import { Caption } from '../AppText';
import { ChoiceField } from '../forms/ChoiceField';
import { FormSheet } from '../forms/FormSheet';

const schema = z.record(id, id);

const closestTo = (button, staying) =>
    staying.find(({ label }) => label === button.label) ??
    staying.find(({ isDone }, place) => isDone === button.isDone && (place === 0) === (button.order === 0)) ??
    staying.find(({ isDone }) => isDone === button.isDone) ??
    staying[0];

function ReassignSheet({ leaving, staying, inUse, answer }) {
    const { t } = useTranslation();
    const suggested = Object.fromEntries(leaving.map((button) => [button.id, closestTo(button, staying).id]));
    const form = useSchemaForm(schema, suggested, async (reassign) => answer(reassign));
    const options = staying.map(optionOfButton);
    return (
        <FormSheet
            title={t('status.reassign')}
            form={form}
            action={t('status.moveAndSave')}
            onClose={() => answer(null)}
        >
            <Caption>{t('status.reassignHint')}</Caption>
            {leaving.map(({ id: buttonId, label }) => (
                <ChoiceField
                    key={buttonId}
                    name={buttonId}
                    label={t('status.itemsAt', { count: inUse[buttonId], label })}
                    options={options}
                />
            ))}
        </FormSheet>
    );
}

/**
 * `withReassignment(sets, attempt)` runs `attempt(reassign)`, and asks where the items go whenever the server says
 * that a button is in use. `sets` has `fromSetId`, and `toSetId` or the `buttons` that stay. Render `sheet`.
 */
export function useReassignment() {
    const { store } = useWorkspace();
    const [question, setQuestion] = useState(null);
    const buttonsOf = (setId) => recordOf(store.getState(), 'statusSet', setId)?.buttons ?? [];

    async function withReassignment(sets, attempt, reassign) {
        try {
            return await attempt(reassign);
        } catch (error) {
            const inUse = error.current?.inUse ?? {};
            const leaving = buttonsOf(sets.fromSetId).filter((button) => inUse[button.id]);
            const staying = sets.buttons ?? buttonsOf(sets.toSetId);
            if (leaving.length === 0 || staying.length === 0) throw error;
            const chosen = await new Promise((answer) => setQuestion({ leaving, staying, inUse, answer }));
            setQuestion(null);
            if (!chosen) throw error;
            return withReassignment(sets, attempt, chosen);
        }
    }

    return { withReassignment, sheet: question && <ReassignSheet {...question} /> };
}
