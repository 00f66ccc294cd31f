import { useNavigation } from '@react-navigation/native';
import { excerptAround } from '@tcb/domain/searchHits';
import { Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { useMemberName } from '../../../hooks/useMembers';
import { briefTime } from '../../../utils/dates';
import { HitRow } from '../../search/HitRow';
import { summaryOf } from '../summaryOf';

/** A message in a list, cut around what matches a `query` if there is one. A tap opens it in its thread. */
export function MessageHit({ message, query }) {
    const { popTo } = useNavigation();
    const name = useMemberName(message.senderId);
    const open = () => popTo('Thread', { id: message.threadId, seq: message.seq });
    if (query) {
        const hit = { excerpt: excerptAround(message.text, query) };
        return <HitRow group="messages" record={{ ...message, hit }} query={query} onPress={open} />;
    }
    return (
        <Row
            start={<Avatar name={name} size={36} />}
            title={name}
            detail={summaryOf(message)}
            lines={4}
            end={<Caption>{briefTime(message.sentAt)}</Caption>}
            onPress={open}
        />
    );
}
