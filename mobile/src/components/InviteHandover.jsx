import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { copyText } from '../device/clipboard';
import { shareText } from '../device/links';
import { useAction } from '../hooks/useAction';
import { calendarDate } from '../utils/dates';
import { showDone } from '../utils/feedback';
import { AppText, Caption } from './AppText';
import { Button } from './Button';
import { LocalAddressNotice } from './LocalAddressNotice';
import { QrCode } from './QrCode';

/** An invite as a QR code, a code and a link. */
export function InviteHandover({ invite }) {
    const { t } = useTranslation();
    const copy = useAction(async () => {
        await copyText(invite.url);
        showDone(t('members.linkCopied'));
    });
    const share = useAction(() => shareText(invite.url));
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
            <LocalAddressNotice url={invite.url} />
            <View style={styles.buttons}>
                <Button icon="copy" title={t('members.copyLink')} style={styles.button} {...copy} />
                {shareText && (
                    <Button look="tinted" icon="share-2" title={t('members.share')} style={styles.button} {...share} />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    handover: { alignItems: 'center', gap: space.xs },
    buttons: { flexDirection: 'row', gap: space.sm },
    button: { flexGrow: 1 },
});
