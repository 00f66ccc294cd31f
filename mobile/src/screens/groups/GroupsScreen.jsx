import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../api/groups';
import { AddButton } from '../../components/AddButton';
import { Avatar } from '../../components/Avatar';
import { AvatarStack } from '../../components/AvatarStack';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { useIsAdmin } from '../../hooks/useViewer';
import { GroupSheet } from './GroupSheet';

export function GroupsScreen() {
    const { t } = useTranslation();
    const isAdmin = useIsAdmin();
    const groups = useList(groupsApi.all());
    const [editing, setEditing] = useState(null);
    const renderRow = (group) => (
        <Row
            start={<Avatar icon="users" tone={tones.amber} />}
            title={group.name}
            detail={t('common.members', { count: group.memberIds.length })}
            end={<AvatarStack memberIds={group.memberIds} />}
            onPress={isAdmin ? () => setEditing({ group }) : undefined}
        />
    );
    return (
        <Page title={t('groups.title')}>
            <QueryList
                hasAddButton={isAdmin}
                list={{ ...groups, items: [...groups.items].sort((a, b) => a.order - b.order) }}
                renderRow={renderRow}
                empty={
                    <Prompt
                        icon="users"
                        title={t('groups.noneTitle')}
                        message={t('groups.none')}
                        action={t('groups.new')}
                        onAction={isAdmin ? () => setEditing({}) : undefined}
                    />
                }
            />
            {isAdmin && groups.items.length > 0 && <AddButton label={t('groups.new')} onPress={() => setEditing({})} />}
            {editing && <GroupSheet group={editing.group} onClose={() => setEditing(null)} />}
        </Page>
    );
}
