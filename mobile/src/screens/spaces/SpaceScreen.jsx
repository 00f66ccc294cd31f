import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { useSpace } from '../../hooks/useSpaces';
import { panesOf } from './panes';
import { SpaceActions } from './SpaceActions';
import { SpaceNotice } from './SpaceNotice';
import { useSpaceSubtitle } from './useSpaceSubtitle';

export function SpaceScreen({ route }) {
    const { t } = useTranslation();
    const query = useSpace(route.params.id);
    const space = query.record;
    const subtitle = useSpaceSubtitle(space);
    const [chosen, setChosen] = useState(route.params.segment);

    if (!space) {
        return (
            <Page title={t('spaces.one')}>
                <Awaiting query={query} />
            </Page>
        );
    }
    const segments = panesOf(space.id).map((pane) => ({ ...pane, label: t(`spaces.${pane.value}`) }));
    const value = (segments.find((segment) => segment.value === chosen) ?? segments[0])?.value;
    return (
        <Page
            title={space.name}
            subtitle={subtitle}
            actions={<SpaceActions space={space} />}
            below={<Segments options={segments} value={value} onChange={setChosen} />}
        >
            <SpaceNotice space={space} />
            <SegmentPager segments={segments} value={value} onChange={setChosen} />
        </Page>
    );
}
