import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newSiteSchema } from '@tcb/domain/schemas/website';
import { SITE_TYPES } from '@tcb/domain/website';
import { websiteApi } from '../../api/website';
import { AddButton } from '../../components/AddButton';
import { Caption } from '../../components/AppText';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { space } from '../../constants/theme';
import { newId } from '../../device/ids';
import { useList } from '../../hooks/useQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { AdminPage } from '../admin/AdminPage';
import { SiteCard } from './SiteCard';
import { optionsOf } from './wording';

// The key keeps a recycled row from showing another site's secret.
const renderRow = (site) => <SiteCard key={site.id} site={site} />;

function LinkSheet({ onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [id] = useState(newId);
    const form = useSchemaForm(newSiteSchema, { name: '', siteType: 'shop' }, (fields) =>
        perform(websiteApi.link({ ...fields, id })).then(onClose),
    );
    return (
        <FormSheet title={t('website.link')} form={form} action={t('website.getAddress')} onClose={onClose}>
            <TextField name="name" label={t('common.name')} isLast />
            <ChoiceField name="siteType" label={t('website.type')} options={optionsOf('types', SITE_TYPES)} />
        </FormSheet>
    );
}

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
