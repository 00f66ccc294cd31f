import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchBox } from '../../components/forms/TextBox';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { RefusedWork } from '../../components/RefusedWork';
import { RoundButton } from '../../components/RoundButton';
import { SearchButton } from '../../components/SearchButton';
import { Segments } from '../../components/Segments';
import { space } from '../../constants/theme';
import { useThreads } from '../../hooks/useThreads';
import { NewThreadSheet } from './NewThreadSheet';
import { ThreadMenu } from './sheets/ThreadMenu';
import { ThreadRow } from './ThreadRow';
import { useThreadFinder } from './useThreadFinder';

const FILTERS = ['all', 'project', 'group', 'direct'];
const SCREENFUL = 8;

export function ThreadsScreen() {
    const { t } = useTranslation();
    const [filter, setFilter] = useState('all');
    const [isStarting, setIsStarting] = useState(false);
    const [menuThread, setMenuThread] = useState(null);
    const threads = useThreads(filter);
    const { found, boxProps } = useThreadFinder(threads.items);
    const isFinding = Boolean(boxProps.value);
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
                list={{ ...threads, items: found }}
                header={
                    <>
                        <RefusedWork />
                        {(isFinding || threads.items.length > SCREENFUL) && (
                            <SearchBox {...boxProps} style={styles.finder} />
                        )}
                    </>
                }
                renderRow={(thread) => <ThreadRow thread={thread} onMenu={setMenuThread} />}
                empty={
                    isFinding ? (
                        <Prompt icon="search" title={t('chat.noChatMatches')} />
                    ) : (
                        <Prompt
                            icon="message-circle"
                            title={t('chat.noThreadsTitle')}
                            message={t('chat.noThreads')}
                            action={t('chat.start')}
                            onAction={start}
                        />
                    )
                }
            />
            {isStarting && <NewThreadSheet onClose={() => setIsStarting(false)} />}
            {menuThread && <ThreadMenu thread={menuThread} onClose={() => setMenuThread(null)} />}
        </Page>
    );
}

const styles = StyleSheet.create({
    finder: { margin: space.sm },
});
