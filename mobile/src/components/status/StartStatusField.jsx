import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refusePress } from '@tcb/domain/status';
import { useStatusSet } from '../../hooks/useStatus';
import { useViewer } from '../../hooks/useViewer';
import { Chip, chipRow } from '../Chip';
import { useField } from '../forms/Form';
import { Labelled } from '../forms/Labelled';

/** The status of a new task: the starting button, or one that its creator could press from there without a note. */
export function StartStatusField({ name = 'statusId', statusSetId }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const set = useStatusSet(statusSetId);
    const { value, onChange, error } = useField(name);
    if (!set || !viewer) return null;

    const context = { viewer, type: 'task', item: { createdBy: viewer.id, statusId: set.startId }, set };
    const open = set.buttons.filter(({ id }) => id === set.startId || !refusePress(context, { statusId: id }));
    return (
        <Labelled label={t('status.title')} error={error}>
            <View role="radiogroup" aria-label={t('status.title')} style={chipRow}>
                {open.map(({ id, label }) => (
                    <Chip
                        key={id}
                        role="radio"
                        title={label}
                        isOn={id === (value ?? set.startId)}
                        onPress={() => onChange(id)}
                    />
                ))}
            </View>
        </Labelled>
    );
}
