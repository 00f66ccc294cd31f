import { useUnreadInSpaces } from '../../hooks/useSpaces';
import { useNewRequestCount } from '../../hooks/useWebsiteDesk';

/** Home's shortcuts, in order. One with a `resource` needs that view right. `useCount` gives its badge. */
export const SHORTCUTS = [
    { screen: 'Extranet', title: 'spaces.title', icon: 'globe', resource: 'extranet', useCount: useUnreadInSpaces },
    { screen: 'Board', title: 'status.board', icon: 'trello', resource: 'topic' },
    { screen: 'Forms', title: 'forms.title', icon: 'clipboard', resource: 'form' },
    { screen: 'Collections', title: 'files.collections.title', icon: 'layers' },
    {
        screen: 'Website',
        title: 'website.short',
        icon: 'shopping-bag',
        resource: 'website',
        useCount: useNewRequestCount,
    },
    { screen: 'Admin', title: 'admin.short', icon: 'settings', isForAdmins: true },
];
