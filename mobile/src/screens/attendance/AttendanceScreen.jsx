import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { useIsManager } from '../../hooks/useViewer';
import { MyDayPane } from './mine/MyDayPane';
import { PlacesPane } from './places/PlacesPane';
import { FlagsPane } from './team/FlagsPane';
import { TeamPane } from './team/TeamPane';

export function AttendanceScreen() {
    const { t } = useTranslation();
    const isManager = useIsManager();
    const [segment, setSegment] = useState('me');
    const segments = [
        { value: 'me', content: <MyDayPane /> },
        { value: 'team', content: <TeamPane />, scrollsSideways: true },
        { value: 'flags', content: <FlagsPane /> },
        { value: 'places', content: <PlacesPane />, scrollsSideways: true },
    ].map((each) => ({ ...each, label: t(`attendance.segments.${each.value}`) }));
    return (
        <Page
            title={t('attendance.title')}
            below={isManager && <Segments options={segments} value={segment} onChange={setSegment} />}
        >
            {isManager ? <SegmentPager segments={segments} value={segment} onChange={setSegment} /> : <MyDayPane />}
        </Page>
    );
}
