import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { colors, radii, sizes, space } from '../constants/theme';
import { holdFocus, onDismissKey } from '../device/keys';
import { putKeyboardAway } from '../device/sheets';
import { useQuestion } from '../store/confirm';
import { AppText } from './AppText';
import { Button } from './Button';

/** The portal mounts this a moment after its host, so the focus is taken here. */
function HoldsFocus(props) {
    const dialog = useRef(null);
    useEffect(() => {
        putKeyboardAway();
        return holdFocus(dialog.current);
    }, []);
    return <View ref={dialog} {...props} />;
}

export function ConfirmHost() {
    const { t } = useTranslation();
    const question = useQuestion((state) => state.question);
    useEffect(() => (question ? onDismissKey(() => question.answer(false)) : undefined), [question]);
    if (!question) return null;

    const { title, message, action, isDestructive, answer } = question;
    return (
        <Portal>
            <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
                <HoldsFocus role="alertdialog" aria-modal aria-label={title} style={styles.content}>
                    <ScrollView contentContainerStyle={styles.words}>
                        <AppText variant="heading">{title}</AppText>
                        {Boolean(message) && <AppText color={colors.muted}>{message}</AppText>}
                    </ScrollView>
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
                </HoldsFocus>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create({
    dialog: {
        width: '88%',
        maxWidth: sizes.form,
        maxHeight: '90%',
        alignSelf: 'center',
        borderRadius: radii.header,
        backgroundColor: colors.card,
    },
    content: { flexShrink: 1, paddingHorizontal: space.xl, paddingBottom: space.xl, gap: space.sm },
    words: { gap: space.sm },
    // Buttons whose words do not fit side by side stand one above the other.
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
    button: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
