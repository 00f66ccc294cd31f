import { useTranslation } from 'react-i18next';
import { spacesApi } from '../../api/spaces';
import { Sheet } from '../../components/Sheet';
import { useWorkspace } from '../../hooks/useWorkspace';
import { SpaceChoices } from '../spaces/sharing/SpaceChoices';
import { useWithdrawal } from '../spaces/sharing/useWithdrawal';
import { SharePreview } from './SharePreview';

/** Shares one task into my spaces, or withdraws it. */
export function ShareTaskSheet({ task, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const withdraw = useWithdrawal('task');
    return (
        <Sheet title={t('progress.shareWithGuests')} onClose={onClose}>
            <SharePreview tasks={[task]} />
            <SpaceChoices
                sharedSpaceIds={task.sharedSpaceIds}
                canShare={!task.archived}
                onShare={(space) => perform(spacesApi.share(space.id, 'task', task.id))}
                onWithdraw={(space) => withdraw(space, task.id)}
            />
        </Sheet>
    );
}
