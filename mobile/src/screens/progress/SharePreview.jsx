import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wordingFor } from '@tcb/domain/status';
import { AppText, Caption } from '../../components/AppText';
import { ButtonPill } from '../../components/status/ButtonPill';
import { space } from '../../constants/theme';
import { useButtonLookup } from '../../hooks/useStatus';
import { spanText } from '../../utils/taskWords';
import { PreviewPanel } from '../spaces/sharing/PreviewPanel';

export const forGuests = (button) => button && { ...button, label: wordingFor({ isGuest: true }, button) };

/** Tasks with only what guests get of them, in the guests' wording. */
export function SharePreview({ tasks }) {
    const { t } = useTranslation();
    const buttonOf = useButtonLookup();
    return (
        <PreviewPanel note={t('progress.previewNote')}>
            {tasks.map((task) => (
                <View key={task.id} style={styles.task}>
                    <AppText variant="item">{task.title}</AppText>
                    <View style={styles.facts}>
                        <Caption>{spanText(task) || t('tasks.noDates')}</Caption>
                        <ButtonPill button={forGuests(buttonOf(task))} />
                    </View>
                </View>
            ))}
        </PreviewPanel>
    );
}

const styles = StyleSheet.create({
    task: { paddingHorizontal: space.md, paddingVertical: space.sm },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
