import { useTranslation } from 'react-i18next';
import { isStuck, whoseTurn } from '@tcb/domain/status';
import { colors, tones } from '../../constants/theme';
import { useMinute } from '../../hooks/useMinute';
import { usePerson } from '../../hooks/usePerson';
import { useContainer } from '../../hooks/useTopics';
import { useViewer } from '../../hooks/useViewer';
import { dotted } from '../../utils/dotted';
import { timeInStatus } from '../../utils/statusWords';
import { Caption } from '../AppText';

function useTurnLine(item, button) {
    const viewer = useViewer();
    const { t } = useTranslation();
    const waitedOn = whoseTurn(item, button);
    const { name } = usePerson(waitedOn[0], useContainer(item));
    if (!button?.turn) return null;
    if (waitedOn.includes(viewer?.id)) return t('status.yourTurn');
    if (name) return t('status.waitingOn', { name });
    if (viewer?.isGuest) return t('status.waitingOnTeam');
    return t(waitedOn.length > 0 ? `status.turnOf.${button.turn}` : 'status.needsOwner');
}

/** Whom an item at `button` waits on, and how long it has been there. */
export function Standing({ item, button, ...props }) {
    const { t } = useTranslation();
    const now = useMinute();
    const stuck = isStuck(item, button, now);
    const time = timeInStatus(item, now);
    return (
        <Caption color={stuck ? tones.red.ink : colors.muted} {...props}>
            {dotted(useTurnLine(item, button), time && t(stuck ? 'status.stuckFor' : 'status.hereFor', { time }))}
        </Caption>
    );
}
