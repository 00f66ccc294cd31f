import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesQuery } from '@tcb/domain/search';
import { Caption } from '../../components/AppText';
import { SearchBox } from '../../components/forms/TextBox';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { space } from '../../constants/theme';
import { usePlaces } from '../../hooks/useTopics';

const MOST_ROWS = 12;

const ICONS = { project: 'briefcase', extranet: 'globe' };

function Choices({ scope, onChoose }) {
    const { t } = useTranslation();
    const { places } = usePlaces();
    const [query, setQuery] = useState('');
    const matches = places.filter(({ name }) => matchesQuery(name, query));
    const rowOf = ({ name, ...place }) => (
        <Row
            key={place.containerId ?? 'all'}
            icon={ICONS[place.containerType] ?? 'layers'}
            title={name}
            isSelected={place.containerId === scope.containerId}
            onPress={() => onChoose(place)}
        />
    );
    return (
        <>
            {places.length > MOST_ROWS && (
                <SearchBox label={t('status.findScope')} value={query} onChangeText={setQuery} />
            )}
            <View style={styles.rows}>
                {[{ name: t('status.everything') }, ...matches.slice(0, MOST_ROWS)].map(rowOf)}
            </View>
            {matches.length > MOST_ROWS && (
                <Caption>{t('common.typeForMore', { count: matches.length - MOST_ROWS })}</Caption>
            )}
        </>
    );
}

/** Narrows the board to one project or space. */
export function ScopeSheet({ scope, onChoose, onClose }) {
    const { t } = useTranslation();
    function choose(place) {
        onClose();
        onChoose(place);
    }
    return (
        <Sheet title={t('status.chooseScope')} onClose={onClose}>
            <Choices scope={scope} onChoose={choose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});
