import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { useThread } from '../../hooks/useThreads';

/** Makes a screen of a component that takes the `thread` named in the address. */
export const withThread = (Content) =>
    function ThreadGate(props) {
        const { t } = useTranslation();
        const query = useThread(props.route.params.id);
        if (query.record) return <Content thread={query.record} {...props} />;
        return (
            <Page title={t('chat.title')}>
                <Awaiting query={query} />
            </Page>
        );
    };
