import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesQuery } from '@tcb/domain/search';
import { space } from '../../constants/theme';
import { Caption } from '../AppText';
import { Chip, chipRow } from '../Chip';
import { useField } from './Form';
import { Labelled } from './Labelled';
import { SearchBox } from './TextBox';

const MOST_CHIPS = 8;
// Past this many options, the first few are unlikely to hold the wanted one.
const MOST_BROWSED = 50;

/** One of any number of `options`, each `{ value, label }`. A long list is narrowed by typing. */
export function PickField({ name, label, hint, options }) {
    const { t } = useTranslation();
    const { value, onChange, error } = useField(name);
    const [query, setQuery] = useState('');
    const matches = options.filter((option) => matchesQuery(option.label, query));
    const first = matches.slice(0, query || options.length <= MOST_BROWSED ? MOST_CHIPS : 1);
    const chosen = options.filter((option) => option.value === value && !first.includes(option));
    return (
        <Labelled label={label} hint={hint} error={error}>
            {options.length > MOST_CHIPS && (
                <SearchBox
                    label={t('admin.findAmong', { name: label })}
                    value={query}
                    onChangeText={setQuery}
                    style={styles.search}
                />
            )}
            <View role="radiogroup" aria-label={label} style={chipRow}>
                {[...chosen, ...first].map((option) => (
                    <Chip
                        key={String(option.value)}
                        role="radio"
                        title={option.label}
                        isOn={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
            {matches.length > first.length && (
                <Caption>{t('common.typeForMore', { count: matches.length - first.length })}</Caption>
            )}
            {options.length > 0 && matches.length === 0 && <Caption>{t('admin.nothingMatches')}</Caption>}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    search: { marginBottom: space.xs },
});
