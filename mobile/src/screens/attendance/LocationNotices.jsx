import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { radii, space, tones } from '../../constants/theme';
import { deviceLocation } from '../../device/location';
import { useAttempt } from '../../hooks/useLocating';
import { locate, openLocationSettings } from '../../store/location/permission';

function Notice({ icon, tone, title, lines, children }) {
    return (
        <View role="alert" style={[styles.notice, { backgroundColor: tone.ground }]}>
            <Glyph name={icon} color={tone.ink} />
            <View style={styles.words}>
                <AppText variant="item" color={tone.ink}>
                    {title}
                </AppText>
                {lines.map((line) => (
                    <Caption key={line} color={tone.ink}>
                        {line}
                    </Caption>
                ))}
                {children}
            </View>
        </View>
    );
}

export function FailureNotice({ message }) {
    if (!message) return null;
    const [title, ...lines] = message.split('\n');
    return <Notice icon="alert-circle" tone={tones.red} title={title} lines={lines} />;
}

/** A phone opens its settings. A browser cannot, so the notice says where they are. */
export function DeniedNotice() {
    const { t } = useTranslation();
    const { run, isBusy } = useAttempt();
    const [where, action] = deviceLocation.openSettings ? ['phone', openLocationSettings] : ['browser', locate];
    return (
        <Notice
            icon="slash"
            tone={tones.amber}
            title={t('attendance.denied.title')}
            lines={[t(`attendance.denied.${where}`)]}
        >
            <Button
                look="outline"
                title={t(`attendance.denied.${where}Action`)}
                isBusy={isBusy}
                onPress={() => run(action)}
                style={styles.action}
            />
        </Notice>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radii.control },
    words: { flex: 1 },
    action: { alignSelf: 'flex-start', marginTop: space.sm },
});
