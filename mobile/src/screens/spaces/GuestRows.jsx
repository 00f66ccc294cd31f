import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { spacesApi } from '../../api/spaces';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { GuestBadge } from '../../components/GuestBadge';
import { StaleBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { useSheet } from '../../hooks/useSheet';
import { useWorkspace } from '../../hooks/useWorkspace';
import { calendarDate } from '../../utils/dates';
import { dotted } from '../../utils/dotted';
import { GuestSheet } from './GuestSheet';

/** Staff also read when each guest last came and when their access ends, and can act on them. */
export function GuestRows({ spaceId, guests }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const places = useList(!isGuest && spacesApi.guests(spaceId));
    const { sheet, show } = useSheet();

    function renderGuest(guest) {
        const place = places.items.find(({ memberId }) => memberId === guest.id);
        const facts =
            place &&
            dotted(
                t('spaces.lastCame', { when: moment.min(moment(place.lastVisitAt), moment()).fromNow() }),
                place.accessEndsOn && t('spaces.until', { date: calendarDate(place.accessEndsOn) }),
            );
        return (
            <Row
                key={guest.id}
                start={<Avatar name={guest.displayName} tone={tones.violet} />}
                title={guest.displayName}
                detail={facts}
                end={<GuestBadge />}
                onPress={place && (() => show(GuestSheet, { guest, place }))}
            />
        );
    }

    return (
        <>
            {places.error && <StaleBanner query={places} />}
            <RowCard>{guests.map(renderGuest)}</RowCard>
            {sheet}
        </>
    );
}
