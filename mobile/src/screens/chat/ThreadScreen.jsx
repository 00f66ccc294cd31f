import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { messagesApi } from '../../api/messages';
import { threadsApi } from '../../api/threads';
import { Awaiting } from '../../components/Awaiting';
import { Composer } from '../../components/Composer';
import { Page } from '../../components/Page';
import { newId } from '../../device/ids';
import { useList } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { useThreadName } from '../../hooks/useThreads';
import { useWorkspace } from '../../hooks/useWorkspace';
import { MessageList } from './MessageList';

export function ThreadScreen({ route }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const threads = useList(threadsApi.all());
    const thread = useRecord('thread', route.params.id);
    const name = useThreadName(thread);

    if (!thread) {
        return (
            <Page title={t('chat.title')}>
                <Awaiting query={threads} />
            </Page>
        );
    }

    const kind = t(`chat.types.${thread.type}`);
    const subtitle =
        thread.type === 'direct' ? kind : `${kind} · ${t('common.members', { count: thread.memberIds.length })}`;
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <Page title={name} subtitle={subtitle}>
                <MessageList thread={thread} />
                <Composer
                    draftId={thread.id}
                    placeholder={t('chat.message')}
                    onSend={({ text }) => outbox.add(messagesApi.send(newId(), thread.id, { text }))}
                />
            </Page>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
