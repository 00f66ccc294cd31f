import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HITS_PER_TYPE, MIN_QUERY_LENGTH } from '@tcb/domain/search';
import { threadsApi } from '../../../api/threads';
import { Caption } from '../../../components/AppText';
import { SearchBox } from '../../../components/forms/TextBox';
import { Page } from '../../../components/Page';
import { Prompt } from '../../../components/Prompt';
import { QueryList } from '../../../components/QueryList';
import { useDebounced } from '../../../hooks/useDebounced';
import { useAnswer } from '../../../hooks/useQuery';
import { useThreadName } from '../../../hooks/useThreads';
import { withThread } from '../withThread';
import { MessageHit } from './MessageHit';

export const ThreadSearchScreen = withThread(function ThreadSearch({ thread }) {
    const { t } = useTranslation();
    const [typed, setTyped] = useState('');
    const query = useDebounced(typed.trim());
    const isLongEnough = query.length >= MIN_QUERY_LENGTH;
    const search = useAnswer(isLongEnough && threadsApi.search(thread.id, query));
    const items = search.answer?.items ?? [];
    return (
        <Page
            title={t('chat.search')}
            subtitle={useThreadName(thread)}
            below={<SearchBox autoFocus label={t('chat.searchWords')} value={typed} onChangeText={setTyped} />}
        >
            {isLongEnough ? (
                <QueryList
                    list={{ ...search, items }}
                    renderRow={(message) => <MessageHit message={message} query={query} />}
                    footer={
                        items.length === HITS_PER_TYPE ? (
                            <Caption isCentered>{t('chat.newestHits', { count: HITS_PER_TYPE })}</Caption>
                        ) : null
                    }
                    empty={<Prompt icon="search" title={t('chat.noHits')} />}
                />
            ) : (
                <Prompt icon="search" title={t('chat.searchHint', { count: MIN_QUERY_LENGTH })} />
            )}
        </Page>
    );
});
