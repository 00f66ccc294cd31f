import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { projectsApi } from '../../api/projects';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { space } from '../../constants/theme';
import { useList } from '../../hooks/useQuery';
import { useSpaces } from '../../hooks/useSpaces';

/** Narrows the board to one project or space. */
export function ScopeSheet({ scope, onChoose, onClose }) {
    const { t } = useTranslation();
    const [projects, spaces] = [useList(projectsApi.list()), useSpaces()];
    const choice = (icon, title, chosen) => ({
        key: chosen.containerId ?? 'all',
        icon,
        title,
        isSelected: chosen.containerId === scope.containerId,
        onPress() {
            onClose();
            onChoose(chosen);
        },
    });
    const choicesOf = (list, icon, containerType) =>
        list.items
            .filter((each) => !each.archived)
            .map(({ id, name }) => choice(icon, name, { containerType, containerId: id }));
    const items = [
        choice('layers', t('status.everything'), {}),
        ...choicesOf(projects, 'briefcase', 'project'),
        ...choicesOf(spaces, 'globe', 'extranet'),
    ];
    return (
        <Sheet title={t('status.chooseScope')} onClose={onClose}>
            <View style={styles.rows}>
                {items.map(({ key, ...item }) => (
                    <Row key={key} {...item} />
                ))}
            </View>
            {(projects.hasMore || spaces.hasMore) && (
                <Button
                    look="tinted"
                    title={t('status.showOlder')}
                    onPress={() => [projects, spaces].forEach((list) => list.loadMore())}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginHorizontal: -space.md },
});
