import { websiteApi } from '../api/website';
import { useAnswer } from './useQuery';
import { useRecord } from './useRecords';
import { useCan } from './useViewer';
import { useWorkspace } from './useWorkspace';

/** The first of the workspace's sites, if any is linked. */
export const useLinkedSiteId = () => useRecord('workspace', useWorkspace().workspaceId)?.websiteLink?.siteId;

export const useNewRequestCount = () =>
    useAnswer(useCan('view', 'website') && websiteApi.summary()).answer?.newCount ?? 0;
