import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { REQUEST_STATES } from '@tcb/domain/website';
import { websiteApi } from '../../api/website';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Captioned } from '../../components/Captioned';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Page, PageScroll } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { Section } from '../../components/Section';
import { colors, space } from '../../constants/theme';
import { linkProps } from '../../device/links';
import { useAction } from '../../hooks/useAction';
import { useOne } from '../../hooks/useQuery';
import { useCan } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { dayAndTime } from '../../utils/dates';
import { showError } from '../../utils/feedback';
import { ReplyNote } from './ReplyNote';
import { RequestHeading } from './RequestTile';
import { amountOf, optionsOf } from './wording';

// A stranger typed these, so they must not be able to add recipients or dial codes.
const mailLink = (email) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
const phoneLink = (phone) => `tel:${phone.replace(/[^\d+]/g, '')}`;

function Contact({ label, text, linkOf }) {
    if (!text) return null;
    return (
        <Captioned label={label}>
            <AppText role="link" color={colors.primary} style={styles.link} {...linkProps(linkOf(text))}>
                {text}
            </AppText>
        </Captioned>
    );
}

function Details({ request }) {
    const { t } = useTranslation();
    const { receivedAt, summary, email, phone, externalId } = request;
    const amount = amountOf(request);
    return (
        <Card style={styles.details}>
            <RequestHeading isWhole request={request} detail={dayAndTime(receivedAt)} />
            <AppText selectable>{summary}</AppText>
            {amount && <Captioned label={t('website.amount')} text={amount} />}
            <Contact label={t('website.email')} text={email} linkOf={mailLink} />
            <Contact label={t('website.phone')} text={phone} linkOf={phoneLink} />
            <Captioned label={t('website.reference')} text={externalId} />
        </Card>
    );
}

export function RequestScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const query = useOne(websiteApi.request(route.params.id));
    const request = query.record;
    const [canEdit, canDelete] = [useCan('edit', 'website'), useCan('delete', 'website')];

    const remove = useAction(() => perform(websiteApi.remove(request.id)).then(navigation.goBack), {
        title: t('website.deleteTitle'),
        message: t('website.deleteMessage'),
        action: t('common.delete'),
        isDestructive: true,
    });

    if (!request) {
        return (
            <Page title={t('website.request')}>
                <Awaiting query={query} />
            </Page>
        );
    }
    return (
        <Page
            title={t(`website.kinds.${request.kind}`)}
            subtitle={`${request.siteName} · ${t(`website.types.${request.siteType}`)}`}
            actions={canDelete && <RoundButton icon="trash-2" label={t('website.delete')} onPress={remove.onPress} />}
        >
            <PageScroll>
                <Details request={request} />
                {canEdit && (
                    <Section title={t('website.state')}>
                        <ChoiceChips
                            label={t('website.state')}
                            options={optionsOf('states', REQUEST_STATES)}
                            value={request.state}
                            onChange={(state) => perform(websiteApi.edit(request.id, { state })).catch(showError)}
                        />
                    </Section>
                )}
                <ReplyNote request={request} canEdit={canEdit} />
            </PageScroll>
        </Page>
    );
}

const styles = StyleSheet.create({
    details: { gap: space.md },
    // Tall enough for a thumb, without taking more room.
    link: { paddingVertical: space.md, marginVertical: -space.md },
});
