import { useNewRequestCount } from '../../hooks/useWebsiteDesk';
import { DeskScreen } from '../../screens/website/DeskScreen';
import { RequestScreen } from '../../screens/website/RequestScreen';
import { SitesScreen } from '../../screens/website/SitesScreen';

export const website = {
    sections: [
        {
            name: 'Website',
            path: 'website',
            title: 'website.short',
            icon: 'shopping-bag',
            component: DeskScreen,
            pickOne: 'website.pickOne',
            useCount: useNewRequestCount,
            resource: 'website',
            isRailOnly: true,
        },
    ],
    screens: [
        { name: 'SiteRequest', path: 'website/:id', component: RequestScreen, section: 'Website', isForStaff: true },
        { name: 'Sites', path: 'sites', component: SitesScreen, isForStaff: true },
    ],
};
