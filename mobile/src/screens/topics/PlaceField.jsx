import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, chipRow } from '../../components/Chip';
import { useField } from '../../components/forms/Form';
import { Labelled } from '../../components/forms/Labelled';
import { projectsApi } from '../../api/projects';
import { useList } from '../../hooks/useQuery';
import { useSpaces } from '../../hooks/useSpaces';

/** The project or space for a topic that starts from outside of one. */
export function PlaceField() {
    const { t } = useTranslation();
    const [type, id, owner] = [useField('containerType'), useField('containerId'), useField('ownerId')];
    const [projects, spaces] = [useList(projectsApi.list()), useSpaces()];
    const places = [
        ...projects.items.map((place) => ({ place, containerType: 'project', icon: 'briefcase' })),
        ...spaces.items.map((place) => ({ place, containerType: 'extranet', icon: 'globe' })),
    ].filter(({ place }) => !place.archived);

    function choose(place, containerType) {
        type.onChange(containerType);
        id.onChange(place.id);
        if (!place.memberIds.includes(owner.value)) owner.onChange(null);
    }
    const hint = projects.isLoaded && places.length === 0 ? t('topics.nowhere') : undefined;
    return (
        <Labelled label={t('topics.where')} hint={hint} error={id.error}>
            <View role="radiogroup" aria-label={t('topics.where')} style={chipRow}>
                {places.map(({ place, containerType, icon }) => (
                    <Chip
                        key={place.id}
                        role="radio"
                        icon={icon}
                        title={place.name}
                        isOn={place.id === id.value}
                        onPress={() => choose(place, containerType)}
                    />
                ))}
            </View>
        </Labelled>
    );
}
