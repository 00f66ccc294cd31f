import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { matchesQuery } from '@tcb/domain/search';
import { space } from '../../constants/theme';
import { Caption } from '../AppText';
import { ChoiceField } from './ChoiceField';
import { useField } from './Form';
import { SearchBox } from './TextBox';

const MOST_CHIPS = 8;
// Past this many options, the first few are unlikely to hold the wanted one.
const MOST_BROWSED = 50;

/** A `ChoiceField` for any number of `options`. A long list is narrowed by typing. */
export function PickField({ options, placeholder, ...field }) {
    const { t } = useTranslation();
    const { value } = useField(field.name);
    const [query, setQuery] = useState('');
    const matches = options.filter((option) => matchesQuery(option.label, query));
    const first = matches.slice(0, query || options.length <= MOST_BROWSED ? MOST_CHIPS : 1);
    const chosen = options.filter((option) => option.value === value && !first.includes(option));

    const search = (options.length > MOST_CHIPS || query !== '') && (
        <SearchBox
            label={t('common.findAmong', { name: field.label })}
            placeholder={placeholder}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
        />
    );
    const note =
        (matches.length > first.length && t('common.typeForMore', { count: matches.length - first.length })) ||
        (query !== '' && matches.length === 0 && t('common.nothingMatches'));
    return (
        <ChoiceField
            {...field}
            options={[...chosen, ...first]}
            above={search}
            below={note && <Caption>{note}</Caption>}
        />
    );
}

const styles = StyleSheet.create({
    search: { marginBottom: space.xs },
});
