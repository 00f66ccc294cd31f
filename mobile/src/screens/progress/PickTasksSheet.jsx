import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesQuery } from '@tcb/domain/search';
import { byDeadline } from '@tcb/domain/tasks';
import { spacesApi } from '../../api/spaces';
import { Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Chip, chipRow } from '../../components/Chip';
import { SearchBox } from '../../components/forms/TextBox';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { colors, space as spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useProjects } from '../../hooks/useProjects';
import { useRecords } from '../../hooks/useRecords';
import { useTasksIn } from '../../hooks/useTasks';
import { useWorkspace } from '../../hooks/useWorkspace';
import { spanText } from '../../utils/taskWords';
import { SharePreview } from './SharePreview';

const MOST_ROWS = 8;

function TaskChoices({ projectId, spaceId, chosenIds, onToggle }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const tasks = useTasksIn('project', projectId);
    const unshared = tasks.items.filter((task) => task.version && !task.sharedSpaceIds.includes(spaceId));
    const matches = unshared.filter((task) => !query.trim() || matchesQuery(task.title, query)).sort(byDeadline);
    if (!tasks.isLoaded) return <Awaiting query={tasks} />;
    if (unshared.length === 0) return <Caption>{t('progress.nothingToShare')}</Caption>;
    return (
        <>
            {unshared.length > MOST_ROWS && (
                <SearchBox label={t('progress.findTasks')} value={query} onChangeText={setQuery} />
            )}
            <View style={styles.rows}>
                {matches.slice(0, MOST_ROWS).map((task) => {
                    const isChosen = chosenIds.includes(task.id);
                    return (
                        <Row
                            key={task.id}
                            role="checkbox"
                            aria-checked={isChosen}
                            label={task.title}
                            title={task.title}
                            detail={spanText(task)}
                            end={
                                <Glyph
                                    name={isChosen ? 'check-circle' : 'circle'}
                                    color={isChosen ? colors.primary : colors.muted}
                                />
                            }
                            onPress={() => onToggle(task.id)}
                        />
                    );
                })}
            </View>
            {matches.length === 0 && <Caption>{t('progress.noMatch')}</Caption>}
            {matches.length > MOST_ROWS && (
                <Caption>{t('progress.typeForMore', { count: matches.length - MOST_ROWS })}</Caption>
            )}
        </>
    );
}

function Picker({ space, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const projects = useProjects();
    const [pickedId, setPickedId] = useState(null);
    const [chosenIds, setChosenIds] = useState([]);
    const chosen = useRecords('task', chosenIds);
    const projectId = pickedId ?? projects.items[0]?.id;
    const toggle = (id) =>
        setChosenIds(chosenIds.includes(id) ? chosenIds.filter((each) => each !== id) : [...chosenIds, id]);
    const share = useAction(async () => {
        for (const { id } of chosen) await perform(spacesApi.share(space.id, 'task', id, 'sharedTask'));
        onClose();
    });

    if (!projectId)
        return projects.isLoaded ? <Caption>{t('progress.noProjects')}</Caption> : <Awaiting query={projects} />;
    return (
        <>
            <View role="radiogroup" aria-label={t('projects.one')} style={chipRow}>
                {projects.items.map(({ id, name }) => (
                    <Chip key={id} role="radio" title={name} isOn={id === projectId} onPress={() => setPickedId(id)} />
                ))}
            </View>
            {projects.hasMore && <Button look="plain" title={t('common.seeAll')} onPress={projects.loadMore} />}
            <TaskChoices
                key={projectId}
                projectId={projectId}
                spaceId={space.id}
                chosenIds={chosenIds}
                onToggle={toggle}
            />
            {chosen.length > 0 && (
                <>
                    <SharePreview tasks={chosen} />
                    <Button title={t('progress.shareCount', { count: chosen.length })} {...share} />
                </>
            )}
        </>
    );
}

/** Picks tasks of my projects to share into `space`, and shows what its guests will get. */
export function PickTasksSheet({ space, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t('progress.shareWith', { name: space.name })} onClose={onClose}>
            <Picker space={space} onClose={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -spacing.md },
});
