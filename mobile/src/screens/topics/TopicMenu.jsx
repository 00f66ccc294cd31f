import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isSharedTopic, mayDeletePost, mayEditTopic, mayPinTopics, mayPlanTopic } from '@tcb/domain/topics';
import { editsApi } from '../../api/edits';
import { topicsApi } from '../../api/topics';
import { MenuSheet } from '../../components/MenuSheet';
import { GoBackContext } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { urlOfPath } from '../../hooks/useAppLinks';
import { useCopy } from '../../hooks/useCopy';
import { useOpenScreen } from '../../hooks/useLayout';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';
import { TopicPlanSheet } from './TopicPlanSheet';
import { TopicSheet } from './TopicSheet';
import { headingOf, wordsFor } from './wording';

export function TopicMenu({ topic, container, show, onClose }) {
    const { t } = useTranslation();
    const { perform, outbox } = useWorkspace();
    const viewer = useViewer();
    const goBack = useContext(GoBackContext);
    const openScreen = useOpenScreen();
    const { id, isFollowing, isPinned } = topic;
    const words = wordsFor(topic);
    const isOpen = !topic.deletedAt && !container?.archived;

    const follow = useAction(async () => {
        await outbox.add(topicsApi.follow(id, !isFollowing));
        showDone(t(isFollowing ? 'topics.unfollowed' : 'topics.followed'));
    });
    const pin = useAction(() => outbox.add(editsApi.edit('topic', topic, { isPinned: !isPinned })));
    const copyLink = useCopy(urlOfPath(`/topics/${id}`));
    const remove = useAction(
        async () => {
            const placeholder = await perform(topicsApi.remove(id));
            if (!placeholder) goBack?.();
        },
        {
            title: t(`${words}.deleteTitle`),
            message: t('topics.deleteWarning'),
            action: t('common.delete'),
            isDestructive: true,
        },
    );

    const item = (icon, key, onPress) => ({ icon, title: t(key), onPress });
    const items = [
        !topic.deletedAt &&
            (isFollowing
                ? item('bell-off', 'topics.unfollow', follow.onPress)
                : item('bell', 'topics.follow', follow.onPress)),
        isOpen && mayEditTopic(viewer, topic) && item('edit-2', 'topics.edit', () => show(TopicSheet)),
        isOpen && mayPlanTopic(viewer, topic) && item('user-check', `${words}.plan`, () => show(TopicPlanSheet)),
        isOpen && mayPinTopics(viewer) && item('bookmark', isPinned ? 'topics.unpin' : 'topics.pin', pin.onPress),
        !topic.deletedAt && item('link', 'topics.copyLink', copyLink.onPress),
        container && {
            icon: isSharedTopic(topic) ? 'globe' : 'briefcase',
            title: t('topics.goTo', { name: container.name }),
            onPress: () => openScreen(isSharedTopic(topic) ? 'Space' : 'Project', { id: container.id }),
        },
        isOpen &&
            mayDeletePost(viewer, topic) && { ...item('trash-2', `${words}.delete`, remove.onPress), isDanger: true },
    ];
    return <MenuSheet title={headingOf(topic)} items={items} onClose={onClose} />;
}
