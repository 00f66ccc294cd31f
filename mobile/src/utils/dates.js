import { t } from 'i18next';
import moment from 'moment';

export const timeOfDay = (instant) => moment(instant).format('HH:mm');

export const isSameDay = (a, b) => new Date(a).toDateString() === new Date(b).toDateString();

const daysAgo = (instant) => moment().startOf('day').diff(moment(instant).startOf('day'), 'days');

export const calendarDate = (instant) =>
    moment(instant).format(moment().isSame(instant, 'year') ? 'D MMM' : 'D MMM YYYY');

export const shortDay = (time) => `${moment(time).format('ddd')} ${calendarDate(time)}`;

export function dayName(instant) {
    const days = daysAgo(instant);
    if (days === 0) return t('common.today');
    if (days === 1) return t('common.yesterday');
    return shortDay(instant);
}

export const dayAndTime = (instant) => `${dayName(instant)} ${timeOfDay(instant)}`;

/** The time, with its day unless that is today. */
export const exactTime = (instant) => (daysAgo(instant) === 0 ? timeOfDay(instant) : dayAndTime(instant));

/** As short as a list needs: the time today, the weekday this week, and otherwise the date. */
export function briefTime(instant) {
    const days = daysAgo(instant);
    if (days <= 0) return timeOfDay(instant);
    return days < 7 ? moment(instant).format('ddd') : calendarDate(instant);
}
