import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RoundButton } from '../../components/RoundButton';
import { radii, space, tones } from '../../constants/theme';
import { useSession } from '../../store/session';

/** Says why a workspace has gone from the app. */
export function LostWorkspaceNote() {
    const { t } = useTranslation();
    const name = useSession((session) => session.lostWorkspace);
    if (!name) return null;
    const dismiss = () => useSession.setState({ lostWorkspace: null });
    return (
        <View role="status" style={styles.note}>
            <AppText color={tones.amber.ink} style={styles.words}>
                {t('account.noLongerIn', { name })}
            </AppText>
            <RoundButton look="quiet" icon="x" label={t('common.close')} onPress={dismiss} />
        </View>
    );
}

const styles = StyleSheet.create({
    note: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.control,
        backgroundColor: tones.amber.ground,
    },
    words: { flex: 1, paddingLeft: space.md, paddingVertical: space.sm },
});
