import { useTranslation } from 'react-i18next';
import { tones } from '../constants/theme';
import { messageOf } from '../utils/feedback';
import { LoadingRows } from './LoadingRows';
import { Prompt } from './Prompt';

/** Stands in for a query that has nothing to show: its skeleton, its error with a retry, or word that it is gone. */
export function Awaiting({ query: { isLoaded, error, reload }, skeleton = <LoadingRows /> }) {
    const { t } = useTranslation();
    if (isLoaded || error?.status === 404) {
        return <Prompt icon="eye-off" tone={tones.grey} title={t('common.goneTitle')} message={t('common.gone')} />;
    }
    if (!error) return skeleton;
    return (
        <Prompt
            icon="cloud-off"
            tone={tones.amber}
            title={t('common.notLoaded')}
            message={messageOf(error)}
            action={t('common.retry')}
            onAction={reload}
        />
    );
}
