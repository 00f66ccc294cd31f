import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { RoundButton } from '../../components/RoundButton';
import { ButtonPill } from '../../components/status/ButtonPill';
import { colors, radii, sizes, space, tones } from '../../constants/theme';
import { useBoardColumn } from '../../hooks/useBoard';
import { BoardCard } from './BoardCard';

/** The topics at one button. While a card is dragged, `isClosed` says that it may not land here. */
export function BoardColumn(props) {
    const { button, scope, width, total, isStuckOnly, isClosed, isTarget, drag, selectedIds, onSelect } = props;
    const { t } = useTranslation();
    const list = useBoardColumn(button, scope, isStuckOnly);
    const ids = list.items.map((topic) => topic.id);
    const isAllSelected = Boolean(selectedIds) && ids.every((id) => selectedIds.includes(id));
    const empty = (
        <Caption color={tones.grey.ink} isCentered style={styles.empty}>
            {t('status.emptyColumn')}
        </Caption>
    );
    return (
        <View
            role="group"
            aria-label={button.label}
            style={[styles.column, { width }, isClosed && styles.closed, isTarget && !isClosed && styles.target]}
        >
            <View style={styles.heading}>
                <ButtonPill button={button} icon={button.isDone ? 'check' : undefined} style={styles.pill} />
                <AppText variant="label" color={tones.grey.ink} style={styles.count}>
                    {list.isLoaded && !list.hasMore ? ids.length : total}
                </AppText>
                {selectedIds && ids.length > 0 && (
                    <RoundButton
                        look="plain"
                        role="checkbox"
                        aria-checked={isAllSelected}
                        icon={isAllSelected ? 'check-square' : 'square'}
                        label={t('status.selectColumn', { label: button.label })}
                        onPress={() => onSelect(ids, !isAllSelected)}
                    />
                )}
            </View>
            <FlatList
                data={list.items}
                extraData={selectedIds}
                renderItem={({ item }) => (
                    <BoardCard
                        topic={item}
                        showsContainer={!scope.containerId}
                        drag={button.isOwn ? undefined : drag}
                        isSelected={selectedIds?.includes(item.id)}
                        onSelect={selectedIds && onSelect}
                    />
                )}
                ListEmptyComponent={list.isLoaded ? empty : <Awaiting query={list} />}
                onEndReached={list.loadMore}
                initialNumToRender={6}
                maxToRenderPerBatch={2}
                windowSize={3}
                contentContainerStyle={styles.cards}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    column: {
        borderRadius: radii.card,
        borderWidth: 2,
        borderColor: 'transparent',
        backgroundColor: tones.grey.ground,
    },
    closed: { opacity: 0.35 },
    target: { borderColor: colors.accent, backgroundColor: tones.blue.ground },
    heading: {
        minHeight: sizes.touch,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.sm,
    },
    pill: { flexShrink: 1 },
    count: { flexGrow: 1, marginRight: space.sm },
    cards: { gap: space.sm, padding: space.sm, paddingTop: space.xxs },
    empty: { padding: space.xl },
});
