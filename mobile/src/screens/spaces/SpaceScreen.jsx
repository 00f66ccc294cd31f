import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { useSpace } from '../../hooks/useSpaces';
import { SpaceActions } from './SpaceActions';
import { SpaceNotice } from './SpaceNotice';
import { useSpaceSubtitle } from './useSpaceSubtitle';

export function SpaceScreen({ route }) {
    const { t } = useTranslation();
    const query = useSpace(route.params.id);
    const space = query.record;
    const subtitle = useSpaceSubtitle(space);

    if (!space) {
        return (
            <Page title={t('spaces.one')}>
                <Awaiting query={query} />
            </Page>
        );
    }
    return (
        <Page title={space.name} subtitle={subtitle} actions={<SpaceActions space={space} />}>
            <SpaceNotice space={space} />
        </Page>
    );
}
