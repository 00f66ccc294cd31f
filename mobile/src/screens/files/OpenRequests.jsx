import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fileRequestsApi } from '../../api/files';
import { Button } from '../../components/Button';
import { useList } from '../../hooks/useQuery';
import { RequestCard } from './RequestCard';

const SHOWN_AT_FIRST = 3;

/** The files that a space's guests have been asked for, the soonest due first. Many would bury the files below. */
export function OpenRequests({ spaceId, may }) {
    const { t } = useTranslation();
    const { items, hasMore, loadMore } = useList(fileRequestsApi.open(spaceId));
    const [showsAll, setShowsAll] = useState(false);
    const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
    return (
        <>
            {shown.map((request) => (
                <RequestCard key={request.id} request={request} may={may} />
            ))}
            {(hasMore || shown.length < items.length) && (
                <Button
                    look="plain"
                    title={t('files.moreRequests')}
                    onPress={showsAll ? loadMore : () => setShowsAll(true)}
                />
            )}
        </>
    );
}
