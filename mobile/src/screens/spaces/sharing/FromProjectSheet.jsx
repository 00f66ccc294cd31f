import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacesApi } from '../../../api/spaces';
import { Caption } from '../../../components/AppText';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { useProjects } from '../../../hooks/useProjects';
import { useRecords } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { ItemChoices } from './ItemChoices';

function Picker({ space, kind, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const projects = useProjects();
    const [pickedId, setPickedId] = useState(null);
    const [chosenIds, setChosenIds] = useState([]);
    const chosen = useRecords(kind.type, chosenIds);
    const projectId = pickedId ?? projects.items[0]?.id;
    const share = useAction(async () => {
        for (const { id } of chosen) await perform(spacesApi.share(space.id, kind.type, id));
        onClose();
    });

    if (!projectId) {
        return projects.isLoaded ? <Caption>{t('spaces.noProjects')}</Caption> : <Awaiting query={projects} />;
    }
    return (
        <>
            <ChoiceChips
                label={t('projects.one')}
                options={projects.items.map(({ id, name }) => ({ value: id, label: name }))}
                value={projectId}
                onChange={setPickedId}
            />
            {projects.hasMore && <Button look="plain" title={t('common.seeAll')} onPress={projects.loadMore} />}
            <ItemChoices
                key={projectId}
                kind={kind}
                projectId={projectId}
                spaceId={space.id}
                chosenIds={chosenIds}
                onChange={setChosenIds}
            />
            {chosen.length > 0 && (
                <>
                    {kind.renderPreview(chosen)}
                    <Button title={t(`spaces.shareCount.${kind.type}`, { count: chosen.length })} {...share} />
                </>
            )}
        </>
    );
}

/**
 * Picks tasks or files of my projects to share into `space`, and shows what its guests will get. `kind` has their
 * record `type`, the list `useUnshared(projectId, spaceId)`, `rowOf(item)` and `renderPreview(items)`.
 */
export function FromProjectSheet({ space, kind, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t('spaces.shareWith', space)} onClose={onClose}>
            <Picker space={space} kind={kind} onClose={onClose} />
        </Sheet>
    );
}
