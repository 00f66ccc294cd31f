import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findButton, nextSteps } from '@tcb/domain/status';
import { space } from '../../constants/theme';
import { dotted } from '../../utils/dotted';
import { needsOf } from '../../utils/statusWords';
import { Caption } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { besidePill } from './besidePill';
import { ButtonPill } from './ButtonPill';
import { ButtonRow } from './ButtonRow';
import { ForOthersNote } from './ForOthersNote';

/** The buttons that I may press next. Staff also learn who may press the others that could follow. */
export function ChoicesSheet({ context, onPress, onPressWithNote, onClose }) {
    const { t } = useTranslation();
    const { item, set } = context;

    return (
        <Sheet title={t('status.moveTo')} onClose={onClose}>
            <View style={[besidePill.row, styles.current]}>
                <Caption numberOfLines={2} style={besidePill.words}>
                    {item.title}
                </Caption>
                <ButtonPill button={findButton(set, item.statusId)} />
            </View>
            <View style={styles.rows}>
                {nextSteps(context).map((button) => (
                    <View key={button.id} style={styles.line}>
                        <View style={styles.wide}>
                            <ButtonRow
                                button={button}
                                lines={3}
                                detail={dotted(...needsOf(button))}
                                onPress={() => onPress(button)}
                            />
                        </View>
                        <RoundButton
                            look="quiet"
                            icon="edit-3"
                            label={t('status.withNote', { label: button.label })}
                            onPress={() => onPressWithNote(button)}
                        />
                    </View>
                ))}
            </View>
            <ForOthersNote context={context} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    wide: { flex: 1 },
    current: { rowGap: space.xs },
    rows: { marginHorizontal: -space.md },
});
