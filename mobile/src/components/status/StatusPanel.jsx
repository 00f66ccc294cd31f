import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayChangeButtons } from '@tcb/domain/status';
import { space } from '../../constants/theme';
import { useViewer } from '../../hooks/useViewer';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { RoundButton } from '../RoundButton';
import { ForOthersNote } from './ForOthersNote';
import { NextSteps } from './NextSteps';
import { NoteForMe } from './NoteForMe';
import { Standing } from './Standing';
import { StatusPill } from './StatusPill';
import { TopicButtonsMenu } from './TopicButtonsMenu';
import { useStatusPress } from './useStatusPress';

/** Where an item stands, whom it waits on, and the next steps as large buttons. */
export function StatusPanel({ type, item, readOnly }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const { set, button, context, choices, press, sheet } = useStatusPress(type, item);
    const [isChanging, setIsChanging] = useState(false);

    const mayChange = type === 'topic' && !readOnly && viewer && mayChangeButtons(viewer, item, set);
    const menu = isChanging && <TopicButtonsMenu topic={item} set={set} onClose={() => setIsChanging(false)} />;
    const change = () => setIsChanging(true);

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
                    <Standing item={item} button={button} style={styles.standing} />
                    <NoteForMe item={item} button={button} />
                    {!readOnly && <NextSteps choices={choices} current={button} onPress={press} />}
                    {!readOnly && choices.length === 0 && <ForOthersNote context={context} />}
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
});
