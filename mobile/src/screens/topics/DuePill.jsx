import { useTranslation } from 'react-i18next';
import { dateIn } from '@tcb/domain/dates';
import { isTopicOverdue } from '@tcb/domain/topics';
import { Pill } from '../../components/Pill';
import { tones } from '../../constants/theme';
import { useStatusOf } from '../../hooks/useStatus';
import { useViewer } from '../../hooks/useViewer';
import { calendarDate } from '../../utils/dates';

export function DuePill({ topic }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const { button } = useStatusOf(topic);
    if (!topic.dueDate || !viewer) return null;
    const isOverdue = isTopicOverdue(topic, button, dateIn(viewer.timeZone));
    return (
        <Pill
            icon={isOverdue ? 'alert-circle' : 'calendar'}
            tone={isOverdue ? tones.red : tones.grey}
            label={t(isOverdue ? 'topics.overdueSince' : 'topics.dueOn', { date: calendarDate(topic.dueDate) })}
        />
    );
}
