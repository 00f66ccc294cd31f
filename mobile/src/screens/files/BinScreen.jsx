import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { FILE_LIMITS, mayDeleteFile } from '@tcb/domain/files';
import { filesApi } from '../../api/files';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useList } from '../../hooks/useQuery';
import { sizeLabel } from '../../utils/files';
import { useRestore } from './useRestore';

function BinnedRow({ file, canRestore }) {
    const { t } = useTranslation();
    const restore = useRestore(file);
    const count = Math.max(0, FILE_LIMITS.binDays - moment().diff(file.deletedAt, 'days'));
    return (
        <Row
            start={<Thumbnail file={file} />}
            title={file.name}
            lines={2}
            detail={`${sizeLabel(file.sizeBytes)} · ${t('files.daysLeft', { count })}`}
            end={
                canRestore && (
                    <Button
                        look="tinted"
                        title={t('files.restore')}
                        label={t('files.restoreNamed', file)}
                        {...restore}
                    />
                )
            }
        />
    );
}

export function BinScreen({ route: { params } }) {
    const { t } = useTranslation();
    const { container, home, may } = useLibrary({ containerType: params.containerType, containerId: params.id });
    const list = useList(filesApi.bin(container));
    const hint = t('files.binHint', { days: FILE_LIMITS.binDays });
    return (
        <Page title={t('files.bin')} subtitle={home?.name}>
            <QueryList
                list={{ ...list, items: list.items.filter((file) => file.deletedAt) }}
                renderRow={(file) => <BinnedRow file={file} canRestore={may(mayDeleteFile, file)} />}
                empty={<Prompt icon="trash-2" tone={tones.grey} title={t('files.binEmpty')} message={hint} />}
            />
        </Page>
    );
}
