import { t } from 'i18next';
import moment from 'moment';
import { addDays } from '@tcb/domain/dates';
import { distanceM } from '@tcb/domain/geography';
import { formatNumber } from '@tcb/domain/numbers';
import { shortDay, timeOfDay } from './dates';

export const distanceText = (metres) =>
    Math.round(metres) < 1000
        ? t('attendance.metres', { value: Math.round(metres) })
        : t('attendance.kilometres', { value: formatNumber(Math.round(metres / 100) / 10) });

/** `today` is the workspace's, which may not be the device's. */
export function workdayName(date, today) {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return shortDay(date);
}

/** How a day shows: 'out', 'in', 'done', or 'flagged' for one that is done without a check-out. */
export const standingOf = (record) => (record?.missedCheckOut ? 'flagged' : (record?.state ?? 'out'));

/** A flagged day has no length. */
export function timeWorked({ checkInAt, checkOutAt, missedCheckOut }, now) {
    if (missedCheckOut) return null;
    const minutes = Math.max(
        0,
        moment(checkOutAt ?? now)
            .startOf('minute')
            .diff(moment(checkInAt).startOf('minute'), 'minutes'),
    );
    return t(minutes < 60 ? 'attendance.minutes' : 'attendance.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
    });
}

export function hoursAndPlace({ checkInAt, checkOutAt, state, placeName }) {
    const times = { from: timeOfDay(checkInAt), to: checkOutAt && timeOfDay(checkOutAt), place: placeName };
    return t(`attendance.span.${checkOutAt ? 'closed' : state}`, times);
}

export const checkInPosition = (record) => ({ lat: record.checkInLat, lng: record.checkInLng });

export const pingDetail = (ping, record) =>
    t('attendance.pingDetail', {
        distance: distanceText(distanceM(ping, checkInPosition(record))),
        accuracy: distanceText(ping.accuracyM),
    });

/** An error whose words are under `attendance.problems`. */
export const problemNamed = (problem) => Object.assign(new Error(problem), { problem });
