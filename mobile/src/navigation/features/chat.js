import { useUnreadMessages } from '../../hooks/useThreads';
import { ThreadDetailsScreen } from '../../screens/chat/details/ThreadDetailsScreen';
import { ThreadSearchScreen } from '../../screens/chat/details/ThreadSearchScreen';
import { MeetingServiceScreen } from '../../screens/chat/MeetingServiceScreen';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import { ThreadsScreen } from '../../screens/chat/ThreadsScreen';
import { GroupsScreen } from '../../screens/groups/GroupsScreen';

export const chat = {
    sections: [
        {
            name: 'Chat',
            path: 'chat',
            title: 'chat.title',
            icon: 'message-circle',
            component: ThreadsScreen,
            pickOne: 'chat.pickOne',
            useCount: useUnreadMessages,
        },
    ],
    screens: [
        { name: 'Thread', path: 'chat/:id', component: ThreadScreen, isForStaff: true, section: 'Chat' },
        { name: 'ThreadDetails', path: 'chat/:id/details', component: ThreadDetailsScreen, isForStaff: true },
        { name: 'ThreadSearch', path: 'chat/:id/search', component: ThreadSearchScreen, isForStaff: true },
        { name: 'Groups', path: 'groups', component: GroupsScreen, isForStaff: true },
        { name: 'MeetingService', path: 'meeting-service', component: MeetingServiceScreen, isForStaff: true },
    ],
};
