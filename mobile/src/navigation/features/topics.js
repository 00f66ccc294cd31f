import { TopicScreen } from '../../screens/topics/TopicScreen';
import { UnreadTopicsScreen } from '../../screens/topics/UnreadTopicsScreen';
import { WaitingScreen } from '../../screens/topics/WaitingScreen';

export const topics = {
    screens: [
        { name: 'Topic', path: 'topics/:id', component: TopicScreen },
        { name: 'UnreadTopics', path: 'topics/unread', component: UnreadTopicsScreen },
        { name: 'Waiting', path: 'waiting', component: WaitingScreen },
    ],
};
