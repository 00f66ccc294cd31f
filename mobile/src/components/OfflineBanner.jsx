import { useTranslation } from 'react-i18next';
import { useWorkspace, useWorkspaceState } from '../hooks/useWorkspace';
import { RetryBanner } from './RetryBanner';

const useIsOffline = () => useWorkspaceState((state) => state.connection === 'offline');

export function OfflineBanner({ style }) {
    const { t } = useTranslation();
    const { connection } = useWorkspace();
    if (!useIsOffline()) return null;
    return <RetryBanner icon="wifi-off" message={t('common.offline')} onRetry={connection.tryNow} style={style} />;
}

/** For a query that shows from the cache after a failed read. Offline, the page's own banner says so. */
export function StaleBanner({ query }) {
    const { t } = useTranslation();
    if (useIsOffline()) return null;
    return <RetryBanner icon="cloud-off" message={t('common.stale')} onRetry={query.reload} />;
}
