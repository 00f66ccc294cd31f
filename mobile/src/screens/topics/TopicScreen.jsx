import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { topicGroup } from '@tcb/domain/topics';
import { topicsApi } from '../../api/topics';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { RoundButton } from '../../components/RoundButton';
import { useOne } from '../../hooks/useQuery';
import { useQuietFor } from '../../hooks/useQuietFor';
import { useStatusOf } from '../../hooks/useStatus';
import { useContainer } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { Conversation } from './Conversation';
import { ReplyBox } from './ReplyBox';
import { TopicSheets } from './TopicSheets';
import { dotted, headingOf, wordsFor } from './wording';

function OpenTopic({ topic, commentId }) {
    const { t } = useTranslation();
    const container = useContainer(topic);
    const { set } = useStatusOf(topic);
    const [sheet, setSheet] = useState(null);
    useQuietFor(topicGroup(topic.id));
    useQuietFor(`status:${topic.id}`);

    const setName = set?.topicId ? null : set?.name;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <Page
                title={headingOf(topic)}
                subtitle={dotted(container?.name, setName)}
                actions={
                    <RoundButton
                        icon="more-vertical"
                        label={t(`${wordsFor(topic)}.menu`)}
                        onPress={() => setSheet({ name: 'topicMenu' })}
                    />
                }
            >
                <Conversation
                    topic={topic}
                    container={container}
                    commentId={commentId}
                    isCovered={Boolean(sheet)}
                    openSheet={setSheet}
                />
                <ReplyBox topic={topic} container={container} />
                {sheet && <TopicSheets sheet={sheet} setSheet={setSheet} topic={topic} container={container} />}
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
});
