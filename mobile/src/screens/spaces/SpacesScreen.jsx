import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { SearchButton } from '../../components/SearchButton';
import { useSpaces, useSpaceSummaries } from '../../hooks/useSpaces';
import { useCan, useIsAdmin } from '../../hooks/useViewer';
import { useWorkspace } from '../../hooks/useWorkspace';
import { InboxBell } from '../notifications/InboxBell';
import { GuestReminder } from './GuestReminder';
import { OtherSpaces } from './OtherSpaces';
import { SpaceSheet } from './SpaceSheet';
import { SpaceTile } from './SpaceTile';

function NoSpaces({ onCreate }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    if (!onCreate) {
        return (
            <Prompt
                icon="globe"
                title={t('spaces.noneTitle')}
                message={t(isGuest ? 'spaces.noneForGuest' : 'spaces.none')}
            />
        );
    }
    return (
        <Prompt
            icon="globe"
            title={t('spaces.firstTitle')}
            message={t('spaces.first')}
            action={t('spaces.new')}
            onAction={onCreate}
        />
    );
}

export function SpacesScreen() {
    const { t } = useTranslation();
    const { isGuest, viewAs } = useWorkspace();
    const spaces = useSpaces();
    const summaries = useSpaceSummaries();
    const isAdmin = useIsAdmin();
    const canCreate = useCan('create', 'extranet');
    const [isCreating, setIsCreating] = useState(false);
    const create = () => setIsCreating(true);
    return (
        <Page
            title={t(isGuest ? 'spaces.guestTitle' : 'spaces.title')}
            actions={isGuest ? !viewAs && <InboxBell /> : <SearchButton />}
        >
            <QueryList
                isCards
                hasAddButton={canCreate}
                list={spaces}
                extraData={summaries}
                renderRow={(space) => <SpaceTile space={space} summary={summaries.find(({ id }) => id === space.id)} />}
                empty={<NoSpaces onCreate={canCreate && create} />}
                footer={isAdmin ? <OtherSpaces /> : <GuestReminder />}
            />
            {canCreate && spaces.items.length > 0 && <AddButton label={t('spaces.new')} onPress={create} />}
            {isCreating && <SpaceSheet onClose={() => setIsCreating(false)} />}
        </Page>
    );
}
