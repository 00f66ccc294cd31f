import { useTranslation } from 'react-i18next';
import { filesApi } from '../../../api/files';
import { Attachments } from '../../../components/attachments/Attachments';
import { DocumentCard } from '../../../components/attachments/DocumentCard';
import { Prompt } from '../../../components/Prompt';
import { QueryList } from '../../../components/QueryList';
import { useList } from '../../../hooks/useQuery';

const PICTURES_PER_BLOCK = 12;

export function PicturesPane({ thread }) {
    const { t } = useTranslation();
    const list = useList(filesApi.inThread(thread.id, 'image'));
    const blocks = Array.from({ length: Math.ceil(list.items.length / PICTURES_PER_BLOCK) }, (_, index) => ({
        id: String(index),
        files: list.items.slice(index * PICTURES_PER_BLOCK, (index + 1) * PICTURES_PER_BLOCK),
    }));
    return (
        <QueryList
            isCards
            list={{ ...list, items: blocks }}
            renderRow={({ files }) => <Attachments isWide attachments={files} />}
            empty={<Prompt icon="image" title={t('chat.noPictures')} />}
        />
    );
}

export function DocumentsPane({ thread }) {
    const { t } = useTranslation();
    return (
        <QueryList
            isCards
            list={useList(filesApi.inThread(thread.id, 'document'))}
            renderRow={(file) => <DocumentCard file={file} />}
            empty={<Prompt icon="file" title={t('chat.noFiles')} />}
        />
    );
}
