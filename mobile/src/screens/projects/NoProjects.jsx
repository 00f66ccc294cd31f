import { useTranslation } from 'react-i18next';
import { Prompt } from '../../components/Prompt';
import { useCan } from '../../hooks/useViewer';

export function NoProjects({ onCreate }) {
    const { t } = useTranslation();
    if (!useCan('create', 'project'))
        return <Prompt icon="briefcase" title={t('projects.noneTitle')} message={t('projects.none')} />;
    return (
        <Prompt
            icon="briefcase"
            title={t('projects.firstTitle')}
            message={t('projects.first')}
            action={t('projects.new')}
            onAction={onCreate}
        />
    );
}
