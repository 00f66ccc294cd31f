import { useTranslation } from 'react-i18next';
import { websiteApi } from '../../api/website';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useNewRequestCount } from '../../hooks/useWebsiteDesk';
import { briefTime } from '../../utils/dates';
import { amountOf, customerOf, KIND_ICONS } from './wording';

const SHOWN = 3;

/** Home's section: the latest requests that nobody has taken up. It draws nothing while there are none. */
export function NewSiteRequests() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const count = useNewRequestCount();
    const { items } = useList(count > 0 ? websiteApi.requests({ state: 'new', limit: SHOWN }) : null);
    if (count === 0 || items.length === 0) return null;
    return (
        <Section title={t('website.newRequests', { count })} onAction={() => openScreen('Website')}>
            <RowCard>
                {items.map((request) => (
                    <Row
                        key={request.id}
                        icon={KIND_ICONS[request.kind]}
                        title={customerOf(request)}
                        detail={`${t(`website.kinds.${request.kind}`)} · ${request.siteName} · ${briefTime(request.receivedAt)}`}
                        end={<AppText variant="item">{amountOf(request)}</AppText>}
                        onPress={() => openScreen('SiteRequest', { id: request.id })}
                    />
                ))}
            </RowCard>
        </Section>
    );
}
