import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useRecords } from '../hooks/useRecords';
import { byName } from '../utils/people';
import { Avatar } from './Avatar';
import { Row } from './Row';
import { Section } from './Section';

const SHOWN_AT_FIRST = 20;

/** Some members under a heading with their number, for a sheet. Nothing when there are none. */
export function PeopleList({ title, ids, detailOf }) {
    const people = [...useRecords('member', ids)].sort(byName);
    const [showsAll, setShowsAll] = useState(false);
    if (people.length === 0) return null;
    const shown = showsAll ? people : people.slice(0, SHOWN_AT_FIRST);
    return (
        <Section
            title={`${title} · ${people.length}`}
            onAction={shown.length < people.length ? () => setShowsAll(true) : undefined}
        >
            <View role="list" aria-label={title} style={styles.rows}>
                {shown.map(({ id, displayName }) => (
                    <Row
                        key={id}
                        role="listitem"
                        start={<Avatar name={displayName} size={32} />}
                        title={displayName}
                        detail={detailOf?.(id)}
                    />
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});
