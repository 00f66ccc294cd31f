import { useTranslation } from 'react-i18next';
import { OWN_BUTTONS } from '@tcb/domain/schemas/status';
import { useStatusSets } from '../../hooks/useStatus';
import { ChoiceChips } from '../ChoiceChips';
import { useField } from '../forms/Form';
import { Labelled } from '../forms/Labelled';
import { ButtonsField } from './editor/ButtonsField';
import { firstButtons } from './editor/drafts';
import { labelsOf, optionOfSet } from './StatusSetField';

/** Fills a topic's `statusSetId` and `buttons`: a set, no status, or buttons made on the spot. */
export function TopicStatusField({ container }) {
    const { t } = useTranslation();
    const sets = useStatusSets().items;
    const setId = useField('statusSetId');
    const buttons = useField('buttons');
    const setChosen = setId.value === undefined ? container?.statusSetId : setId.value;
    const chosen = buttons.value ? OWN_BUTTONS : setChosen;
    function choose(value) {
        setId.onChange(value === OWN_BUTTONS ? null : value);
        buttons.onChange(value === OWN_BUTTONS ? (buttons.value ?? firstButtons()) : null);
    }
    const options = [
        ...sets.map(optionOfSet),
        { value: OWN_BUTTONS, label: t('status.ownButtons') },
        { value: null, label: t('status.noStatus') },
    ];
    return (
        <>
            <Labelled
                label={t('status.buttons')}
                hint={labelsOf(sets.find(({ id }) => id === chosen))}
                error={setId.error}
            >
                <ChoiceChips label={t('status.buttons')} options={options} value={chosen} onChange={choose} />
            </Labelled>
            {chosen === OWN_BUTTONS && <ButtonsField />}
        </>
    );
}
