import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messagesApi } from '../../../api/messages';
import { Caption } from '../../../components/AppText';
import { SearchBox } from '../../../components/forms/TextBox';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { space } from '../../../constants/theme';
import { newId } from '../../../device/ids';
import { useQueue } from '../../../hooks/useQueue';
import { useThreadName, useThreads } from '../../../hooks/useThreads';
import { showDone } from '../../../utils/feedback';
import { ThreadEmblem } from '../ThreadEmblem';
import { useClosedBecause } from '../useClosedBecause';
import { useThreadFinder } from '../useThreadFinder';

const MOST_ROWS = 6;

function Destination({ thread, onPick }) {
    const { t } = useTranslation();
    const name = useThreadName(thread);
    return (
        <Row
            label={t('chat.forwardTo', { name })}
            start={<ThreadEmblem type={thread.type} name={name} size={36} />}
            title={name}
            onPress={() => onPick(thread, name)}
        />
    );
}

function Destinations({ onPick }) {
    const { t } = useTranslation();
    const closedBecause = useClosedBecause();
    const { found, boxProps } = useThreadFinder(useThreads().items.filter((thread) => !closedBecause(thread)));
    return (
        <>
            <SearchBox {...boxProps} />
            <View style={styles.rows}>
                {found.slice(0, MOST_ROWS).map((thread) => (
                    <Destination key={thread.id} thread={thread} onPick={onPick} />
                ))}
            </View>
            {found.length === 0 && <Caption>{t('chat.noChatMatches')}</Caption>}
            {found.length > MOST_ROWS && (
                <Caption>{t('common.typeForMore', { count: found.length - MOST_ROWS })}</Caption>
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
