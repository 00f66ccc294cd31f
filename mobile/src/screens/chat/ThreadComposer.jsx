import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quoteOf, whyNotEditable } from '@tcb/domain/chat';
import { messagesApi } from '../../api/messages';
import { Composer } from '../../components/Composer';
import { Quote } from '../../components/Quote';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { newId } from '../../device/ids';
import { canHover } from '../../device/inputs';
import { useRecord } from '../../hooks/useRecords';
import { useAnnounceTyping } from '../../hooks/useTyping';
import { useWorkspace } from '../../hooks/useWorkspace';
import { entriesOf } from '../../store/workspace/records';
import { messagesOf } from '../../store/workspace/timelines';
import { useConversation } from './messages/ConversationContext';

export function ThreadComposer({ threadId, people, isCovered, replyToId, onReplyDone }) {
    const { t } = useTranslation();
    const { outbox, store, memberId } = useWorkspace();
    const { show } = useConversation();
    const replyTo = useRecord('message', replyToId) ?? undefined;
    const announceTyping = useAnnounceTyping(threadId);
    // On a touch screen the focus raises a keyboard over what there is to read, so only a reply asks for it.
    const focusKey = canHover ? !isCovered : replyToId;

    function editLast() {
        const last = messagesOf(entriesOf(store.getState(), 'message'), threadId)
            .filter((message) => message.senderId === memberId && !message.deletedAt && !whyNotEditable(message))
            .pop();
        if (last) show('edit', last);
    }

    function send(content) {
        onReplyDone();
        return outbox.add(messagesApi.send(newId(), threadId, { ...content, replyTo }));
    }

    const replying = replyTo && (
        <View style={styles.replying}>
            <Quote quote={quoteOf(replyTo)} style={styles.quote} />
            <RoundButton look="quiet" icon="x" label={t('chat.cancelReply')} onPress={onReplyDone} />
        </View>
    );
    return (
        <Composer
            draftId={threadId}
            placeholder={t('chat.message')}
            people={people}
            above={replying}
            focusKey={focusKey}
            onType={announceTyping}
            onSend={send}
            onCancel={onReplyDone}
            onEditLast={editLast}
        />
    );
}

const styles = StyleSheet.create({
    replying: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    quote: { flex: 1 },
});
