import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacesApi } from '../../../api/spaces';
import { Caption } from '../../../components/AppText';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { Chip, chipRow } from '../../../components/Chip';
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
            <View role="radiogroup" aria-label={t('projects.one')} style={chipRow}>
                {projects.items.map(({ id, name }) => (
                    <Chip key={id} role="radio" title={name} isOn={id === projectId} onPress={() => setPickedId(id)} />
                ))}
            </View>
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
