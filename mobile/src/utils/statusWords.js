import { t } from 'i18next';
import { dotted } from './dotted';

const MINUTE_MS = 60_000;

/** A length of time in its one largest unit. */
export function roughDuration(milliseconds) {
    const minutes = Math.floor(milliseconds / MINUTE_MS);
    if (minutes < 1) return t('status.underAMinute');
    if (minutes < 60) return t('status.minutes', { count: minutes });
    if (minutes < 24 * 60) return t('status.hours', { count: Math.floor(minutes / 60) });
    return t('status.days', { count: Math.floor(minutes / (24 * 60)) });
}

export const timeInStatus = (item, now) => item.statusAt && roughDuration(now - Date.parse(item.statusAt));

export const hoursInWords = (hours) =>
    hours % 24 === 0 ? t('status.days', { count: hours / 24 }) : t('status.hours', { count: hours });

export const optionOfButton = ({ id, label }) => ({ value: id, label });

export const needsOf = ({ needsNote, needsPhoto }) =>
    [needsNote && t('status.needsNote'), needsPhoto && t('status.needsPhoto')].filter(Boolean);

/** A button's rules in a line, for the editor. */
export const ruleSummary = (button) =>
    dotted(
        button.who !== 'involved' && t(`status.whoInBrief.${button.who}`, { level: button.minLevel }),
        ...needsOf(button),
        button.turn && t(`status.turnOf.${button.turn}`),
        button.stuckAfterHours && t('status.stuckAfter', { time: hoursInWords(button.stuckAfterHours) }),
        button.nextIds && t('status.nextCount', { count: button.nextIds.length }),
        button.guestLabel && t('status.guestsSee', { label: button.guestLabel }),
    );
