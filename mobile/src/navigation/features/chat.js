import { useUnreadMessages } from '../../hooks/useThreads';
import { ThreadScreen } from '../../screens/chat/ThreadScreen';
import { ThreadsScreen } from '../../screens/chat/ThreadsScreen';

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
    screens: [{ name: 'Thread', path: 'chat/:id', component: ThreadScreen, section: 'Chat' }],
};
