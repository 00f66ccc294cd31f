import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { tones } from '../../constants/theme';

const TONES = { pending: tones.amber, approved: tones.green, changesRequested: tones.red, superseded: tones.grey };

export function ApprovalPill({ state, style }) {
    const { t } = useTranslation();
    return state ? <Pill label={t(`files.states.${state}`)} tone={TONES[state]} style={style} /> : null;
}
