import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { space, tones } from '../../constants/theme';
import { useWaiting } from '../../hooks/useTopics';
import { WaitingRow } from './WaitingRow';

const renderRow = (item) => (
    <RowCard>
        <WaitingRow item={item} />
    </RowCard>
);

export function WaitingScreen() {
    const { t } = useTranslation();
    const waiting = useWaiting();
    const empty = (
        <Prompt
            icon="check"
            tone={tones.green}
            title={t('topics.nothingWaitsTitle')}
            message={t('topics.nothingWaits')}
        />
    );
    const more = (
        <Caption isCentered style={styles.more}>
            {t('topics.moreWaits')}
        </Caption>
    );
    return (
        <Page title={t('topics.waiting')}>
            <QueryList
                isCards
                list={waiting}
                renderRow={renderRow}
                empty={empty}
                footer={waiting.isPartial ? more : null}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    more: { padding: space.lg },
});
