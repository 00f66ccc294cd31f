import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { useWorkspace } from '../hooks/useWorkspace';
import { showError } from '../utils/feedback';
import { AppText, Caption } from './AppText';
import { Button } from './Button';
import { Glyph } from './Glyph';

/** The words that a person put into a write, whichever kind it is. */
export const typedTextOf = ({ body, patch, file, fields }) =>
    [
        body?.title,
        body?.text,
        body?.body,
        body?.notes,
        body?.note ?? fields?.note,
        body?.name ?? patch?.name ?? file?.name,
    ]
        .filter(Boolean)
        .join('\n');

/** Says that a queued write is pending, or why it was refused, with retry and discard. */
export function UnsentState({ write }) {
    const { key, failure } = write;
    const { t } = useTranslation();
    const { outbox } = useWorkspace();
    if (!failure) {
        return (
            <View style={styles.line}>
                <Glyph name="clock" size={12} color={colors.muted} />
                <Caption>{t('common.pending')}</Caption>
            </View>
        );
    }
    return (
        <View style={styles.failed}>
            {/* A refused edit has lifted off its record, so its text would otherwise be out of sight. */}
            {!write.creates && Boolean(typedTextOf(write)) && <AppText selectable>{typedTextOf(write)}</AppText>}
            <Caption color={colors.errorText} style={styles.reason}>
                {t('common.failed', { reason: failure.message })}
            </Caption>
            <View style={styles.line}>
                <Button look="plain" title={t('common.discard')} onPress={() => outbox.discard(key).catch(showError)} />
                <Button look="tinted" title={t('common.retry')} onPress={() => outbox.retry(key).catch(showError)} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    reason: { textAlign: 'right' },
    failed: { flexShrink: 1, alignItems: 'flex-end', gap: space.xs },
});
