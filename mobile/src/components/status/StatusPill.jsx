import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { useWrites } from '../../hooks/useRecords';
import { isStatusWrite, reviewRefusal } from '../../store/presses';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { ButtonPill } from './ButtonPill';
import { useStatusPress } from './useStatusPress';

/** An item's status. A tap opens the buttons that may follow, or the press of mine that was refused. */
export function StatusPill({ type, item, readOnly, style }) {
    const { t } = useTranslation();
    const { button, choices, choose, sheet } = useStatusPress(type, item);
    const writes = useWrites((write) => isStatusWrite(write) && write.id === item.id);
    if (!button) return null;

    const refused = writes.find((write) => write.failure);
    const state = (refused && 'refused') || (writes.length > 0 && 'pending') || 'sent';
    const icon = { refused: 'alert-circle', pending: 'clock' }[state];
    const canChoose = !readOnly && choices.length > 0;
    return (
        <View style={[styles.room, style]}>
            {canChoose || refused ? (
                <Tappable
                    label={t(`status.pillLabel.${state}`, { label: button.label })}
                    onPress={refused ? () => reviewRefusal(refused.key) : choose}
                    style={styles.target}
                >
                    <ButtonPill button={button} icon={icon} endIcon="chevron-down" />
                    {refused && (
                        <AppText variant="tiny" color={colors.errorText} isCentered>
                            {t('status.notApplied')}
                        </AppText>
                    )}
                </Tappable>
            ) : (
                <View style={styles.target}>
                    <ButtonPill button={button} icon={icon} />
                </View>
            )}
            {sheet}
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flexShrink: 1, maxWidth: '100%' },
    target: { minHeight: sizes.touch, justifyContent: 'center' },
});
