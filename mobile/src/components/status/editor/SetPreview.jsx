import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findButton, followersOf, wordingFor } from '@tcb/domain/status';
import { colors, radii, space } from '../../../constants/theme';
import { ruleSummary } from '../../../utils/statusWords';
import { AppText, Caption } from '../../AppText';
import { Chip } from '../../Chip';
import { RoundButton } from '../../RoundButton';
import { ButtonPill } from '../ButtonPill';
import { NextSteps } from '../NextSteps';

/** The buttons as a topic will show them, to be walked through before they are saved. */
export function SetPreview({ buttons, startId }) {
    const { t } = useTranslation();
    const [statusId, setStatusId] = useState(startId);
    const [isGuest, setIsGuest] = useState(false);
    const set = { buttons: buttons.map((each, order) => ({ ...each, order, label: wordingFor({ isGuest }, each) })) };
    const current = findButton(set, statusId) ?? findButton(set, startId);
    if (!current) return null;

    const rules = ruleSummary({ ...current, guestLabel: null, nextIds: null });
    return (
        <View role="group" aria-label={t('status.preview')} style={styles.preview}>
            <View style={styles.line}>
                <AppText variant="item" style={styles.title}>
                    {t('status.preview')}
                </AppText>
                {buttons.some((button) => button.guestLabel) && (
                    <Chip
                        role="checkbox"
                        title={t('status.guestWording')}
                        isOn={isGuest}
                        onPress={() => setIsGuest(!isGuest)}
                    />
                )}
                <RoundButton
                    look="quiet"
                    icon="rotate-ccw"
                    label={t('status.startOver')}
                    disabled={current.id === startId}
                    onPress={() => setStatusId(startId)}
                />
            </View>
            <ButtonPill button={current} style={styles.pill} />
            {Boolean(rules) && <Caption>{rules}</Caption>}
            <NextSteps choices={followersOf(set, current)} current={current} onPress={({ id }) => setStatusId(id)} />
        </View>
    );
}

const styles = StyleSheet.create({
    preview: {
        gap: space.sm,
        padding: space.md,
        paddingTop: space.xs,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.page,
    },
    line: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
    title: { flex: 1 },
    pill: { alignSelf: 'flex-start' },
});
