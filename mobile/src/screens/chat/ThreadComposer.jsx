import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { quoteOf } from '@tcb/domain/chat';
import { messagesApi } from '../../api/messages';
import { Caption } from '../../components/AppText';
import { Composer } from '../../components/Composer';
import { RoundButton } from '../../components/RoundButton';
import { space } from '../../constants/theme';
import { newId } from '../../device/ids';
import { useFootRoom } from '../../hooks/useFootRoom';
import { useRecord } from '../../hooks/useRecords';
import { useAnnounceTyping } from '../../hooks/useTyping';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Quote } from './messages/Quote';

export function ThreadComposer({ thread, people, replyToId, onReplyDone }) {
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    const replyTo = useRecord('message', replyToId) ?? undefined;
    const announceTyping = useAnnounceTyping(thread.id);
    const footRoom = useFootRoom();

    if (thread.archived) {
        return (
            <Caption isCentered style={{ paddingBottom: footRoom }}>
                {t('chat.archived')}
            </Caption>
        );
    }

    function send(content) {
        onReplyDone();
        return outbox.add(messagesApi.send(newId(), thread.id, { ...content, replyTo }));
    }

    const replying = replyTo && (
        <View style={styles.replying}>
            <Quote quote={quoteOf(replyTo)} style={styles.quote} />
            <RoundButton look="quiet" icon="x" label={t('chat.cancelReply')} onPress={onReplyDone} />
        </View>
    );
    return (
        <Composer
            draftId={thread.id}
            placeholder={t('chat.message')}
            people={people}
            above={replying}
            focusKey={replyToId}
            onType={announceTyping}
            onSend={send}
        />
    );
}

const styles = StyleSheet.create({
    replying: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    quote: { flex: 1 },
});
