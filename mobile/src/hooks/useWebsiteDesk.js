import { websiteApi } from '../api/website';
import { useAnswer } from './useQuery';
import { useCan } from './useViewer';

/** `isOn` for those who may see the desk, once a site is linked or while requests are still new. */
export function useWebsiteDesk() {
    const { answer } = useAnswer(useCan('view', 'website') && websiteApi.summary());
    const newCount = answer?.newCount ?? 0;
    return { isLinked: answer?.isLinked, isOn: Boolean(answer?.isLinked) || newCount > 0, newCount };
}

export const useNewRequestCount = () => useWebsiteDesk().newCount;
