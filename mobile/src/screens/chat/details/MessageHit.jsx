import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { useMemberName } from '../../../hooks/useMembers';
import { briefTime } from '../../../utils/dates';
import { summaryOf } from '../summaryOf';

/** A message in a list. A tap opens it in its thread. */
export function MessageHit({ message, detail = summaryOf(message) }) {
    const { popTo } = useNavigation();
    const name = useMemberName(message.senderId);
    return (
        <Row
            start={<Avatar name={name} size={36} />}
            title={name}
            detail={detail}
            end={<Caption>{briefTime(message.sentAt)}</Caption>}
            onPress={() => popTo('Thread', { id: message.threadId, seq: message.seq })}
        />
    );
}
