import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../constants/theme';
import { useMemberName } from '../hooks/useMembers';
import { plainText } from '../utils/formatting';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/** What someone said, beside a rule and cut after `lines`. */
export function Quote({ quote, lines = 2, color, style, ...presses }) {
    const { t } = useTranslation();
    const name = useMemberName(quote.senderId);
    const Container = presses.onPress ? Tappable : View;
    return (
        <Container style={[styles.quote, style]} {...presses}>
            <AppText variant="label" color={color} numberOfLines={1}>
                {name}
            </AppText>
            <AppText variant="caption" color={color} numberOfLines={lines}>
                {quote.isDeleted ? t('chat.deleted') : plainText(quote.text)}
            </AppText>
        </Container>
    );
}

const styles = StyleSheet.create({
    quote: {
        minHeight: sizes.touch,
        justifyContent: 'center',
        paddingLeft: space.sm,
        borderLeftWidth: 3,
        borderColor: colors.accent,
    },
});
