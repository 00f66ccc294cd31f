import { useTranslation } from 'react-i18next';
import { asOfDate } from '@tcb/domain/attendance';
import { attendanceApi } from '../../api/attendance';
import { Awaiting } from '../../components/Awaiting';
import { Sheet } from '../../components/Sheet';
import { useMyAttendance, useWorkClock } from '../../hooks/useMyAttendance';
import { useMemberName } from '../../hooks/useMembers';
import { useAnswer } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecords';
import { checkInPosition, workdayName } from '../../utils/attendanceWords';
import { timeOfDay } from '../../utils/dates';
import { AttendanceMap } from './AttendanceMap';
import { DayLog } from './DayLog';
import { DayTimes } from './DayTimes';

/** A day in full: its times, and every location that was shared. */
export function DaySheet({ id, onClose }) {
    const { t } = useTranslation();
    const { today } = useWorkClock();
    const record = useRecord('attendanceRecord', id);
    const name = useMemberName(record?.memberId);
    const trail = useAnswer(record?.lastPing && attendanceApi.pings(id));
    const myPlace = useMyAttendance().places?.find((place) => place.id === record?.placeId);
    const place = useRecord('attendancePlace', record?.placeId) ?? myPlace;
    if (!record) return null;

    const day = asOfDate(record, today);
    const pings = trail.answer?.items ?? [];
    const pins = [
        { id, ...checkInPosition(day), name: t('attendance.log.in'), mark: t('attendance.times.in') },
        ...pings.map((ping, index) => ({ ...ping, id: ping.at, name: timeOfDay(ping.at), mark: String(index + 1) })),
    ];
    return (
        <Sheet title={`${name} · ${workdayName(day.date, today)}`} onClose={onClose}>
            <DayTimes day={day} />
            <AttendanceMap label={t('attendance.maps.day')} areas={place ? [place] : []} pins={pins} />
            <DayLog day={day} pings={pings} />
            {day.lastPing && !trail.isLoaded && <Awaiting query={trail} />}
        </Sheet>
    );
}
