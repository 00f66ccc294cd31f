import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUEST_KINDS, REQUEST_STATES, SITE_TYPES } from '@tcb/domain/website';
import { websiteApi } from '../../api/website';
import { FilterMenus } from '../../components/FilterMenus';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { RoundButton } from '../../components/RoundButton';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useCan, useIsAdmin } from '../../hooks/useViewer';
import { useLinkedSiteId } from '../../hooks/useWebsiteDesk';
import { useWorkspace } from '../../hooks/useWorkspace';
import { LinkSheet } from './LinkSheet';
import { RequestTile } from './RequestTile';
import { optionsOf } from './wording';

const renderRow = (request) => <RequestTile request={request} />;

function NoRequests({ onLink }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const siteId = useLinkedSiteId();
    const canTest = useCan('create', 'website');
    const test = useAction(() => perform(websiteApi.test(siteId)));
    if (siteId) {
        return (
            <Prompt
                icon="inbox"
                title={t('website.noneTitle')}
                message={t('website.none')}
                action={t('website.test')}
                onAction={canTest ? test.onPress : undefined}
            />
        );
    }
    return (
        <Prompt
            icon="globe"
            title={t('website.noSitesTitle')}
            message={t(onLink ? 'website.noSites' : 'website.askAdmin')}
            action={t('website.link')}
            onAction={onLink}
        />
    );
}

export function DeskScreen() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const openSites = useIsAdmin() ? () => openScreen('Sites') : undefined;
    const [isLinking, setIsLinking] = useState(false);
    const [filter, setFilter] = useState({});
    const requests = useList(websiteApi.requests(filter));
    const isFiltered = Object.values(filter).some(Boolean);
    const menus = [
        { field: 'state', name: t('website.state'), options: optionsOf('states', REQUEST_STATES) },
        { field: 'kind', name: t('website.kind'), options: optionsOf('kinds', REQUEST_KINDS) },
        { field: 'siteType', name: t('website.site'), options: optionsOf('types', SITE_TYPES) },
    ];
    const empty = isFiltered ? (
        <Prompt
            icon="filter"
            title={t('website.noMatches')}
            action={t('common.showAll')}
            onAction={() => setFilter({})}
        />
    ) : (
        <NoRequests onLink={openSites && (() => setIsLinking(true))} />
    );
    return (
        <Page
            title={t('website.title')}
            actions={openSites && <RoundButton icon="link" label={t('website.sites')} onPress={openSites} />}
        >
            {(isFiltered || requests.items.length > 0 || !requests.isLoaded) && (
                <FilterMenus menus={menus} filter={filter} onChange={setFilter} />
            )}
            <QueryList isCards list={requests} renderRow={renderRow} empty={empty} />
            {isLinking && <LinkSheet onLinked={openSites} onClose={() => setIsLinking(false)} />}
        </Page>
    );
}
