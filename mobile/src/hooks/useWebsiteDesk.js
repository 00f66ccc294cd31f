import { websiteApi } from '../api/website';
import { useAnswer } from './useQuery';
import { useRecord } from './useRecords';
import { useCan } from './useViewer';
import { useWorkspace } from './useWorkspace';

/** `isOn` for those who may see the desk, once a site is linked or while requests are still new. */
export function useWebsiteDesk() {
    const canView = useCan('view', 'website');
    const siteId = useRecord('workspace', useWorkspace().workspaceId)?.websiteLink?.siteId;
    const newCount = useAnswer(canView && websiteApi.summary()).answer?.newCount ?? 0;
    return { siteId, newCount, isOn: canView && (Boolean(siteId) || newCount > 0) };
}

export const useNewRequestCount = () => useWebsiteDesk().newCount;
