import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { excerptOf } from '@tcb/domain/chat';
import { Awaiting } from '../../components/Awaiting';
import { Chip } from '../../components/Chip';
import { StaleBanner } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { useBoardSets } from '../../hooks/useBoard';
import { useContainer } from '../../hooks/useTopics';
import { ScopeSheet } from './ScopeSheet';
import { SetBoard } from './SetBoard';
import { SetChartSheet } from './SetChartSheet';

const LONGEST_SET_NAME = 20;

/** Cut here rather than by the chip, which would cut off the count instead. */
function shortened(name) {
    const start = excerptOf(name, LONGEST_SET_NAME);
    return start === name ? name : `${start.trim()}…`;
}

function ScopedBoard({ scope, onChangeScope }) {
    const { t } = useTranslation();
    const { sets, set, countOf, choose, query } = useBoardSets(scope);
    const container = useContainer(scope);
    const [isSelecting, setIsSelecting] = useState(false);
    const [isChartOpen, setIsChartOpen] = useState(false);
    const hasSharedButtons = Boolean(set) && !set.isOwn;
    const actions = (
        <>
            <RoundButton icon="filter" label={t('status.chooseScope')} onPress={onChangeScope} />
            {hasSharedButtons && (
                <RoundButton icon="bar-chart-2" label={t('status.chart')} onPress={() => setIsChartOpen(true)} />
            )}
            {hasSharedButtons && (
                <RoundButton
                    icon={isSelecting ? 'x' : 'check-square'}
                    label={t(isSelecting ? 'status.stopSelecting' : 'status.select')}
                    onPress={() => setIsSelecting(!isSelecting)}
                />
            )}
        </>
    );

    return (
        <Page
            title={t('status.board')}
            subtitle={scope.containerId ? container?.name : t('status.everything')}
            actions={actions}
        >
            {set ? (
                <>
                    {query.error && <StaleBanner query={query} />}
                    <ScrollView
                        horizontal
                        role="radiogroup"
                        aria-label={t('status.sets')}
                        showsHorizontalScrollIndicator={false}
                        style={styles.strip}
                        contentContainerStyle={styles.sets}
                    >
                        {sets.map((each) => (
                            <Chip
                                key={each.id}
                                role="radio"
                                title={`${shortened(each.name)} · ${countOf(each)}`}
                                isOn={each === set}
                                onPress={() => choose(each.id)}
                            />
                        ))}
                    </ScrollView>
                    <SetBoard
                        key={set.id}
                        set={set}
                        scope={scope}
                        isEmpty={countOf(set) === 0}
                        isSelecting={isSelecting && hasSharedButtons}
                        onMoved={() => setIsSelecting(false)}
                    />
                    {isChartOpen && <SetChartSheet set={set} scope={scope} onClose={() => setIsChartOpen(false)} />}
                </>
            ) : (
                <Awaiting query={query} />
            )}
        </Page>
    );
}

/** Topics by status, one set at a time: of one project or space, or of all that I can see. */
export function BoardScreen({ route, navigation }) {
    const { containerType = 'project', containerId } = route.params ?? {};
    const [isChoosing, setIsChoosing] = useState(false);
    const scope = containerId ? { containerType, containerId } : {};
    return (
        <>
            <ScopedBoard key={containerId} scope={scope} onChangeScope={() => setIsChoosing(true)} />
            {isChoosing && (
                <ScopeSheet
                    scope={scope}
                    onChoose={(chosen) => navigation.replaceParams(chosen)}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    sets: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
