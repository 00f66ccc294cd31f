import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import { topicsApi } from '../../api/topics';
import { useWorkspace } from '../../hooks/useWorkspace';
import { changedFields } from '../../utils/changedFields';

/**
 * `before` is the topic as an editor found it, and `save(fields)` sends what differs from that.
 * If someone else has changed the same field, the first save only says so, and the second replaces theirs.
 */
export function useTopicEdit(topic) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [before] = useState(topic);
    const baseVersion = useRef(topic.version);

    async function save(fields) {
        try {
            const edit = { ...changedFields(before, fields), baseVersion: baseVersion.current };
            await perform(topicsApi.edit(before.id, edit));
        } catch (error) {
            if (!error.current) throw error;
            baseVersion.current = error.current.version;
            throw new ApiError({ ...error, message: t('topics.editClash') });
        }
    }
    return { before, save };
}
