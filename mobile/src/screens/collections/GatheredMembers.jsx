import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../api/members';
import { Avatar } from '../../components/Avatar';
import { GuestBadge } from '../../components/GuestBadge';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';
import { useActiveMembers } from '../../hooks/useMembers';
import { useList } from '../../hooks/useQuery';
import { PersonSheet } from '../search/PersonSheet';

export function GatheredMembers({ project }) {
    const { t } = useTranslation();
    const all = useList(membersApi.all());
    const members = useActiveMembers(project?.memberIds);
    const [chosen, setChosen] = useState(null);
    return (
        <>
            <QueryList
                list={{ ...all, items: members }}
                renderRow={(member) => (
                    <Row
                        start={<Avatar name={member.displayName} tone={member.isGuest ? tones.violet : undefined} />}
                        title={member.displayName}
                        detail={member.email}
                        end={member.isGuest && <GuestBadge />}
                        onPress={() => setChosen(member)}
                    />
                )}
                empty={<Prompt icon="users" title={t('files.collections.none.members')} />}
            />
            {chosen && <PersonSheet person={chosen} onClose={() => setChosen(null)} />}
        </>
    );
}
