import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Button } from './Button';

/** What stands where there is nothing to show: an icon, a line, and what to do next. */
export function Prompt({ icon, tone, title, message, action, onAction }) {
    return (
        <View style={styles.prompt}>
            <Avatar icon={icon} tone={tone} size={72} />
            <AppText variant="subheading" isCentered>
                {title}
            </AppText>
            {Boolean(message) && (
                <AppText color={colors.muted} isCentered>
                    {message}
                </AppText>
            )}
            {onAction && <Button title={action} onPress={onAction} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: {
        flexGrow: 1,
        maxWidth: sizes.form,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        padding: space.xl,
    },
    action: { marginTop: space.sm },
});
