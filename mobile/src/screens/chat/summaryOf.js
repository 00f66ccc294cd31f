import { t } from 'i18next';
import { plainText } from '../../utils/formatting';

/** A message in one line. */
export function summaryOf({ text, attachments = [], meetingUrl, topicId, deletedAt }) {
    if (deletedAt) return t('chat.deleted');
    if (text) return plainText(text);
    if (meetingUrl) return t('chat.meeting');
    if (topicId) return t('chat.topicCard');
    const arePhotos = attachments.every(({ mime }) => mime?.startsWith('image/'));
    return arePhotos ? t('chat.photos', { count: attachments.length }) : attachments.map(({ name }) => name).join(', ');
}
