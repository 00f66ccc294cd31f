import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { websiteApi } from '../../api/website';
import { AppText, Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Captioned } from '../../components/Captioned';
import { Card } from '../../components/Card';
import { LocalAddressNotice } from '../../components/LocalAddressNotice';
import { RoundButton } from '../../components/RoundButton';
import { colors, radii, space, tones } from '../../constants/theme';
import { monospace } from '../../constants/typography';
import { copyText } from '../../device/clipboard';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';
import { briefTime } from '../../utils/dates';
import { showDone } from '../../utils/feedback';
import { SITE_ICONS } from './wording';

const MASK = '••••••••••••••••';

/** Something to paste into a site's settings. Without a `text` it is hidden until `onReveal`. */
function Setting({ label, text, copyLabel, onReveal }) {
    const { t } = useTranslation();
    const copy = useAction(async () => {
        await copyText(text);
        showDone(t('website.copied'));
    });
    return (
        <Captioned label={label}>
            <View style={styles.setting}>
                <AppText variant="caption" selectable style={[styles.value, monospace]}>
                    {text ?? MASK}
                </AppText>
                {text ? (
                    <RoundButton look="plain" icon="copy" label={copyLabel} onPress={copy.onPress} />
                ) : (
                    <RoundButton look="plain" icon="eye" label={t('website.showSecret')} onPress={onReveal} />
                )}
            </View>
        </Captioned>
    );
}

export function SiteCard({ site }) {
    const { t } = useTranslation();
    const { perform, send } = useWorkspace();
    const [secret, setSecret] = useState();
    const reveal = useAction(async () => setSecret((await send(websiteApi.secret(site.id))).data.secret));
    const test = useAction(async () => {
        await perform(websiteApi.test(site.id));
        showDone(t('website.testSent'));
    });
    const unlink = useAction(() => perform(websiteApi.unlink(site.id)), {
        title: t('website.unlinkTitle', site),
        message: t('website.unlinkMessage'),
        action: t('website.unlinkSite'),
        isDestructive: true,
    });
    const heard = site.lastDeliveryAt
        ? t('website.lastDelivery', { time: briefTime(site.lastDeliveryAt) })
        : t('website.noDelivery');

    return (
        <Card style={styles.card}>
            <View style={styles.line}>
                <Avatar icon={SITE_ICONS[site.siteType]} tone={tones.teal} />
                <View style={styles.fill}>
                    <AppText variant="strong" numberOfLines={2}>
                        {site.name}
                    </AppText>
                    <Caption>{`${t(`website.types.${site.siteType}`)} · ${heard}`}</Caption>
                </View>
            </View>
            <Setting label={t('website.address')} text={site.webhookUrl} copyLabel={t('website.copyAddress')} />
            <LocalAddressNotice url={site.webhookUrl} />
            <Setting
                label={t('website.secret')}
                text={secret}
                copyLabel={t('website.copySecret')}
                onReveal={reveal.onPress}
            />
            <View style={styles.line}>
                <Button look="tinted" icon="send" title={t('website.test')} {...test} style={styles.fill} />
                <Button look="danger" title={t('website.unlink')} {...unlink} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.md },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    fill: { flex: 1 },
    setting: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: radii.control,
        backgroundColor: colors.page,
    },
    value: { flex: 1, minWidth: 0, paddingLeft: space.md, paddingVertical: space.sm },
});
