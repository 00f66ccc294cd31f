import { useMemo } from 'react';
import { asOfDate } from '@tcb/domain/attendance';
import { addDays } from '@tcb/domain/dates';
import { attendanceApi } from '../api/attendance';
import { membersApi } from '../api/members';
import { standingOf } from '../utils/attendanceWords';
import { byName } from '../utils/people';
import { useList } from './useQuery';

/** A `useList` result with a row for everyone who worked on `date` or could have: `{ id, member, day, standing }`. */
export function useTeamDay(date, today) {
    const records = useList(attendanceApi.teamDay(date));
    const members = useList(membersApi.all());
    const staff = useMemo(() => members.items.filter(({ isGuest }) => !isGuest).sort(byName), [members.items]);
    const isLoaded = records.isLoaded && members.isLoaded;
    const items = useMemo(() => {
        if (!isLoaded) return [];
        const ofTheDate = records.items.filter((record) => record.date === date);
        const days = new Map(ofTheDate.map((record) => [record.memberId, asOfDate(record, today)]));
        // A day's grace covers every time zone.
        const joinedBefore = addDays(date, 2);
        return staff
            .filter(({ id, active, createdAt }) => days.has(id) || (active && createdAt < joinedBefore))
            .map((member) => ({
                id: member.id,
                member,
                day: days.get(member.id),
                standing: standingOf(days.get(member.id)),
            }));
    }, [isLoaded, records.items, staff, date, today]);
    return { ...records, isLoaded, error: records.error ?? members.error, items };
}
