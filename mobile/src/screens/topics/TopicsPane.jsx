import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayPostTopics } from '@tcb/domain/topics';
import { topicsApi } from '../../api/topics';
import { AddButton } from '../../components/AddButton';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { useList } from '../../hooks/useQuery';
import { useContainer } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { NewTopicSheet } from './NewTopicSheet';
import { TopicFilters } from './TopicFilters';
import { TopicTile } from './TopicTile';
import { wordsFor } from './wording';

const renderRow = (topic) => <TopicTile topic={topic} />;

/** The Topics segment of a project or a space. */
export function TopicsPane({ containerType, containerId }) {
    const { t } = useTranslation();
    const place = { containerType, containerId };
    const container = useContainer(place);
    const viewer = useViewer();
    const [filter, setFilter] = useState({});
    const [isPosting, setIsPosting] = useState(false);
    const list = useList(topicsApi.list({ ...place, ...filter }));

    const isFiltered = Object.values(filter).some(Boolean);
    const canPost = Boolean(viewer && container) && !container.archived && mayPostTopics(viewer);
    const words = wordsFor(place);
    const empty = isFiltered ? (
        <Prompt
            icon="filter"
            title={t('topics.noMatches')}
            action={t('common.showAll')}
            onAction={() => setFilter({})}
        />
    ) : (
        <Prompt
            icon="message-square"
            title={t(`${words}.noneTitle`)}
            message={t(`${words}.none`)}
            action={t(`${words}.first`)}
            onAction={canPost ? () => setIsPosting(true) : undefined}
        />
    );
    return (
        <View style={styles.pane}>
            {(isFiltered || list.items.length > 0 || !list.isLoaded) && (
                <TopicFilters place={place} filter={filter} onChange={setFilter} />
            )}
            <QueryList isCards list={list} renderRow={renderRow} empty={empty} hasAddButton={canPost} />
            {canPost && <AddButton label={t(`${words}.new`)} onPress={() => setIsPosting(true)} />}
            {isPosting && <NewTopicSheet {...place} onClose={() => setIsPosting(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
});
