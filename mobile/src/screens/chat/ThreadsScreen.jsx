import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { RefusedWork } from '../../components/RefusedWork';
import { RoundButton } from '../../components/RoundButton';
import { SearchButton } from '../../components/SearchButton';
import { Segments } from '../../components/Segments';
import { useThreads } from '../../hooks/useThreads';
import { NewThreadSheet } from './NewThreadSheet';
import { ThreadMenu } from './sheets/ThreadMenu';
import { ThreadRow } from './ThreadRow';

const FILTERS = ['all', 'project', 'group', 'direct'];

export function ThreadsScreen() {
    const { t } = useTranslation();
    const [filter, setFilter] = useState('all');
    const [isStarting, setIsStarting] = useState(false);
    const [menuThread, setMenuThread] = useState(null);
    const threads = useThreads(filter);
    const start = () => setIsStarting(true);
    const filters = FILTERS.map((value) => ({ value, label: t(`chat.types.${value}`) }));
    return (
        <Page
            title={t('chat.title')}
            actions={
                <>
                    <SearchButton />
                    <RoundButton icon="edit" label={t('chat.newThread')} onPress={start} />
                </>
            }
            below={<Segments options={filters} value={filter} onChange={setFilter} />}
        >
            <QueryList
                list={threads}
                header={<RefusedWork />}
                renderRow={(thread) => <ThreadRow thread={thread} onMenu={setMenuThread} />}
                empty={
                    <Prompt
                        icon="message-circle"
                        title={t('chat.noThreadsTitle')}
                        message={t('chat.noThreads')}
                        action={t('chat.start')}
                        onAction={start}
                    />
                }
            />
            {isStarting && <NewThreadSheet onClose={() => setIsStarting(false)} />}
            {menuThread && <ThreadMenu thread={menuThread} onClose={() => setMenuThread(null)} />}
        </Page>
    );
}
