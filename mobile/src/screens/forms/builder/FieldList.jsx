import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORM_LIMITS } from '@tcb/domain/forms';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { RoundButton } from '../../../components/RoundButton';
import { Row } from '../../../components/Row';
import { space } from '../../../constants/theme';
import { newId } from '../../../device/ids';
import { showDone } from '../../../utils/feedback';
import { AnswerSheet } from '../filling/AnswerSheet';
import { TYPE_ICONS } from '../icons';
import { FieldSheet } from './FieldSheet';

const newKey = () => `f${newId().slice(-12)}`;

function FieldLine({ field, onEdit, onMoveUp, onMoveDown }) {
    const { t } = useTranslation();
    return (
        <View style={styles.line}>
            <View style={styles.fill}>
                <Row
                    icon={TYPE_ICONS[field.type]}
                    title={field.label}
                    detail={`${t(`forms.types.${field.type}`)} · ${t(field.required ? 'forms.required' : 'forms.optional')}`}
                    label={t('forms.editNamed', field)}
                    onPress={onEdit}
                />
            </View>
            <RoundButton
                look="quiet"
                icon="arrow-up"
                label={t('forms.moveUp', field)}
                disabled={!onMoveUp}
                onPress={onMoveUp}
            />
            <RoundButton
                look="quiet"
                icon="arrow-down"
                label={t('forms.moveDown', field)}
                disabled={!onMoveDown}
                onPress={onMoveDown}
            />
        </View>
    );
}

function Preview({ fields, onClose }) {
    const { t } = useTranslation();
    const check = async () => showDone(t('forms.previewPassed'));
    return (
        <AnswerSheet
            title={t('forms.preview')}
            fields={fields}
            action={t('forms.tryIt')}
            onSubmit={check}
            onClose={onClose}
        >
            <Caption>{t('forms.previewHint')}</Caption>
        </AnswerSheet>
    );
}

/** Edits the `fields` of the form around it. */
export function FieldList() {
    const { t } = useTranslation();
    const { value: fields, onChange, error } = useField('fields');
    const [edited, setEdited] = useState(null);
    const [isPreviewing, setIsPreviewing] = useState(false);
    const isNew = !fields.some(({ key }) => key === edited?.key);

    function finish(changed) {
        onChange(changed);
        setEdited(null);
    }

    function save(field) {
        if (isNew) return finish([...fields, field]);
        // Someone may be filling it in now, and their answer would not fit another type.
        const key = field.type === edited.type ? field.key : newKey();
        finish(fields.map((each) => (each.key === edited.key ? { ...field, key } : each)));
    }

    const swapWithNext = (index) => () =>
        onChange([...fields.slice(0, index), fields[index + 1], fields[index], ...fields.slice(index + 2)]);

    return (
        <Labelled label={t('forms.fields')} error={error}>
            <View style={styles.lines}>
                {fields.map((field, index) => (
                    <FieldLine
                        key={field.key}
                        field={field}
                        onEdit={() => setEdited(field)}
                        onMoveUp={index > 0 ? swapWithNext(index - 1) : undefined}
                        onMoveDown={index < fields.length - 1 ? swapWithNext(index) : undefined}
                    />
                ))}
            </View>
            <View style={styles.actions}>
                {fields.length < FORM_LIMITS.fields && (
                    <Button
                        look="tinted"
                        icon="plus"
                        title={t('forms.addField')}
                        onPress={() =>
                            setEdited({ key: newKey(), label: '', type: 'text', required: true, options: [] })
                        }
                        style={styles.fill}
                    />
                )}
                {fields.length > 0 && (
                    <Button
                        look="outline"
                        icon="eye"
                        title={t('forms.preview')}
                        onPress={() => setIsPreviewing(true)}
                        style={styles.fill}
                    />
                )}
            </View>
            {edited && (
                <FieldSheet
                    field={edited}
                    onSave={save}
                    onRemove={isNew ? undefined : () => finish(fields.filter(({ key }) => key !== edited.key))}
                    onClose={() => setEdited(null)}
                />
            )}
            {isPreviewing && <Preview fields={fields} onClose={() => setIsPreviewing(false)} />}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    lines: { marginHorizontal: -space.md },
    line: { flexDirection: 'row', alignItems: 'center' },
    actions: { flexDirection: 'row', gap: space.sm },
    fill: { flex: 1 },
});
