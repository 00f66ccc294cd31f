import { useTranslation } from 'react-i18next';
import { Caption } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';
import { pingDetail } from '../../utils/attendanceWords';
import { timeOfDay } from '../../utils/dates';

function Entry({ icon, tone, at, ...props }) {
    return (
        <Row
            start={<Avatar icon={icon} tone={tone} size={36} />}
            end={at && <Caption>{timeOfDay(at)}</Caption>}
            {...props}
        />
    );
}

/** What happened on a day, in order. With `onOpenPings`, `pings` holds only the last, which leads to the rest. */
export function DayLog({ day, pings, onOpenPings }) {
    const { t } = useTranslation();
    return (
        <RowCard>
            <Entry
                icon="log-in"
                tone={tones.green}
                title={t('attendance.log.in')}
                detail={day.placeName}
                at={day.checkInAt}
            />
            {pings.map((ping) => (
                <Entry
                    key={ping.at}
                    icon="navigation"
                    tone={tones.teal}
                    title={t(onOpenPings ? 'attendance.log.lastPing' : 'attendance.log.ping')}
                    detail={pingDetail(ping, day)}
                    at={ping.at}
                    onPress={onOpenPings}
                />
            ))}
            {day.checkOutAt && (
                <Entry icon="log-out" tone={tones.blue} title={t('attendance.log.out')} at={day.checkOutAt} />
            )}
            {day.missedCheckOut && (
                <Entry
                    icon="flag"
                    tone={tones.amber}
                    title={t('attendance.log.missed')}
                    detail={t('attendance.log.missedDetail')}
                />
            )}
        </RowCard>
    );
}
