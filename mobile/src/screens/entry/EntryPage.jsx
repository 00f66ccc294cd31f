import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeaderBackdrop } from '../../components/HeaderBackdrop';
import { colors, sizes, space } from '../../constants/theme';
import { KeyboardAwareScrollView } from '../../device/keyboard';

const CARD_OVERLAP = 56;

/** The frame of the screens before a workspace: a tall header, a card over its edge, and `links` below. */
export function EntryPage({ title, subtitle, links, children }) {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            style={styles.page}
            contentContainerStyle={{ paddingBottom: bottom + space.xl }}
            bottomOffset={2 * sizes.field}
            keyboardShouldPersistTaps="handled"
        >
            <View style={[styles.header, { paddingTop: top + space.lg }]}>
                <HeaderBackdrop />
                <Image source={mark} style={styles.mark} aria-hidden />
                <AppText variant="title" color={colors.onDark} role="heading" isCentered>
                    {title}
                </AppText>
                <AppText color={colors.onDark} isCentered>
                    {subtitle}
                </AppText>
            </View>
            <View style={styles.column}>
                <Card style={styles.card}>{children}</Card>
                {links}
            </View>
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    header: { alignItems: 'center', paddingHorizontal: space.xl, paddingBottom: CARD_OVERLAP + space.xl },
    mark: { width: 96, height: 96, marginBottom: -space.sm },
    column: {
        width: '100%',
        maxWidth: sizes.form,
        alignSelf: 'center',
        marginTop: -CARD_OVERLAP,
        paddingHorizontal: space.lg,
    },
    card: { padding: space.xl, gap: space.lg, marginBottom: space.md },
});
