import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statusGroup } from '@tcb/domain/status';
import { topicGroup } from '@tcb/domain/topics';
import { topicsApi } from '../../api/topics';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { StatusPill } from '../../components/status/StatusPill';
import { KeyboardAvoidingView } from '../../device/keyboard';
import { useOne } from '../../hooks/useQuery';
import { useQuietFor } from '../../hooks/useQuietFor';
import { useSheet } from '../../hooks/useSheet';
import { useStatusOf } from '../../hooks/useStatus';
import { useContainer } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { dotted } from '../../utils/dotted';
import { Conversation } from './Conversation';
import { ReplyBox } from './ReplyBox';
import { TopicMenu } from './TopicMenu';
import { headingOf, wordsFor } from './wording';

function OpenTopic({ topic, commentId }) {
    const { t } = useTranslation();
    const container = useContainer(topic);
    const { set } = useStatusOf(topic);
    const [isPastStatus, setIsPastStatus] = useState(false);
    // The sheets live here, since the list recycles its rows.
    const { sheet, show } = useSheet({ topic, container });
    useQuietFor(topicGroup(topic.id));
    useQuietFor(statusGroup(topic.id));

    const setName = set?.topicId ? null : set?.name;
    return (
        <KeyboardAvoidingView style={styles.screen}>
            <Page
                title={headingOf(topic)}
                subtitle={dotted(container?.name, setName)}
                actions={
                    <>
                        {isPastStatus && (
                            <StatusPill type="topic" item={topic} readOnly={container?.archived} style={styles.pill} />
                        )}
                        <RoundButton
                            icon="more-vertical"
                            label={t(`${wordsFor(topic)}.menu`)}
                            onPress={() => show(TopicMenu)}
                        />
                    </>
                }
            >
                <Conversation
                    topic={topic}
                    container={container}
                    commentId={commentId}
                    isCovered={Boolean(sheet)}
                    show={show}
                    onPastStatus={setIsPastStatus}
                />
                <ReplyBox topic={topic} container={container} />
                {sheet}
            </Page>
        </KeyboardAvoidingView>
    );
}

export function TopicScreen({ route: { params } }) {
    const { t } = useTranslation();
    const query = useOne(topicsApi.one(params.id));
    const viewer = useViewer();
    if (query.record && viewer) return <OpenTopic topic={query.record} commentId={params.comment} />;
    return (
        <Page title={t('topics.one')}>
            <Awaiting query={{ ...query, isLoaded: query.isLoaded && !query.record }} />
        </Page>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    pill: { maxWidth: '40%' },
});
