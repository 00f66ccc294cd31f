import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../api/members';
import { AddButton } from '../../components/AddButton';
import { SearchBox } from '../../components/forms/TextBox';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { usePlacements } from '../../hooks/useOrganisation';
import { useList } from '../../hooks/useQuery';
import { useIsAdmin } from '../../hooks/useViewer';
import { byName, filterPeople } from '../../utils/people';
import { PersonSheet } from '../search/PersonSheet';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { OpenInvites } from './OpenInvites';

export function MembersScreen() {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    const members = useList(membersApi.all());
    const [query, setQuery] = useState('');
    const [chosen, setChosen] = useState(null);
    const close = () => setChosen(null);
    const [isInviting, setIsInviting] = useState(false);
    const listed = useMemo(
        () =>
            members.items.filter(({ active }) => active || isAdmin).sort((a, b) => b.active - a.active || byName(a, b)),
        [members.items, isAdmin],
    );
    const placementOf = usePlacements();
    // The device may know a few members before the list has come.
    const shown = filterPeople(listed, query, placementOf);
    return (
        <Page
            title={t('members.title')}
            below={<SearchBox label={t('common.findPeople')} value={query} onChangeText={setQuery} />}
        >
            <QueryList
                hasAddButton={isAdmin}
                list={{ ...members, items: shown }}
                header={isAdmin && !query ? <OpenInvites /> : null}
                renderRow={(member) => (
                    <MemberRow member={member} placement={placementOf(member)} onPress={() => setChosen(member)} />
                )}
                empty={<Prompt icon="search" title={t('common.nobodyMatches')} />}
            />
            {isAdmin && (
                <AddButton icon="user-plus" label={t('members.inviteTitle')} onPress={() => setIsInviting(true)} />
            )}
            {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
            {chosen &&
                (isAdmin ? (
                    <MemberSheet member={chosen} onClose={close} />
                ) : (
                    <PersonSheet person={chosen} onClose={close} />
                ))}
        </Page>
    );
}
