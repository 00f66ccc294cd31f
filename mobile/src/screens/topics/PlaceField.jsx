import { useTranslation } from 'react-i18next';
import { isSharedTopic } from '@tcb/domain/topics';
import { PickField } from '../../components/forms/PickField';
import { usePlaces } from '../../hooks/useTopics';

/** The project or space for a topic that starts from outside of one. */
export function PlaceField() {
    const { t } = useTranslation();
    const { places, isLoaded } = usePlaces();
    const options = places.map((place) => ({
        value: place.containerId,
        label: isSharedTopic(place) ? t('topics.sharedNamed', place) : place.name,
    }));
    const hint = isLoaded && options.length === 0 ? t('topics.nowhere') : undefined;
    return <PickField name="containerId" label={t('topics.where')} hint={hint} options={options} />;
}
