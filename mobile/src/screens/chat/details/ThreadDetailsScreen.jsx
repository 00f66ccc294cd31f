import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { SegmentPager } from '../../../components/SegmentPager';
import { Segments } from '../../../components/Segments';
import { useThreadName } from '../../../hooks/useThreads';
import { withThread } from '../withThread';
import { DocumentsPane, PicturesPane } from './FilePanes';
import { LinksPane, PinsPane } from './MessagePanes';
import { PeoplePane } from './PeoplePane';

const PANES = { people: PeoplePane, pins: PinsPane, pictures: PicturesPane, files: DocumentsPane, links: LinksPane };

export const ThreadDetailsScreen = withThread(function ThreadDetails({ thread, route }) {
    const { t } = useTranslation();
    const [segment, setSegment] = useState(route.params.segment in PANES ? route.params.segment : 'people');
    const segments = Object.entries(PANES).map(([value, Pane]) => ({
        value,
        label: t(`chat.segments.${value}`),
        content: <Pane thread={thread} />,
    }));
    return (
        <Page
            title={useThreadName(thread)}
            subtitle={t('chat.details')}
            below={<Segments options={segments} value={segment} onChange={setSegment} />}
        >
            <SegmentPager segments={segments} value={segment} onChange={setSegment} />
        </Page>
    );
});
