import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { asOfDate } from '@tcb/domain/attendance';
import { attendanceApi } from '../../../api/attendance';
import { Caption } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { QueryList } from '../../../components/QueryList';
import { Section } from '../../../components/Section';
import { space } from '../../../constants/theme';
import { useMyAttendance, useWorkClock } from '../../../hooks/useMyAttendance';
import { useList } from '../../../hooks/useQuery';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { workdayName } from '../../../utils/attendanceWords';
import { CheckInCard } from '../CheckInCard';
import { DayLog } from '../DayLog';
import { DayRow } from '../DayRow';
import { DaySheet } from '../DaySheet';
import { SharingCard } from './SharingCard';

const Note = ({ children }) => (
    <Card>
        <Caption>{children}</Caption>
    </Card>
);

function Today({ mine, onOpen }) {
    const { t } = useTranslation();
    const { day } = mine;
    return (
        <>
            <SharingCard mine={mine} />
            <Section title={t('attendance.log.title')}>
                {day ? (
                    <DayLog day={day} pings={day.lastPing ? [day.lastPing] : []} onOpenPings={() => onOpen(day.id)} />
                ) : (
                    <Note>{t('attendance.log.none')}</Note>
                )}
            </Section>
        </>
    );
}

export function MyDayPane() {
    const { t } = useTranslation();
    const { today } = useWorkClock();
    const mine = useMyAttendance();
    const days = useList(attendanceApi.myDays(useWorkspace().memberId));
    const [openId, setOpenId] = useState(null);
    return (
        <>
            <QueryList
                isCards
                list={{
                    ...days,
                    items: days.items.filter(({ date }) => date < today),
                    reload: () => Promise.all([days.reload(), mine.reload()]),
                }}
                header={
                    <View style={styles.header}>
                        <CheckInCard isFull />
                        {mine.isLoaded && <Today mine={mine} onOpen={setOpenId} />}
                        <Section title={t('attendance.earlier')} />
                    </View>
                }
                renderRow={(day) => (
                    <DayRow title={workdayName(day.date, today)} day={asOfDate(day, today)} onOpen={setOpenId} />
                )}
                empty={<Note>{t('attendance.noEarlier')}</Note>}
            />
            {openId && <DaySheet id={openId} onClose={() => setOpenId(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: space.md, marginBottom: space.xs },
});
