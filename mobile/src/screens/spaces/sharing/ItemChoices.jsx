import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesQuery } from '@tcb/domain/search';
import { Caption } from '../../../components/AppText';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { SearchBox } from '../../../components/forms/TextBox';
import { Glyph } from '../../../components/Glyph';
import { Row } from '../../../components/Row';
import { colors, space } from '../../../constants/theme';

const MOST_ROWS = 8;
// The preview lists all that are chosen, and someone should still read it.
const MOST_CHOSEN_AT_ONCE = 50;

/** Ticks some of a project's tasks or files. A long list is narrowed by typing. `kind` is as in `FromProjectSheet`. */
export function ItemChoices({ kind, projectId, spaceId, chosenIds, onChange }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const list = kind.useUnshared(projectId, spaceId);
    const { items, hasMore, error, loadMore } = list;
    const needsMore = hasMore && !error && (Boolean(query) || items.length <= MOST_ROWS);
    useEffect(() => {
        if (needsMore) loadMore();
    });

    if (!list.isLoaded) return <Awaiting query={list} />;
    if (items.length === 0) return <Caption>{t('spaces.nothingToShare')}</Caption>;
    const matches = items.filter((item) => !query.trim() || matchesQuery(kind.rowOf(item).title, query));
    const unchosenIds = matches.map(({ id }) => id).filter((id) => !chosenIds.includes(id));

    function renderItem(item) {
        const row = kind.rowOf(item);
        const isChosen = chosenIds.includes(item.id);
        return (
            <Row
                key={item.id}
                role="checkbox"
                aria-checked={isChosen}
                label={row.title}
                lines={2}
                end={
                    <Glyph
                        name={isChosen ? 'check-circle' : 'circle'}
                        color={isChosen ? colors.primary : colors.muted}
                    />
                }
                onPress={() => onChange(isChosen ? chosenIds.filter((id) => id !== item.id) : [...chosenIds, item.id])}
                {...row}
            />
        );
    }

    return (
        <>
            {items.length > MOST_ROWS && (
                <SearchBox label={t('spaces.findByName')} value={query} onChangeText={setQuery} />
            )}
            <View style={styles.rows}>
                {matches.filter(({ id }, place) => place < MOST_ROWS || chosenIds.includes(id)).map(renderItem)}
            </View>
            {matches.length === 0 && !needsMore && <Caption>{t('common.nothingMatches')}</Caption>}
            {matches.length > MOST_ROWS && unchosenIds.length > 0 && <Caption>{t('spaces.typeForMore')}</Caption>}
            {unchosenIds.length > 1 && !hasMore && matches.length <= MOST_CHOSEN_AT_ONCE && (
                <Button
                    look="tinted"
                    title={t('spaces.chooseAll', { count: matches.length })}
                    onPress={() => onChange([...chosenIds, ...unchosenIds])}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});
