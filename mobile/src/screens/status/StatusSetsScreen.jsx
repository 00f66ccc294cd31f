import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { duplicateOf } from '../../components/status/editor/drafts';
import { SetSheet } from '../../components/status/editor/SetSheet';
import { useStatusSets } from '../../hooks/useStatus';
import { useIsAdmin } from '../../hooks/useViewer';
import { DeleteSetSheet } from './DeleteSetSheet';
import { SetTile } from './SetTile';

/** The status-button master. Anyone on the staff may look; admins edit. */
export function StatusSetsScreen() {
    const { t } = useTranslation();
    const sets = useStatusSets();
    const isAdmin = useIsAdmin();
    const [menuOf, setMenuOf] = useState(null);
    const [edited, setEdited] = useState(null);
    const [deleted, setDeleted] = useState(null);

    const actionsFor = (set) => [
        { icon: 'edit-2', title: t('status.editSet'), onPress: () => setEdited({ set }) },
        { icon: 'copy', title: t('status.duplicate'), onPress: () => setEdited({ draft: duplicateOf(set) }) },
        sets.items.length > 1 && {
            icon: 'trash-2',
            title: t('status.deleteSet'),
            isDanger: true,
            onPress: () => setDeleted(set),
        },
    ];
    const renderRow = (set) => (
        <SetTile set={set} onPress={isAdmin && (() => setEdited({ set }))} onMore={isAdmin && (() => setMenuOf(set))} />
    );
    return (
        <Page title={t('status.sets')} subtitle={t(isAdmin ? 'status.setsHint' : 'status.setsReadOnly')}>
            <QueryList list={sets} renderRow={renderRow} extraData={isAdmin} isCards hasAddButton={isAdmin} />
            {isAdmin && <AddButton label={t('status.newSet')} onPress={() => setEdited({})} />}
            {menuOf && <MenuSheet title={menuOf.name} items={actionsFor(menuOf)} onClose={() => setMenuOf(null)} />}
            {edited && <SetSheet {...edited} onClose={() => setEdited(null)} />}
            {deleted && <DeleteSetSheet set={deleted} onClose={() => setDeleted(null)} />}
        </Page>
    );
}
