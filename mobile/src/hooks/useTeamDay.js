import { useMemo } from 'react';
import { asOfDate, ATTENDANCE } from '@tcb/domain/attendance';
import { addDays } from '@tcb/domain/dates';
import { attendanceApi } from '../api/attendance';
import { membersApi } from '../api/members';
import { standingOf } from '../utils/attendanceWords';
import { byName } from '../utils/people';
import { useList } from './useQuery';

function rowsOf(staff, records, date, today) {
    const ofTheDate = records.filter((record) => record.date === date);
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
}

/**
 * A `useList` result with a row for everyone who worked on `date` or could have: `{ id, member, day, standing }`.
 * The day is read once and then follows the feed, so that a ping costs no request. Until it `isWhole`, a large team
 * has only its first rows, which are asked for by themselves.
 */
export function useTeamDay(date, today) {
    const records = useList(attendanceApi.teamDay(date));
    const members = useList(membersApi.all());
    const staff = useMemo(() => members.items.filter(({ isGuest }) => !isGuest).sort(byName), [members.items]);
    const isWhole = records.isLoaded && members.isLoaded;

    const first = useMemo(() => staff.slice(0, ATTENDANCE.membersAtOnce), [staff]);
    const firstDays = useList(
        members.isLoaded && !isWhole && staff.length > first.length && attendanceApi.daysOf(first, date),
    );
    const isLoaded = isWhole || firstDays.isLoaded;

    const items = useMemo(
        () => (isLoaded ? rowsOf(isWhole ? staff : first, records.items, date, today) : []),
        [isLoaded, isWhole, staff, first, records.items, date, today],
    );
    return { ...records, isLoaded, isWhole, error: records.error ?? members.error, items };
}
