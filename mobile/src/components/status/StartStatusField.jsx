import { useTranslation } from 'react-i18next';
import { refusePress } from '@tcb/domain/status';
import { useStatusSet } from '../../hooks/useStatus';
import { useViewer } from '../../hooks/useViewer';
import { optionOfButton } from '../../utils/statusWords';
import { ChoiceChips } from '../ChoiceChips';
import { useField } from '../forms/Form';
import { Labelled } from '../forms/Labelled';

/** The status of a new task: the starting button, or one that its creator could press from there without a note. */
export function StartStatusField({ statusSetId }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const set = useStatusSet(statusSetId);
    const { value, onChange, error } = useField('statusId');
    if (!set || !viewer) return null;

    const context = { viewer, type: 'task', item: { createdBy: viewer.id, statusId: set.startId }, set };
    const open = set.buttons.filter(({ id }) => id === set.startId || !refusePress(context, { statusId: id }));
    return (
        <Labelled label={t('status.title')} error={error}>
            <ChoiceChips
                label={t('status.title')}
                options={open.map(optionOfButton)}
                value={value ?? set.startId}
                onChange={onChange}
            />
        </Labelled>
    );
}
