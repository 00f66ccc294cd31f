import { Avatar } from '../../components/Avatar';
import { Glyph } from '../../components/Glyph';
import { Row } from '../../components/Row';
import { colors } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { hoursOf } from '../../utils/calendar';

export const VISIBILITY_ICONS = { workspace: 'calendar', group: 'users', project: 'briefcase' };

export function EventRow({ event }) {
    const openScreen = useOpenScreen();
    return (
        <Row
            start={<Avatar icon={VISIBILITY_ICONS[event.visibility]} size={36} />}
            title={event.title}
            detail={hoursOf(event)}
            end={event.meetingUrl && <Glyph name="video" size={18} color={colors.muted} />}
            onPress={() => openScreen('Event', { id: event.id })}
        />
    );
}
