import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStatusSets } from '../../hooks/useStatus';
import { useViewer } from '../../hooks/useViewer';
import { Chip, chipRow } from '../Chip';
import { useField } from '../forms/Form';
import { Labelled } from '../forms/Labelled';
import { ButtonsField } from './editor/ButtonsField';
import { firstButtons } from './editor/drafts';
import { labelsOf, optionOfSet } from './StatusSetField';

const OWN = 'own';

/** Fills a topic's `statusSetId` and `buttons`: a set, no status, or buttons made on the spot. Guests get no choice. */
export function TopicStatusField({ container }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const sets = useStatusSets().items;
    const setId = useField('statusSetId');
    const buttons = useField('buttons');
    if (!viewer || viewer.isGuest) return null;

    const setChosen = setId.value === undefined ? container?.statusSetId : setId.value;
    const chosen = buttons.value ? OWN : setChosen;
    function choose(value) {
        setId.onChange(value === OWN ? null : value);
        buttons.onChange(value === OWN ? (buttons.value ?? firstButtons()) : null);
    }
    const options = [
        ...sets.map(optionOfSet),
        { value: OWN, label: t('status.ownButtons'), icon: 'plus' },
        { value: null, label: t('status.noStatus') },
    ];
    return (
        <>
            <Labelled
                label={t('status.buttons')}
                hint={labelsOf(sets.find(({ id }) => id === chosen))}
                error={setId.error}
            >
                <View role="radiogroup" aria-label={t('status.buttons')} style={chipRow}>
                    {options.map(({ value, label, icon }) => (
                        <Chip
                            key={String(value)}
                            role="radio"
                            icon={icon}
                            title={label}
                            isOn={value === chosen}
                            onPress={() => choose(value)}
                        />
                    ))}
                </View>
            </Labelled>
            {chosen === OWN && <ButtonsField />}
        </>
    );
}
