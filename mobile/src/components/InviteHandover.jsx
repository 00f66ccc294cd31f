import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { copyText } from '../device/clipboard';
import { useAction } from '../hooks/useAction';
import { calendarDate } from '../utils/dates';
import { showDone } from '../utils/feedback';
import { AppText, Caption } from './AppText';
import { Button } from './Button';
import { QrCode } from './QrCode';

/** An invite as a QR code, a code and a link. */
export function InviteHandover({ invite }) {
    const { t } = useTranslation();
    const copy = useAction(async () => {
        await copyText(invite.url);
        showDone(t('members.linkCopied'));
    });
    return (
        <>
            <View style={styles.handover}>
                <QrCode text={invite.url} label={t('members.qrCode')} />
                <AppText variant="figure" selectable>
                    {invite.code}
                </AppText>
                <Caption selectable isCentered>
                    {invite.url}
                </Caption>
                <Caption>{t('members.worksUntil', { date: calendarDate(invite.expiresAt) })}</Caption>
            </View>
            <Button icon="copy" title={t('members.copyLink')} {...copy} />
        </>
    );
}

const styles = StyleSheet.create({
    handover: { alignItems: 'center', gap: space.xs },
});
