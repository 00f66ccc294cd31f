import { useTranslation } from 'react-i18next';
import { topicsApi } from '../../api/topics';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { tones } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { TopicTile } from './TopicTile';

const renderRow = (topic) => <TopicTile topic={topic} showsContainer />;

export function UnreadTopicsScreen() {
    const { t } = useTranslation();
    const list = useList(topicsApi.list({ unread: true }));
    const empty = (
        <Prompt icon="check" tone={tones.green} title={t('topics.allReadTitle')} message={t('topics.allRead')} />
    );
    return (
        <Page title={t('topics.unreadTitle')}>
            <QueryList isCards list={list} renderRow={renderRow} empty={empty} />
        </Page>
    );
}
