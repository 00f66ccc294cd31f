import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attendanceApi } from '../../../api/attendance';
import { Prompt } from '../../../components/Prompt';
import { QueryList } from '../../../components/QueryList';
import { tones } from '../../../constants/theme';
import { useWorkClock } from '../../../hooks/useMyAttendance';
import { useMemberName } from '../../../hooks/useMembers';
import { useList } from '../../../hooks/useQuery';
import { workdayName } from '../../../utils/attendanceWords';
import { DayRow } from '../DayRow';
import { DaySheet } from '../DaySheet';

function FlaggedDay({ day, today, onOpen }) {
    const name = useMemberName(day.memberId);
    return <DayRow title={name} personName={name} day={day} note={workdayName(day.date, today)} onOpen={onOpen} />;
}

/** The days that closed at midnight without a check-out, latest first. */
export function FlagsPane() {
    const { t } = useTranslation();
    const { today } = useWorkClock();
    const days = useList(attendanceApi.flaggedDays());
    const [openId, setOpenId] = useState(null);
    return (
        <>
            <QueryList
                isCards
                list={days}
                renderRow={(day) => <FlaggedDay day={day} today={today} onOpen={setOpenId} />}
                empty={
                    <Prompt
                        icon="flag"
                        tone={tones.green}
                        title={t('attendance.flags.noneTitle')}
                        message={t('attendance.flags.none')}
                    />
                }
            />
            {openId && <DaySheet id={openId} onClose={() => setOpenId(null)} />}
        </>
    );
}
