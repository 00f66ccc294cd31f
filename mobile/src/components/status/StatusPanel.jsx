import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isStuck, mayChangeButtons, whoseTurn } from '@tcb/domain/status';
import { space, tones } from '../../constants/theme';
import { useMinute } from '../../hooks/useMinute';
import { usePerson } from '../../hooks/usePerson';
import { useContainer } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { timeInStatus } from '../../utils/statusWords';
import { AppText, Caption } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { RoundButton } from '../RoundButton';
import { NextSteps } from './NextSteps';
import { StatusPill } from './StatusPill';
import { TopicButtonsMenu } from './TopicButtonsMenu';
import { useStatusPress } from './useStatusPress';

function useTurnLine(item, button, viewer) {
    const { t } = useTranslation();
    const waitedOn = whoseTurn(item, button);
    const { name } = usePerson(waitedOn[0], useContainer(item));
    if (!button?.turn) return null;
    if (waitedOn.includes(viewer?.id)) return t('status.yourTurn');
    if (name) return t('status.waitingOn', { name });
    if (viewer?.isGuest) return t('status.waitingOnTeam');
    return t(waitedOn.length > 0 ? `status.turnOf.${button.turn}` : 'status.needsOwner');
}

/** Where an item stands, whom it waits on, and the next steps as large buttons. */
export function StatusPanel({ type, item, readOnly }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const now = useMinute();
    const { set, button, choices, press, sheet } = useStatusPress(type, item);
    const turn = useTurnLine(item, button, viewer);
    const [isChanging, setIsChanging] = useState(false);

    const mayChange = type === 'topic' && !readOnly && viewer && mayChangeButtons(viewer, item, set);
    const menu = isChanging && <TopicButtonsMenu topic={item} set={set} onClose={() => setIsChanging(false)} />;
    const change = () => setIsChanging(true);
    const stuck = isStuck(item, button, now);
    const time = timeInStatus(item, now);
    return (
        <>
            {button && (
                <Card testID="status-panel" style={styles.card}>
                    <View style={styles.heading}>
                        <AppText variant="item" style={styles.title}>
                            {t('status.title')}
                        </AppText>
                        <StatusPill type={type} item={item} readOnly={readOnly} />
                        {mayChange && (
                            <RoundButton
                                look="quiet"
                                icon="sliders"
                                label={t('status.changeButtons')}
                                onPress={change}
                                style={styles.change}
                            />
                        )}
                    </View>
                    <Caption style={[styles.standing, stuck && styles.stuck]}>
                        {[turn, time && t(stuck ? 'status.stuckFor' : 'status.hereFor', { time })]
                            .filter(Boolean)
                            .join(' · ')}
                    </Caption>
                    {!readOnly && <NextSteps choices={choices} current={button} onPress={press} />}
                </Card>
            )}
            {!item.statusSetId && !button && mayChange && (
                <Button look="tinted" icon="plus" title={t('status.addButtons')} onPress={change} />
            )}
            {sheet}
            {menu}
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: space.sm },
    heading: { minHeight: space.xxl + space.md, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    title: { flexGrow: 1, marginRight: space.xs },
    change: { marginRight: -space.md },
    standing: { marginTop: -space.md },
    stuck: { color: tones.red.ink },
});
