import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wordingFor } from '@tcb/domain/status';
import { AppText, Caption } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Glyph } from '../../components/Glyph';

import { ButtonPill } from '../../components/status/ButtonPill';
import { radii, space, tones } from '../../constants/theme';
import { useButtonLookup } from '../../hooks/useStatus';
import { spanText } from '../../utils/taskWords';

export const forGuests = (button) => button && { ...button, label: wordingFor({ isGuest: true }, button) };

/** Tasks with only what guests get of them, in the guests' wording. */
export function SharePreview({ tasks }) {
    const { t } = useTranslation();
    const buttonOf = useButtonLookup();
    return (
        <View testID="share-preview" style={styles.preview}>
            <View style={styles.heading}>
                <Glyph name="eye" size={14} color={tones.violet.ink} />
                <AppText variant="label" color={tones.violet.ink}>
                    {t('progress.preview')}
                </AppText>
            </View>
            <RowCard>
                {tasks.map((task) => (
                    <View key={task.id} style={styles.task}>
                        <AppText variant="item">{task.title}</AppText>
                        <View style={styles.facts}>
                            <Caption>{spanText(task) || t('tasks.noDates')}</Caption>
                            <ButtonPill button={forGuests(buttonOf(task))} />
                        </View>
                    </View>
                ))}
            </RowCard>
            <AppText variant="caption" color={tones.violet.ink}>
                {t('progress.previewNote')}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { gap: space.sm, padding: space.md, borderRadius: radii.card, backgroundColor: tones.violet.ground },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    task: { paddingHorizontal: space.md, paddingVertical: space.sm },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
