import { useTranslation } from 'react-i18next';
import { Prompt } from '../../components/Prompt';
import { tones } from '../../constants/theme';

export function CrashScreen({ resetErrorBoundary }) {
    const { t } = useTranslation();
    return (
        <Prompt
            icon="alert-triangle"
            tone={tones.red}
            title={t('errors.crashTitle')}
            message={t('errors.crash')}
            action={t('common.retry')}
            onAction={resetErrorBoundary}
        />
    );
}
