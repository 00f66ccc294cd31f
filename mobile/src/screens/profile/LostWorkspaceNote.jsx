import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { useSession } from '../../store/session';

/** Says why a workspace has gone from the app. */
export function LostWorkspaceNote() {
    const { t } = useTranslation();
    const name = useSession((session) => session.lostWorkspace);
    if (!name) return null;
    const dismiss = () => useSession.setState({ lostWorkspace: null });
    return (
        <Notice
            icon="user-x"
            title={t('account.noLongerIn', { name })}
            end={<RoundButton look="quiet" icon="x" label={t('common.close')} onPress={dismiss} style={styles.close} />}
        />
    );
}

const styles = StyleSheet.create({
    close: { margin: -space.md, marginLeft: 0 },
});
