import { useTranslation } from 'react-i18next';
import { fileRequestsApi } from '../../api/files';
import { Awaiting } from '../../components/Awaiting';
import { Page, PageScroll } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { tones } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { useOne } from '../../hooks/useQuery';
import { useSpace } from '../../hooks/useSpaces';
import { RequestCard } from './RequestCard';

function Request({ request }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const { may } = useLibrary({ containerType: 'extranet', containerId: request.spaceId });
    if (!request.fileId) {
        return (
            <PageScroll>
                <RequestCard request={request} may={may} />
            </PageScroll>
        );
    }
    return (
        <Prompt
            icon="check"
            tone={tones.green}
            title={t('files.fulfilled')}
            message={request.title}
            action={t('files.openFile')}
            onAction={() => openScreen('File', { id: request.fileId })}
        />
    );
}

/** Where a notification or "Waiting on me" leads a guest who was asked for a file. */
export function FileRequestScreen({ route }) {
    const { t } = useTranslation();
    const query = useOne(fileRequestsApi.one(route.params.id));
    const request = query.record;
    return (
        <Page title={t('files.request')} subtitle={useSpace(request?.spaceId).record?.name}>
            {request ? <Request request={request} /> : <Awaiting query={query} />}
        </Page>
    );
}
