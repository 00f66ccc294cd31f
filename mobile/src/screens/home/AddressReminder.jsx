import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { space } from '../../constants/theme';
import { updateSession, useSession } from '../../store/session';
import { AddressProofSheet } from '../profile/AddressProofSheet';

export function AddressReminder() {
    const { t } = useTranslation();
    const { account, addressProofPutOff } = useSession();
    const [isProving, setIsProving] = useState(false);
    if (!account?.sendsMail || account.user.emailProved || addressProofPutOff) return null;
    return (
        <Card>
            <AppText variant="strong">{t('account.confirmAddress')}</AppText>
            <Caption>{t('account.whyConfirm', { email: account.user.email })}</Caption>
            <View style={styles.buttons}>
                <Button
                    look="outline"
                    title={t('common.notNow')}
                    onPress={() => updateSession({ addressProofPutOff: true })}
                    style={styles.button}
                />
                <Button
                    icon="mail"
                    title={t('entry.mailCode')}
                    onPress={() => setIsProving(true)}
                    style={styles.button}
                />
            </View>
            {isProving && <AddressProofSheet onClose={() => setIsProving(false)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flexGrow: 1 },
});
