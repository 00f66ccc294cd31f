import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matchesQuery } from '@tcb/domain/search';
import { messagesApi } from '../../../api/messages';
import { Caption } from '../../../components/AppText';
import { SearchBox } from '../../../components/forms/TextBox';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../constants/theme';
import { newId } from '../../../device/ids';
import { useQueue } from '../../../hooks/useQueue';
import { useThreadNamer, useThreads } from '../../../hooks/useThreads';
import { showDone } from '../../../utils/feedback';
import { ThreadEmblem } from '../ThreadEmblem';

const MOST_ROWS = 6;

function Destinations({ onPick }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const nameOf = useThreadNamer();
    const threads = useThreads().items.filter((thread) => !thread.archived && matchesQuery(nameOf(thread), query));
    return (
        <>
            <SearchBox label={t('chat.findChat')} value={query} onChangeText={setQuery} />
            <View style={styles.rows}>
                {threads.slice(0, MOST_ROWS).map((thread) => (
                    <Row
                        key={thread.id}
                        label={t('chat.forwardTo', { name: nameOf(thread) })}
                        start={<ThreadEmblem type={thread.type} name={nameOf(thread)} size={36} />}
                        title={nameOf(thread)}
                        onPress={() => onPick(thread, nameOf(thread))}
                    />
                ))}
            </View>
            {threads.length === 0 && <Caption>{t('chat.noChatMatches')}</Caption>}
            {threads.length > MOST_ROWS && (
                <Caption>{t('common.typeForMore', { count: threads.length - MOST_ROWS })}</Caption>
            )}
        </>
    );
}

export function ForwardSheet({ message, onClose }) {
    const { t } = useTranslation();
    const queue = useQueue();
    function forward(thread, name) {
        queue(messagesApi.forward(newId(), thread.id, message));
        showDone(t('chat.forwarded', { name }));
        onClose();
    }
    return (
        <Sheet title={t('chat.forwardAction')} onClose={onClose}>
            <Destinations onPick={forward} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});
