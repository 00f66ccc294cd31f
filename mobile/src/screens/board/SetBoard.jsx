import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOST_MOVED_AT_ONCE, MOST_STUCK_COUNTED } from '@tcb/domain/schemas/status';
import { boardApi } from '../../api/status';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { Prompt } from '../../components/Prompt';
import { Tappable } from '../../components/Tappable';
import { colors, radii, shadows, sizes, space, tones } from '../../constants/theme';
import { useAnswer } from '../../hooks/useQuery';
import { useRecords } from '../../hooks/useRecords';
import { BoardColumn } from './BoardColumn';
import { MoveSeveralSheet } from './MoveSeveralSheet';
import { useCardDrag } from './useCardDrag';

const NARROWEST_COLUMN = 252;
const NOTHING = [];

function StuckSwitch({ counts, isOn, onChange }) {
    const { t } = useTranslation();
    const count = counts.reduce((sum, each) => sum + each.stuckCount, 0);
    const more = counts.some((each) => each.stuckCount === MOST_STUCK_COUNTED) ? '+' : '';
    if (count === 0 && !isOn) return null;
    return (
        <Tappable onPress={() => onChange(!isOn)} style={styles.stuck}>
            <Glyph name="alert-triangle" size={16} color={tones.red.ink} />
            <AppText variant="item" color={tones.red.ink} style={styles.wide}>
                {t('status.stuckCount', { count, more })}
            </AppText>
            <AppText variant="strong" color={tones.red.ink}>
                {t(isOn ? 'status.showAll' : 'status.showStuck')}
            </AppText>
        </Tappable>
    );
}

/** One set's columns, side by side. */
export function SetBoard({ set, scope, isEmpty, isSelecting, onMoved }) {
    const { t } = useTranslation();
    const { bottom } = useSafeAreaInsets();
    const [width, setWidth] = useState(useWindowDimensions().width);
    const counts = useAnswer(boardApi.counts(set.id, scope)).answer?.buttons ?? NOTHING;
    const [isStuckOnly, setIsStuckOnly] = useState(false);
    const [selectedIds, setSelectedIds] = useState(NOTHING);
    const [moving, setMoving] = useState(null);
    const selected = useRecords('topic', selectedIds);
    if (!isSelecting && selectedIds.length > 0) setSelectedIds(NOTHING);

    const share = (width - space.lg - space.xs) / set.buttons.length;
    const pitch = Math.min(sizes.listPane, Math.max(NARROWEST_COLUMN + space.md, share));
    const { frameRef, scrollProps, ghostStyle, dragged, overId, drag } = useCardDrag(set.buttons, pitch);

    const select = useCallback(
        (ids, isOn) =>
            setSelectedIds((before) => {
                const others = before.filter((id) => !ids.includes(id));
                return isOn ? [...others, ...ids] : others;
            }),
        [],
    );
    const isTooMany = selected.length > MOST_MOVED_AT_ONCE;

    if (isEmpty)
        return (
            <Prompt
                icon="trello"
                title={t('status.emptyBoard', { name: set.name })}
                message={t('status.emptyBoardHint')}
            />
        );
    return (
        <>
            <StuckSwitch counts={counts} isOn={isStuckOnly} onChange={setIsStuckOnly} />
            <View
                ref={frameRef}
                collapsable={false}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.wide}
            >
                <ScrollView horizontal {...scrollProps} contentContainerStyle={styles.columns}>
                    {set.buttons.map((button) => (
                        <BoardColumn
                            key={button.id}
                            button={button}
                            scope={scope}
                            width={pitch - space.md}
                            total={counts.find(({ id }) => id === button.id)?.[isStuckOnly ? 'stuckCount' : 'count']}
                            isStuckOnly={isStuckOnly}
                            isClosed={Boolean(dragged) && !dragged.openIds.includes(button.id)}
                            isTarget={overId === button.id}
                            drag={drag}
                            selectedIds={isSelecting ? selectedIds : null}
                            onSelect={select}
                        />
                    ))}
                </ScrollView>
                {dragged && (
                    <Animated.View style={[styles.ghost, { width: NARROWEST_COLUMN - space.xl }, ghostStyle]}>
                        <Card style={styles.lifted}>
                            <AppText variant="item" numberOfLines={2}>
                                {dragged.title}
                            </AppText>
                        </Card>
                    </Animated.View>
                )}
            </View>
            {isSelecting && (
                <View style={[styles.selection, { paddingBottom: bottom + space.md }]}>
                    <AppText variant="item" style={styles.wide}>
                        {isTooMany
                            ? t('status.tooManySelected', { most: MOST_MOVED_AT_ONCE })
                            : t('status.selected', { count: selected.length })}
                    </AppText>
                    <Button
                        title={t('status.moveSelected')}
                        disabled={selected.length === 0 || isTooMany}
                        onPress={() => setMoving(selected)}
                    />
                </View>
            )}
            {moving && <MoveSeveralSheet set={set} topics={moving} onMoved={onMoved} onClose={() => setMoving(null)} />}
            {!isSelecting && <View style={{ height: bottom + space.md }} />}
        </>
    );
}

const styles = StyleSheet.create({
    wide: { flex: 1 },
    columns: { gap: space.md, paddingHorizontal: space.lg },
    stuck: {
        minHeight: sizes.touch,
        maxWidth: sizes.form,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        marginHorizontal: space.lg,
        marginBottom: space.md,
        paddingHorizontal: space.md,
        borderRadius: radii.control,
        backgroundColor: tones.red.ground,
    },
    // It hangs from the finger by its grip, at its top right corner.
    ghost: { position: 'absolute', top: -space.xl, left: 2 * space.xl - NARROWEST_COLUMN, pointerEvents: 'none' },
    lifted: { boxShadow: shadows.floating, transform: [{ rotate: '-2deg' }] },
    selection: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        marginTop: space.md,
        paddingTop: space.md,
        paddingHorizontal: space.lg,
        backgroundColor: colors.card,
        boxShadow: shadows.upward,
    },
});
