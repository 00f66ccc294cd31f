import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { signatureOf } from '@tcb/domain/signatures';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { RoundButton } from '../../../components/RoundButton';
import { Sheet } from '../../../components/Sheet';
import { colors, radii, space } from '../../../constants/theme';
import { SignaturePad } from '../../../device/SignaturePad';
import { Signature } from './Signature';

function Signing({ onDone }) {
    const { t } = useTranslation();
    const [signature, setSignature] = useState(null);
    const [attempt, setAttempt] = useState(0);
    function clear() {
        setSignature(null);
        setAttempt(attempt + 1);
    }
    return (
        <>
            <Caption>{t('forms.signHint')}</Caption>
            <View style={[styles.frame, styles.pad]}>
                <SignaturePad
                    key={attempt}
                    label={t('forms.pad')}
                    onChange={(strokes) => setSignature(signatureOf(strokes))}
                />
            </View>
            <View style={styles.actions}>
                <Button
                    look="outline"
                    title={t('forms.clear')}
                    disabled={!signature}
                    onPress={clear}
                    style={styles.fill}
                />
                <Button
                    title={t('forms.useSignature')}
                    disabled={!signature}
                    onPress={() => onDone(signature)}
                    style={styles.fill}
                />
            </View>
        </>
    );
}

/** The pad has a sheet of its own, where a stroke cannot be taken for a scroll. */
export function SignatureField({ name, label }) {
    const { t } = useTranslation();
    const { value, onChange, error } = useField(name);
    const [isSigning, setIsSigning] = useState(false);
    function start() {
        Keyboard.dismiss();
        setIsSigning(true);
    }
    function finish(signature) {
        onChange(signature);
        setIsSigning(false);
    }
    return (
        <Labelled label={label} error={error}>
            {value ? (
                <View style={[styles.frame, styles.signed]}>
                    <View style={styles.fill}>
                        <Signature signature={value} label={t('forms.signed', { label })} />
                    </View>
                    <RoundButton
                        look="quiet"
                        icon="x"
                        label={t('common.remove', { name: label })}
                        onPress={() => onChange(null)}
                    />
                </View>
            ) : (
                <Button
                    look="outline"
                    icon="edit-3"
                    title={t('forms.sign')}
                    label={t('forms.signNamed', { label })}
                    onPress={start}
                />
            )}
            {isSigning && (
                <Sheet title={label} canSwipeAway={false} onClose={() => setIsSigning(false)}>
                    <Signing onDone={finish} />
                </Sheet>
            )}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    frame: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.control },
    pad: { overflow: 'hidden', marginTop: -space.sm },
    signed: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingVertical: space.sm },
    actions: { flexDirection: 'row', gap: space.sm },
    fill: { flex: 1 },
});
