import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isSharedTopic, mayDeletePost, mayEditTopic, mayPinTopics, mayPlanTopic } from '@tcb/domain/topics';
import { editsApi } from '../../api/edits';
import { topicsApi } from '../../api/topics';
import { MenuSheet } from '../../components/MenuSheet';
import { GoBackContext } from '../../components/Page';
import { copyText } from '../../device/clipboard';
import { urlOfPath } from '../../hooks/useAppLinks';
import { useOpenScreen } from '../../hooks/useLayout';
import { useViewer } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { confirm } from '../../store/confirm';
import { showDone, showError } from '../../utils/feedback';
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

    async function follow() {
        await outbox.add(topicsApi.follow(id, !isFollowing));
        showDone(t(isFollowing ? 'topics.unfollowed' : 'topics.followed'));
    }

    async function remove() {
        const question = { title: t(`${words}.deleteTitle`), message: t('topics.deleteWarning'), isDestructive: true };
        if (!(await confirm({ ...question, action: t('common.delete') }))) return;
        const placeholder = await perform(topicsApi.remove(id));
        if (!placeholder) goBack?.();
    }

    const items = [
        !topic.deletedAt && {
            icon: isFollowing ? 'bell-off' : 'bell',
            title: t(isFollowing ? 'topics.unfollow' : 'topics.follow'),
            onPress: () => follow().catch(showError),
        },
        ...(isOpen
            ? [
                  mayEditTopic(viewer, topic) && {
                      icon: 'edit-2',
                      title: t('topics.edit'),
                      onPress: () => show(TopicSheet),
                  },
                  mayPlanTopic(viewer, topic) && {
                      icon: 'user-check',
                      title: t(`${words}.plan`),
                      onPress: () => show(TopicPlanSheet),
                  },
                  mayPinTopics(viewer) && {
                      icon: 'bookmark',
                      title: t(isPinned ? 'topics.unpin' : 'topics.pin'),
                      onPress: () =>
                          outbox.add(editsApi.edit('topic', topic, { isPinned: !isPinned })).catch(showError),
                  },
              ]
            : []),
        !topic.deletedAt && {
            icon: 'link',
            title: t('topics.copyLink'),
            onPress: () => copyText(urlOfPath(`/topics/${id}`)).then(() => showDone(t('topics.copied')), showError),
        },
        container && {
            icon: isSharedTopic(topic) ? 'globe' : 'briefcase',
            title: t('topics.goTo', { name: container.name }),
            onPress: () => openScreen(isSharedTopic(topic) ? 'Space' : 'Project', { id: container.id }),
        },
        isOpen &&
            mayDeletePost(viewer, topic) && {
                icon: 'trash-2',
                title: t(`${words}.delete`),
                isDanger: true,
                onPress: () => remove().catch(showError),
            },
    ];
    return <MenuSheet title={headingOf(topic)} items={items} onClose={onClose} />;
}
