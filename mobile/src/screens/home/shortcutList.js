import { useUnreadInSpaces } from '../../hooks/useSpaces';

/** Home's shortcuts, in order. One with a `resource` needs that view right. `useCount` gives its badge. */
export const SHORTCUTS = [
    { screen: 'Extranet', title: 'spaces.title', icon: 'globe', resource: 'extranet', useCount: useUnreadInSpaces },
    { screen: 'Board', title: 'status.board', icon: 'trello', resource: 'topic' },
    { screen: 'Collections', title: 'files.collections.title', icon: 'layers' },
    { screen: 'Admin', title: 'admin.short', icon: 'settings', isForAdmins: true },
];
