import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { buttonSchema, isSameLabel, SAME_LABEL } from '@tcb/domain/schemas/status';
import { hasRules } from '@tcb/domain/status';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { Button } from '../../Button';
import { chipRow } from '../../Chip';
import { ChoiceField } from '../../forms/ChoiceField';
import { FormSheet } from '../../forms/FormSheet';
import { TextField } from '../../forms/TextField';
import { ColorField } from './ColorField';
import { FlagChip } from './FlagChip';
import { RuleFields } from './RuleFields';

/** A plain button stays plain: its rules are out of sight until they are asked for. */
function Rules({ button, others }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(hasRules(button) || Boolean(button.guestLabel));
    if (isOpen) return <RuleFields others={others} />;
    return <Button look="outline" icon="sliders" title={t('status.addRules')} onPress={() => setIsOpen(true)} />;
}

/** Edits one button of a set that is not saved yet. `onSave` also gets its `position` and `isStart`. */
export function ButtonSheet({ button, buttons, mayBecomeStart, onSave, onRemove, onClose }) {
    const { t } = useTranslation();
    const others = buttons.filter(({ id }) => id !== button.id);
    const isNew = others.length === buttons.length;
    const schema = buttonSchema
        .safeExtend({ position: z.int(), isStart: z.boolean() })
        .refine(({ label }) => !others.some((other) => isSameLabel(other.label, label)), {
            path: ['label'],
            error: SAME_LABEL,
        });
    const position = isNew ? buttons.length : buttons.findIndex(({ id }) => id === button.id);
    const form = useSchemaForm(schema, { ...button, position, isStart: false }, async (values) => onSave(values));
    const positions = [...others, button].map((_, index) => ({ value: index, label: String(index + 1) }));

    return (
        <FormSheet
            title={t(isNew ? 'status.newButton' : 'status.editButton')}
            form={form}
            action={t('status.applyButton')}
            onClose={onClose}
        >
            <TextField name="label" label={t('status.label')} isLast />
            <ColorField />
            <View style={chipRow}>
                <FlagChip name="isDone" title={t('status.countsAsDone')} />
                {mayBecomeStart && <FlagChip name="isStart" title={t('status.startHere')} />}
            </View>
            {others.length > 0 && <ChoiceField name="position" label={t('status.position')} options={positions} />}
            <Rules button={button} others={others} />
            {!isNew && others.length > 0 && (
                <Button look="danger" icon="trash-2" title={t('status.deleteButton')} onPress={onRemove} />
            )}
        </FormSheet>
    );
}
