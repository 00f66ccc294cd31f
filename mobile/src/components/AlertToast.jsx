import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../constants/theme';
import { AppText, Caption } from './AppText';
import { Avatar } from './Avatar';
import { Tappable } from './Tappable';

/** A notification that arrives while the app is in front. A tap opens it. */
export function AlertToast({ text1: title, text2: body, isVisible, onPress }) {
    if (!isVisible) return null;
    return (
        <View role="status" style={styles.frame}>
            <Tappable role="link" onPress={onPress} style={styles.toast}>
                <Avatar icon="bell" size={36} />
                <View style={styles.words}>
                    <AppText variant="strong" numberOfLines={1}>
                        {title}
                    </AppText>
                    {Boolean(body) && <Caption numberOfLines={2}>{body}</Caption>}
                </View>
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { width: '100%', maxWidth: sizes.form, paddingHorizontal: space.lg },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.md,
        borderRadius: radii.card,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
    words: { flex: 1 },
});
