import { useTranslation } from 'react-i18next';
import { PickField } from '../../components/forms/PickField';
import { useProjects } from '../../hooks/useProjects';
import { useSpaces } from '../../hooks/useSpaces';

/** The project or space for a topic that starts from outside of one. */
export function PlaceField() {
    const { t } = useTranslation();
    const [projects, spaces] = [useProjects(), useSpaces()];
    const optionsOf = (places, labelOf) =>
        places.filter(({ archived }) => !archived).map(({ id, name }) => ({ value: id, label: labelOf(name) }));
    const options = [
        ...optionsOf(projects.items, (name) => name),
        ...optionsOf(spaces.items, (name) => t('topics.sharedNamed', { name })),
    ];
    const hint = projects.isLoaded && options.length === 0 ? t('topics.nowhere') : undefined;
    return <PickField name="containerId" label={t('topics.where')} hint={hint} options={options} />;
}
