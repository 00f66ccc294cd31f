import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { percentDone } from '@tcb/domain/tasks';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { chipRow } from '../../components/Chip';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { space as spacing, tones } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';
import { useWorkspace } from '../../hooks/useWorkspace';
import { doneText } from '../../utils/taskWords';
import { useSpaceSubtitle } from './useSpaceSubtitle';

/** Amber is always the reader's own side. */
function usePills({ unread, waitingOnStaff, waitingOnGuests } = {}) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const pills = isGuest
        ? [
              { key: 'waitingOnYourSide', count: waitingOnGuests, icon: 'clock', tone: tones.amber },
              { key: 'waitingOnHost', count: waitingOnStaff, tone: tones.grey },
          ]
        : [
              { key: 'waitingOnUs', count: waitingOnStaff, icon: 'clock', tone: tones.amber },
              { key: 'waitingOnGuests', count: waitingOnGuests, tone: tones.violet },
          ];
    return [...pills, { key: 'unread', count: unread, tone: tones.blue }]
        .filter(({ count }) => count > 0)
        .map(({ key, count, ...look }) => ({ ...look, label: t(`spaces.${key}`, { count }) }));
}

export function SpaceTile({ space, summary }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const open = usePills(summary);
    const pills = space.archived ? [{ label: t('spaces.archived'), icon: 'archive', tone: tones.grey }] : open;
    return (
        <Card
            isSelected={useOpenBeside()?.id === space.id}
            onPress={() => openScreen('Space', { id: space.id })}
            style={styles.tile}
        >
            <View style={styles.heading}>
                <Avatar icon="globe" tone={space.archived ? tones.grey : tones.violet} />
                <View style={styles.words}>
                    <AppText variant="subheading" numberOfLines={2}>
                        {space.name}
                    </AppText>
                    <Caption numberOfLines={1}>{useSpaceSubtitle(space)}</Caption>
                </View>
            </View>
            {summary?.tasks > 0 && (
                <View>
                    <ProgressBar percent={percentDone(summary.tasksDone, summary.tasks)} label={t('spaces.progress')} />
                    <Caption>{doneText(summary.tasksDone, summary.tasks)}</Caption>
                </View>
            )}
            {pills.length > 0 && (
                <View style={chipRow}>
                    {pills.map((pill) => (
                        <Pill key={pill.label} {...pill} />
                    ))}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    words: { flex: 1 },
});
