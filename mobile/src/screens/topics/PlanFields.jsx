import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '../../components/AppText';
import { Chip, chipRow } from '../../components/Chip';
import { DateField } from '../../components/forms/DateField';
import { useField } from '../../components/forms/Form';
import { Labelled } from '../../components/forms/Labelled';
import { SearchBox } from '../../components/forms/TextBox';
import { useWorkspace } from '../../hooks/useWorkspace';
import { filterPeople } from '../../utils/people';

const MOST_CHIPS = 6;

/** One of `people`, or nobody. A long list is narrowed by typing. */
function OwnerField({ people }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const { value, onChange, error } = useField('ownerId');
    const [query, setQuery] = useState('');
    const matches = [...filterPeople(people, query)].sort((a, b) => (b.id === memberId) - (a.id === memberId));
    const offered = matches.slice(0, MOST_CHIPS);
    const shown = [...people.filter((person) => person.id === value && !offered.includes(person)), ...offered];
    return (
        <Labelled label={t('topics.owner')} error={error}>
            {people.length > MOST_CHIPS && (
                <SearchBox label={t('common.findPeople')} value={query} onChangeText={setQuery} />
            )}
            <View role="radiogroup" aria-label={t('topics.owner')} style={chipRow}>
                <Chip role="radio" title={t('topics.nobody')} isOn={!value} onPress={() => onChange(null)} />
                {shown.map(({ id, displayName, isGuest }) => (
                    <Chip
                        key={id}
                        role="radio"
                        title={isGuest ? t('topics.guestNamed', { name: displayName }) : displayName}
                        isOn={id === value}
                        onPress={() => onChange(id)}
                    />
                ))}
            </View>
            {matches.length > MOST_CHIPS && (
                <Caption>{t('common.typeForMore', { count: matches.length - MOST_CHIPS })}</Caption>
            )}
        </Labelled>
    );
}

export function PlanFields({ people }) {
    const { t } = useTranslation();
    return (
        <>
            <OwnerField people={people} />
            <DateField name="dueDate" label={t('topics.dueDate')} isOptional />
        </>
    );
}
