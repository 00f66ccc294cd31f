import { t } from 'i18next';
import { isSharedTopic } from '@tcb/domain/topics';
import { exactTime } from '../../utils/dates';
import { dotted } from '../../utils/dotted';

export const headingOf = ({ number, title, deletedAt }) => `#${number} ${deletedAt ? t('topics.deleted') : title}`;

/** The strings that differ between a project's topics and a space's requests. */
export const wordsFor = (place) => (isSharedTopic(place) ? 'topics.requests' : 'topics.plain');

/** When a topic or a comment was posted, and whether it has been edited since. */
export const postedAt = ({ createdAt, editedAt }) => dotted(exactTime(createdAt), editedAt && t('topics.edited'));
