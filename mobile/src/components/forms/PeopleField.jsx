import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../../constants/theme';
import { usePlacements } from '../../hooks/useOrganisation';
import { filterPeople } from '../../utils/people';
import { Caption } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Chip, chipRow } from '../Chip';
import { Glyph } from '../Glyph';
import { GuestBadge } from '../GuestBadge';
import { Row } from '../Row';
import { useField } from './Form';
import { Labelled } from './Labelled';
import { SearchBox } from './TextBox';

const MOST_ROWS = 5;
const MOST_CHIPS = 20;

/** Picks member ids from `people`. A long list is narrowed by a name, department or rank rather than scrolled. */
export function PeopleField({ name, label, hint, people, emptyHint }) {
    const { t } = useTranslation();
    const { value: chosenIds, onChange, error } = useField(name);
    const [query, setQuery] = useState('');
    const isLong = people.length > MOST_ROWS;
    const chosen = people.filter(({ id }) => chosenIds.includes(id));
    const matches = filterPeople(people, query, usePlacements());
    const matchIds = new Set(matches.map(({ id }) => id));
    const otherIds = chosenIds.filter((id) => !matchIds.has(id));
    const hasAll = chosenIds.length - otherIds.length === matchIds.size;

    const toggle = (id) =>
        onChange(chosenIds.includes(id) ? chosenIds.filter((each) => each !== id) : [...chosenIds, id]);

    return (
        <Labelled label={label} hint={people.length > 0 ? hint : emptyHint} error={error}>
            {isLong && chosen.length > 0 && (
                <View style={[chipRow, styles.chosen]}>
                    {chosen.slice(0, MOST_CHIPS).map(({ id, displayName }) => (
                        <Chip
                            key={id}
                            isOn
                            title={displayName}
                            endIcon="x"
                            label={t('common.remove', { name: displayName })}
                            onPress={() => toggle(id)}
                        />
                    ))}
                    {chosen.length > MOST_CHIPS && (
                        <Caption>{t('common.andMore', { count: chosen.length - MOST_CHIPS })}</Caption>
                    )}
                </View>
            )}
            {(isLong || query !== '') && (
                <SearchBox label={t('common.findPeople')} value={query} onChangeText={setQuery} />
            )}
            <View style={styles.rows}>
                {matches.slice(0, MOST_ROWS).map(({ id, displayName, email, detail = email, isGuest }) => {
                    const isChosen = chosenIds.includes(id);
                    return (
                        <Row
                            key={id}
                            role="checkbox"
                            aria-checked={isChosen}
                            label={displayName}
                            start={<Avatar name={displayName} size={36} tone={isGuest ? tones.violet : undefined} />}
                            title={displayName}
                            detail={detail}
                            end={
                                <>
                                    {isGuest && <GuestBadge />}
                                    <Glyph
                                        name={isChosen ? 'check-circle' : 'circle'}
                                        color={isChosen ? colors.primary : colors.muted}
                                    />
                                </>
                            }
                            onPress={() => toggle(id)}
                        />
                    );
                })}
            </View>
            {matches.length > MOST_ROWS && (
                <Caption>{t('common.typeForMore', { count: matches.length - MOST_ROWS })}</Caption>
            )}
            {isLong && matches.length > 1 && (
                <Button
                    look="tinted"
                    title={t(hasAll ? 'common.chooseNone' : 'common.chooseAll', { count: matches.length })}
                    onPress={() => onChange(hasAll ? otherIds : [...otherIds, ...matchIds])}
                />
            )}
            {query !== '' && matches.length === 0 && <Caption>{t('common.nobodyMatches')}</Caption>}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    chosen: { alignItems: 'center', marginBottom: space.xs },
    rows: { marginHorizontal: -space.md },
});
