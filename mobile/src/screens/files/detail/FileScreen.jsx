import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { mayDeleteFile, mayManageFile } from '@tcb/domain/files';
import { filesApi } from '../../../api/files';
import { AppText } from '../../../components/AppText';
import { Awaiting } from '../../../components/Awaiting';
import { GoBackContext, Page, PageScroll } from '../../../components/Page';
import { Prompt } from '../../../components/Prompt';
import { RoundButton } from '../../../components/RoundButton';
import { SharedBanner } from '../../../components/SharedBanner';
import { tones } from '../../../constants/theme';
import { useLibrary } from '../../../hooks/useLibrary';
import { useAnswer, useOne } from '../../../hooks/useQuery';
import { useSheet } from '../../../hooks/useSheet';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { dotted } from '../../../utils/dotted';
import { QueuedUploads, useQueuedUploads } from '../QueuedUploads';
import { FileMenu } from '../sheets/FileMenu';
import { ShareSheet } from '../sheets/ShareSheet';
import { useRestore } from '../useRestore';
import { Comments } from './Comments';
import { CurrentVersion } from './CurrentVersion';
import { EarlierVersions } from './EarlierVersions';
import { Holders } from './Holders';
import { Preview } from './Preview';
import { Relatives } from './Relatives';

// The end of a name is often what tells two drawings apart.
const FITS_THE_HEADER = 18;

function ListedFile({ file }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const goBack = useContext(GoBackContext);
    const library = useLibrary(file);
    const history = useAnswer(filesApi.history(file.id));
    const queued = useQueuedUploads(({ versionOf }) => versionOf === file.id);
    const { sheet, show } = useSheet({ library });
    const parts = { library, file, history: history.answer, show };
    const place = (library.folderOf(file.folderId) ?? library.home)?.name;
    const sharing = file.shareCount > 0 && t('files.sharedWith', { count: file.shareCount });

    const actions = (
        <>
            {!library.spaceId && library.may(mayManageFile, file) && (
                <RoundButton icon="share-2" label={t('files.share')} onPress={() => show(ShareSheet, { file })} />
            )}
            <RoundButton
                icon="more-horizontal"
                label={t('files.fileMenu')}
                onPress={() => show(FileMenu, { file, onGone: goBack })}
            />
        </>
    );
    return (
        <Page title={file.name} subtitle={dotted(place, sharing)} actions={actions}>
            <PageScroll>
                {library.spaceId && <SharedBanner spaceId={library.spaceId} />}
                {file.name.length > FITS_THE_HEADER && (
                    <AppText variant="subheading" selectable>
                        {file.name}
                    </AppText>
                )}
                <Preview file={file} />
                <QueuedUploads writes={queued} />
                <CurrentVersion {...parts} />
                {!isGuest && <Holders {...parts} />}
                {history.answer ? (
                    <>
                        <EarlierVersions {...parts} />
                        <Relatives {...parts} />
                    </>
                ) : (
                    <Awaiting query={history} />
                )}
                <Comments {...parts} />
            </PageScroll>
            {sheet}
        </Page>
    );
}

function BinnedFile({ file }) {
    const { t } = useTranslation();
    const restore = useRestore(file);
    const onAction = useLibrary(file).may(mayDeleteFile, file) ? restore.onPress : undefined;
    return (
        <Prompt
            icon="trash-2"
            tone={tones.grey}
            title={t('files.inBin')}
            action={t('files.restore')}
            onAction={onAction}
        />
    );
}

function Unlisted({ file }) {
    if (file.deletedAt) return <BinnedFile file={file} />;
    return (
        <PageScroll>
            <Preview file={file} />
        </PageScroll>
    );
}

export function FileScreen({ route }) {
    const { t } = useTranslation();
    // The address of a project's file leads a guest to its share, which the feed keeps in step under its own id.
    const asked = useOne(filesApi.one(route.params.id));
    const query = useOne(filesApi.one(asked.record?.id ?? route.params.id));
    const file = query.record;
    if (file?.containerId && !file.deletedAt) return <ListedFile file={file} />;
    return (
        <Page title={file?.name ?? t('files.one')}>{file ? <Unlisted file={file} /> : <Awaiting query={query} />}</Page>
    );
}
