import { t } from 'i18next';
import { dayName, isSameDay, timeOfDay } from '../../utils/dates';

export const headingOf = ({ number, title, deletedAt }) => `#${number} ${deletedAt ? t('topics.deleted') : title}`;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const dayAndTime = (instant) => `${dayName(instant)} ${timeOfDay(instant)}`;

/** When a topic or a comment was posted, and whether it has been edited since. */
export const postedAt = ({ createdAt, editedAt }) =>
    dotted(
        isSameDay(createdAt, Date.now()) ? timeOfDay(createdAt) : dayAndTime(createdAt),
        editedAt && t('topics.edited'),
    );
