import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findButton, refusePress } from '@tcb/domain/status';
import { colors, space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { usePressContext } from '../../hooks/useStatus';
import { useWorkspace } from '../../hooks/useWorkspace';
import { putOffRefusal, queuePress } from '../../store/presses';
import { STALE } from '../../store/workspace/writeKinds/status';
import { AppText, Caption } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ButtonPill } from './ButtonPill';

const Fact = ({ label, button }) => (
    <View style={styles.line}>
        <Caption>{label}</Caption>
        <ButtonPill button={button} style={styles.pill} />
    </View>
);

/** Says why a queued press or undo did not happen. One that met another status is asked again, with its note kept. */
export function RefusedPressSheet({ write: { key, kind, type, id, title, entry, failure } }) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const item = useRecord(type, id);
    const { set, button, context } = usePressContext(type, item);
    const isStale = Object.values(STALE).includes(failure.code);
    const refusal = isStale && context && refusePress(context, { ...entry, statusId: entry.to.id });

    const discard = useAction(() => workspace.outbox.discard(key));
    const again = useAction(async () => {
        if (!isStale) return workspace.outbox.retry(key);
        await queuePress(workspace, { type, item, from: button, to: findButton(set, entry.to.id) }, entry);
        await workspace.outbox.discard(key);
    });
    return (
        <Sheet title={t(`status.refused.${kind}`)} onClose={() => putOffRefusal(key)}>
            <View>
                <AppText variant="strong">{title}</AppText>
                <AppText color={colors.muted}>{failure.message}</AppText>
            </View>
            <View style={styles.facts}>
                {button && <Fact label={t('status.standsAt')} button={button} />}
                <Fact label={t('status.youChose')} button={entry.to} />
                {Boolean(entry.note) && <AppText selectable>{entry.note}</AppText>}
                {refusal && <Caption color={colors.errorText}>{refusal.message}</Caption>}
            </View>
            <View style={styles.facts}>
                {kind === 'press' && context && !refusal && (
                    <Button
                        title={isStale ? t('status.moveToButton', { label: entry.to.label }) : t('common.retry')}
                        {...again}
                    />
                )}
                <Button look="outline" title={t('status.leaveAsItIs')} {...discard} />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    facts: { gap: space.sm },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
    pill: { flexShrink: 1 },
});
