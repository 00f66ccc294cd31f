import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { tones } from '../../constants/theme';

export const HEALTH_LOOKS = {
    onTrack: { tone: tones.green, icon: 'check' },
    atRisk: { tone: tones.amber, icon: 'alert-triangle' },
    late: { tone: tones.red, icon: 'clock' },
};

export function HealthPill({ health }) {
    const { t } = useTranslation();
    return <Pill label={t(`progress.healths.${health}`)} {...HEALTH_LOOKS[health]} />;
}
