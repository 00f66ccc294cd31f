import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { tones } from '../../constants/theme';

export const STANDING_TONES = { out: tones.grey, in: tones.green, done: tones.blue, flagged: tones.amber };

export function StandingPill({ standing }) {
    const { t } = useTranslation();
    return (
        <Pill
            label={t(`attendance.standing.${standing}`)}
            tone={STANDING_TONES[standing]}
            icon={standing === 'flagged' ? 'flag' : undefined}
        />
    );
}
