import { t } from 'i18next';
import { isSharedTopic } from '@tcb/domain/topics';
import { dayName, isSameDay, timeOfDay } from '../../utils/dates';

export const headingOf = ({ number, title, deletedAt }) => `#${number} ${deletedAt ? t('topics.deleted') : title}`;

/** The strings that differ between a project's topics and a space's requests. */
export const wordsFor = (place) => (isSharedTopic(place) ? 'topics.requests' : 'topics.plain');

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const dayAndTime = (instant) => `${dayName(instant)} ${timeOfDay(instant)}`;

/** When a topic or a comment was posted, and whether it has been edited since. */
export const postedAt = ({ createdAt, editedAt }) =>
    dotted(
        isSameDay(createdAt, Date.now()) ? timeOfDay(createdAt) : dayAndTime(createdAt),
        editedAt && t('topics.edited'),
    );
