import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOST_BUTTONS } from '@tcb/domain/schemas/status';
import { setWarnings } from '@tcb/domain/status';
import { radii, space, tones } from '../../../constants/theme';
import { dotted } from '../../../utils/dotted';
import { ruleSummary } from '../../../utils/statusWords';
import { Caption } from '../../AppText';
import { Button } from '../../Button';
import { useField } from '../../forms/Form';
import { Labelled } from '../../forms/Labelled';
import { Glyph } from '../../Glyph';
import { ButtonRow } from '../ButtonRow';
import { ButtonSheet } from './ButtonSheet';
import { draftButton, placedAt, without } from './drafts';
import { SetPreview } from './SetPreview';
import { SortableRows } from './SortableRows';

function Warning({ warning: { kind, button } }) {
    const { t } = useTranslation();
    return (
        <View role="alert" style={styles.warning}>
            <Glyph name="alert-triangle" size={16} color={tones.amber.ink} />
            <Caption color={tones.amber.ink} style={styles.warningText}>
                {t(`status.warning.${kind}`, { label: button?.label })}
            </Caption>
        </View>
    );
}

/** Edits a form's `buttons`. `start` is the field of the starting button; without it, the first one starts. */
export function ButtonsField({ start }) {
    const { t } = useTranslation();
    const { value: buttons, onChange, error } = useField('buttons');
    const [edited, setEdited] = useState(null);
    const startId = start?.value ?? buttons[0].id;

    function save({ position, isStart, ...button }) {
        onChange(placedAt(buttons, button, position));
        if (isStart) start?.onChange(button.id);
        setEdited(null);
    }

    function remove() {
        const rest = without(buttons, edited.id);
        onChange(rest);
        if (edited.id === startId) start?.onChange(rest[0].id);
        setEdited(null);
    }

    function renderRow(button) {
        const marks = [button.id === startId && t('status.start'), button.isDone && t('status.done')];
        const detail = dotted(...marks, ruleSummary(button)) || t('status.noRules');
        return (
            <ButtonRow
                button={button}
                icon={button.id === startId ? 'flag' : undefined}
                label={t('status.editButtonNamed', { label: button.label, detail })}
                detail={detail}
                onPress={() => setEdited(button)}
            />
        );
    }

    return (
        <>
            <Labelled label={t('status.buttonList')} error={error}>
                <SortableRows
                    items={buttons}
                    renderRow={renderRow}
                    onMove={(button, index) => onChange(placedAt(buttons, button, index))}
                />
                {buttons.length < MOST_BUTTONS && (
                    <Button
                        look="tinted"
                        icon="plus"
                        title={t('status.addButton')}
                        onPress={() => setEdited(draftButton(buttons))}
                    />
                )}
            </Labelled>
            {setWarnings({ buttons, startId }).map((warning) => (
                <Warning key={`${warning.kind} ${warning.button?.id}`} warning={warning} />
            ))}
            <SetPreview key={startId} buttons={buttons} startId={startId} />
            {edited && (
                <ButtonSheet
                    button={edited}
                    buttons={buttons}
                    mayBecomeStart={Boolean(start) && edited.id !== startId}
                    onSave={save}
                    onRemove={remove}
                    onClose={() => setEdited(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    warning: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.md,
        borderRadius: radii.control,
        backgroundColor: tones.amber.ground,
    },
    warningText: { flex: 1 },
});
