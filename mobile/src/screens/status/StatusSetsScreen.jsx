import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Page } from '../../components/Page';
import { QueryList } from '../../components/QueryList';
import { duplicateOf } from '../../components/status/editor/drafts';
import { SetSheet } from '../../components/status/editor/SetSheet';
import { useSheet } from '../../hooks/useSheet';
import { useStatusSets } from '../../hooks/useStatus';
import { useIsAdmin } from '../../hooks/useViewer';
import { DeleteSetSheet } from './DeleteSetSheet';
import { SetTile } from './SetTile';

/** The status-button master. Anyone on the staff may look; admins edit. */
export function StatusSetsScreen() {
    const { t } = useTranslation();
    const sets = useStatusSets();
    const isAdmin = useIsAdmin();
    const { sheet, show } = useSheet();

    const actionsFor = (set) => [
        { icon: 'edit-2', title: t('status.editSet'), onPress: () => show(SetSheet, { set }) },
        { icon: 'copy', title: t('status.duplicate'), onPress: () => show(SetSheet, { draft: duplicateOf(set) }) },
        sets.items.length > 1 && {
            icon: 'trash-2',
            title: t('status.deleteSet'),
            isDanger: true,
            onPress: () => show(DeleteSetSheet, { set }),
        },
    ];
    const renderRow = (set) => (
        <SetTile
            set={set}
            onPress={isAdmin && (() => show(SetSheet, { set }))}
            onMore={isAdmin && (() => show(MenuSheet, { title: set.name, items: actionsFor(set) }))}
        />
    );
    return (
        <Page title={t('status.sets')} subtitle={t(isAdmin ? 'status.setsHint' : 'status.setsReadOnly')}>
            <QueryList list={sets} renderRow={renderRow} extraData={isAdmin} isCards hasAddButton={isAdmin} />
            {isAdmin && <AddButton label={t('status.newSet')} onPress={() => show(SetSheet)} />}
            {sheet}
        </Page>
    );
}
