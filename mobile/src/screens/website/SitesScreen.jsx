import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { websiteApi } from '../../api/website';
import { AddButton } from '../../components/AddButton';
import { Caption } from '../../components/AppText';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { space } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { AdminPage } from '../admin/AdminPage';
import { LinkSheet } from './LinkSheet';
import { SiteCard } from './SiteCard';

// The key keeps a recycled row from showing another site's secret.
const renderRow = (site) => <SiteCard key={site.id} site={site} />;

export function SitesScreen() {
    const { t } = useTranslation();
    const sites = useList(websiteApi.sites());
    const [isLinking, setIsLinking] = useState(false);
    const link = () => setIsLinking(true);
    const hasSites = sites.items.length > 0;
    return (
        <AdminPage title={t('website.sites')}>
            <QueryList
                isCards
                hasAddButton
                list={sites}
                renderRow={renderRow}
                footer={hasSites ? <Caption style={styles.help}>{t('website.howToLink')}</Caption> : null}
                empty={
                    <Prompt
                        icon="globe"
                        title={t('website.noSitesTitle')}
                        message={t('website.noSites')}
                        action={t('website.link')}
                        onAction={link}
                    />
                }
            />
            {hasSites && <AddButton label={t('website.link')} onPress={link} />}
            {isLinking && <LinkSheet onClose={() => setIsLinking(false)} />}
        </AdminPage>
    );
}

const styles = StyleSheet.create({
    help: { marginTop: space.lg },
});
