import { useTranslation } from 'react-i18next';
import { filesApi } from '../../../api/files';
import { spacesApi } from '../../../api/spaces';
import { Awaiting } from '../../../components/Awaiting';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { useAnswer } from '../../../hooks/useQuery';
import { useSpace } from '../../../hooks/useSpaces';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { SpaceChoices } from '../../spaces/sharing/SpaceChoices';
import { useWithdrawal } from '../../spaces/sharing/useWithdrawal';
import { FilePreviews } from './FilePreviews';

/** For a space that missed a version while it was archived. */
function CatchUp({ spaceId, number, onShare }) {
    const { t } = useTranslation();
    const space = useSpace(spaceId).record;
    const action = useAction(() => onShare(space));
    if (!space || space.archived) return null;
    return <Button look="plain" title={t('files.updateShare', { name: space.name, number })} {...action} />;
}

/** Shares one file of a project into my spaces, or withdraws it. */
export function ShareSheet({ file, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const history = useAnswer(filesApi.history(file.id));
    const withdraw = useWithdrawal('file');
    const share = (space) => perform(spacesApi.share(space.id, 'file', file.id));
    const shares = history.answer?.shares;
    return (
        <Sheet title={t('files.share')} onClose={onClose}>
            <FilePreviews files={[file]} />
            {shares ? (
                <SpaceChoices
                    sharedSpaceIds={shares.map(({ containerId }) => containerId)}
                    onShare={share}
                    onWithdraw={(space) => withdraw(space, file.id)}
                />
            ) : (
                <Awaiting query={history} />
            )}
            {shares
                ?.filter(({ versionNumber }) => versionNumber < file.versionNumber)
                .map(({ id, containerId }) => (
                    <CatchUp key={id} spaceId={containerId} number={file.versionNumber} onShare={share} />
                ))}
        </Sheet>
    );
}
