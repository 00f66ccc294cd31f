import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { colors, radii, sizes, space } from '../constants/theme';
import { holdFocus, onDismissKey } from '../device/keys';
import { useQuestion } from '../store/confirm';
import { AppText } from './AppText';
import { Button } from './Button';

const focusWithin = (dialog) => (dialog ? holdFocus(dialog) : undefined);

export function ConfirmHost() {
    const { t } = useTranslation();
    const question = useQuestion((state) => state.question);
    useEffect(() => (question ? onDismissKey(() => question.answer(false)) : undefined), [question]);
    if (!question) return null;

    const { title, message, action, isDestructive, answer } = question;
    return (
        <Portal>
            <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
                <View ref={focusWithin} role="alertdialog" aria-label={title} style={styles.content}>
                    <AppText variant="heading">{title}</AppText>
                    {Boolean(message) && <AppText color={colors.muted}>{message}</AppText>}
                    <View style={styles.buttons}>
                        <Button
                            look="outline"
                            title={t('common.cancel')}
                            onPress={() => answer(false)}
                            style={styles.button}
                        />
                        <Button
                            look={isDestructive ? 'danger' : 'primary'}
                            title={action}
                            onPress={() => answer(true)}
                            style={styles.button}
                        />
                    </View>
                </View>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: {
        width: '88%',
        maxWidth: sizes.form,
        alignSelf: 'center',
        borderRadius: radii.header,
        backgroundColor: colors.card,
    },
    content: { paddingHorizontal: space.xl, paddingBottom: space.xl, gap: space.sm },
    buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.md },
    button: { flex: 1 },
});
