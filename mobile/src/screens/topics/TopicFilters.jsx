import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { findButton } from '@tcb/domain/status';
import { topicsApi } from '../../api/topics';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { MenuSheet } from '../../components/MenuSheet';
import { RoundButton } from '../../components/RoundButton';
import { sizes, space } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useAnswer } from '../../hooks/useQuery';
import { useRecords } from '../../hooks/useRecords';
import { cappedCount } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspaceState } from '../../hooks/useWorkspace';
import { entriesOf } from '../../store/workspace/records';

const NO_COUNTS = { statuses: [], owners: [] };

/** For each field with a menu, the values that some topic has, as `{ value, title, detail, count }`. */
function useOptions({ statuses, owners }) {
    const { t } = useTranslation();
    const sets = useRecords('statusSet');
    const members = useWorkspaceState((state) => entriesOf(state, 'member'));
    const hasManySets = new Set(statuses.map(({ statusSetId }) => statusSetId)).size > 1;
    const nameOf = (id) => members.get(id)?.record?.displayName ?? t('common.formerMember');
    return {
        statusId: statuses.flatMap(({ statusId, statusSetId, count }) => {
            const set = sets.find(({ id }) => id === statusSetId);
            const title = findButton(set, statusId)?.label;
            return title ? { value: statusId, title, detail: hasManySets ? set.name : undefined, count } : [];
        }),
        ownerId: owners
            .map(({ ownerId, count }) => ({
                value: ownerId,
                title: ownerId === 'none' ? t('topics.noOwner') : nameOf(ownerId),
                count,
            }))
            .sort((a, b) => b.count - a.count),
    };
}

/** `place` is `{ containerType, containerId }`, and `filter` is what `topicsApi.list` takes beside it. */
export function TopicFilters({ place, filter, onChange }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const isGuest = useViewer()?.isGuest;
    const counts = useAnswer(topicsApi.counts(place)).answer ?? NO_COUNTS;
    const options = useOptions(counts);
    const [openField, setOpenField] = useState(null);
    const set = (field, value) => onChange({ ...filter, [field]: value });
    const counted = (title, count) => (count === undefined ? title : `${title} ${count}`);

    const toggle = (field) => (
        <Chip
            role="checkbox"
            title={counted(t(`topics.${field}`), cappedCount(counts[field]))}
            isOn={filter[field]}
            onPress={() => set(field, filter[field] ? undefined : true)}
        />
    );

    function menuChip(field) {
        const chosen = options[field].find(({ value }) => value === filter[field]);
        const name = t(`topics.filters.${field}`);
        return (
            <Chip
                title={chosen ? counted(chosen.title, chosen.count) : name}
                label={t('topics.filterBy', { name }) + (chosen ? `: ${chosen.title}` : '')}
                endIcon="chevron-down"
                isOn={Boolean(filter[field])}
                onPress={() => setOpenField(field)}
            />
        );
    }

    const itemOf = ({ value, title, detail, count }) => ({
        key: value ?? 'all',
        title,
        detail,
        end: <AppText variant="label">{count}</AppText>,
        isSelected: value === filter[openField],
        onPress: () => set(openField, value),
    });

    return (
        <>
            <View style={styles.bar}>
                <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
                    {toggle('unread')}
                    {(counts.overdue > 0 || filter.overdue) && toggle('overdue')}
                    {menuChip('statusId')}
                    {menuChip('ownerId')}
                </ScrollView>
                {!isGuest && (
                    <RoundButton
                        look="plain"
                        icon="trello"
                        label={t('topics.board')}
                        onPress={() => openScreen('Board', place)}
                        style={styles.board}
                    />
                )}
            </View>
            {openField && (
                <MenuSheet
                    title={t(`topics.filters.${openField}`)}
                    items={[{ title: t('topics.all'), count: counts.total }, ...options[openField]].map(itemOf)}
                    onClose={() => setOpenField(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', width: '100%', maxWidth: sizes.content, alignSelf: 'center', paddingTop: space.md },
    chips: { paddingHorizontal: space.lg, gap: space.sm },
    board: { marginRight: space.sm },
});
