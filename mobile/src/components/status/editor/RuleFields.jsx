import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LEVELS } from '@tcb/domain/access';
import { PRESSERS, TURNS } from '@tcb/domain/status';
import { hoursInWords } from '../../../utils/statusWords';
import { chipRow } from '../../Chip';
import { ChoiceField } from '../../forms/ChoiceField';
import { useField } from '../../forms/Form';
import { Labelled } from '../../forms/Labelled';
import { TextField } from '../../forms/TextField';
import { CheckChip, FlagChip } from './FlagChip';

const LEVEL_OPTIONS = Array.from({ length: LEVELS.admin }, (_, index) => ({ value: index + 1, label: `${index + 1}` }));

const USUAL_HOURS = [1, 4, 24, 72, 168, 336, 720];

function NextField({ others }) {
    const { t } = useTranslation();
    const { value: nextIds, onChange, error } = useField('nextIds');
    const all = others.map(({ id }) => id);
    const chosen = nextIds ?? all;
    const toggle = (id) => onChange(chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id]);
    return (
        <Labelled label={t('status.mayFollow')} error={error}>
            <View role="group" aria-label={t('status.mayFollow')} style={chipRow}>
                <CheckChip
                    title={t('status.anyButton')}
                    isOn={!nextIds}
                    onPress={() => onChange(nextIds ? null : all)}
                />
                {nextIds &&
                    others.map(({ id, label }) => (
                        <CheckChip key={id} title={label} isOn={chosen.includes(id)} onPress={() => toggle(id)} />
                    ))}
            </View>
        </Labelled>
    );
}

/** The optional rules on a button. `others` are the rest of its set. */
export function RuleFields({ others }) {
    const { t } = useTranslation();
    const who = useField('who').value;
    const hours = new Set([...USUAL_HOURS, useField('stuckAfterHours').value].filter(Boolean));
    return (
        <>
            <ChoiceField
                name="who"
                label={t('status.whoMayPress')}
                hint={t(`status.whoHint.${who}`)}
                options={PRESSERS.map((value) => ({ value, label: t(`status.who.${value}`) }))}
            />
            {who === 'level' && <ChoiceField name="minLevel" label={t('status.lowestLevel')} options={LEVEL_OPTIONS} />}
            <Labelled label={t('status.pressNeeds')}>
                <View style={chipRow}>
                    <FlagChip name="needsNote" title={t('status.aNote')} />
                    <FlagChip name="needsPhoto" title={t('status.aPhoto')} />
                </View>
            </Labelled>
            <NextField others={others} />
            <ChoiceField
                name="turn"
                label={t('status.whoseTurn')}
                options={[null, ...TURNS].map((value) => ({ value, label: t(`status.turnOf.${value ?? 'nobody'}`) }))}
            />
            <ChoiceField
                name="stuckAfterHours"
                label={t('status.stuckField')}
                options={[null, ...hours].map((value) => ({
                    value,
                    label: value ? hoursInWords(value) : t('status.never'),
                }))}
            />
            <TextField
                name="guestLabel"
                label={t('status.guestWording')}
                hint={t('status.guestWordingHint')}
                isOptional
            />
        </>
    );
}
