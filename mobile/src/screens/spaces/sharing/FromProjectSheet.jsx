import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacesApi } from '../../../api/spaces';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { useRecords } from '../../../hooks/useRecords';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { ProjectChooser } from '../../projects/ProjectChooser';
import { ItemChoices } from './ItemChoices';

function Picker({ space, kind, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const [chosenIds, setChosenIds] = useState([]);
    const chosen = useRecords(kind.type, chosenIds);
    const share = useAction(async () => {
        for (const { id } of chosen) await perform(spacesApi.share(space.id, kind.type, id));
        onClose();
    });

    return (
        <>
            <ProjectChooser>
                {({ id }) => (
                    <ItemChoices
                        key={id}
                        kind={kind}
                        projectId={id}
                        spaceId={space.id}
                        chosenIds={chosenIds}
                        onChange={setChosenIds}
                    />
                )}
            </ProjectChooser>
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
