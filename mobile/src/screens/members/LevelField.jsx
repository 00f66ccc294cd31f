import { useTranslation } from 'react-i18next';
import { LEVELS } from '@tcb/domain/access';
import { ChoiceField } from '../../components/forms/ChoiceField';

const OPTIONS = Array.from({ length: LEVELS.admin }, (_, index) => ({ value: index + 1, label: String(index + 1) }));

export function LevelField(props) {
    const { t } = useTranslation();
    return (
        <ChoiceField
            name="level"
            label={t('members.levelField')}
            hint={t('members.levelHint')}
            options={OPTIONS}
            columns={OPTIONS.length / 2}
            {...props}
        />
    );
}
