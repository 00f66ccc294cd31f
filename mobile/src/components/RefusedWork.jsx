import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '../constants/theme';
import { useWrites } from '../hooks/useRecords';
import { AppText } from './AppText';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { typedTextOf, UnsentState } from './UnsentState';

/** Every queued write that the server refused, also those whose chat or topic can no longer be opened. */
export function RefusedWork({ style }) {
    const { t } = useTranslation();
    const refused = useWrites((write) => write.failure);
    const [isOpen, setIsOpen] = useState(false);
    if (refused.length === 0) return null;
    const title = t('common.refused', { count: refused.length });
    return (
        <>
            <View style={[styles.banner, style]}>
                <Row isDanger icon="alert-circle" title={title} onPress={() => setIsOpen(true)} />
            </View>
            {isOpen && (
                <Sheet title={title} onClose={() => setIsOpen(false)}>
                    {refused.map((write) => (
                        <View key={write.key}>
                            {write.creates && <AppText selectable>{typedTextOf(write)}</AppText>}
                            <UnsentState write={write} />
                        </View>
                    ))}
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: space.md, backgroundColor: tones.red.ground },
});
