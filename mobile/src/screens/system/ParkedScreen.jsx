import { useTranslation } from 'react-i18next';
import { Prompt } from '../../components/Prompt';
import { restoreSession } from '../../store/session';

export function ParkedScreen() {
    const { t } = useTranslation();
    return (
        <Prompt
            icon="copy"
            title={t('account.parkedTitle')}
            message={t('account.parked')}
            action={t('account.useHere')}
            onAction={restoreSession}
        />
    );
}
