import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { Pill } from './Pill';
import { Tappable } from './Tappable';

/** A heading over its content, with a tinted action beside it: "See all" unless it is named. */
export function Section({ title, action, onAction, children }) {
    const { t } = useTranslation();
    const actionName = action ?? t('common.seeAll');
    return (
        <View style={styles.section}>
            <View style={styles.heading}>
                <AppText variant="strong" role="heading" aria-level={2} style={styles.title}>
                    {title}
                </AppText>
                {onAction && (
                    <Tappable label={action ?? `${actionName}: ${title}`} onPress={onAction} style={styles.action}>
                        <Pill label={actionName} />
                    </Tappable>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: space.xs },
    heading: { minHeight: space.xxl, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    title: { flex: 1 },
    action: { minHeight: sizes.touch, justifyContent: 'center', marginVertical: -space.xs, borderRadius: radii.round },
});
