import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { signatureOf, typedSignatureSchema } from '@tcb/domain/signatures';
import { Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Form } from '../../../components/forms/Form';
import { TextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/Sheet';
import { colors, space } from '../../../constants/theme';
import { SignaturePad } from '../../../device/SignaturePad';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

function Drawing({ onDone }) {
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
            <FieldFrame style={styles.pad}>
                <View style={styles.fill}>
                    <SignaturePad
                        key={attempt}
                        label={t('forms.pad')}
                        onChange={(strokes) => setSignature(signatureOf(strokes))}
                    />
                </View>
            </FieldFrame>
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

function Typing({ onDone }) {
    const { t } = useTranslation();
    const form = useSchemaForm(typedSignatureSchema, { typedName: '' }, async (signature) => onDone(signature));
    return (
        <Form form={form} action={t('forms.useSignature')}>
            <TextField
                name="typedName"
                kind="name"
                label={t('forms.yourName')}
                hint={t('forms.typedHint')}
                autoFocus
                isLast
            />
        </Form>
    );
}

function Ways({ onDone }) {
    const { t } = useTranslation();
    const [isTyping, setIsTyping] = useState(false);
    return (
        <>
            {isTyping ? <Typing onDone={onDone} /> : <Drawing onDone={onDone} />}
            <Button
                look="plain"
                title={t(isTyping ? 'forms.drawInstead' : 'forms.typeInstead')}
                onPress={() => setIsTyping(!isTyping)}
            />
        </>
    );
}

/** The pad has a sheet of its own, where a stroke cannot be taken for a scroll. Whoever cannot draw types their name. */
export function SigningSheet({ title, onDone, onClose }) {
    return (
        <Sheet title={title} canSwipeAway={false} onClose={onClose}>
            <Ways onDone={onDone} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    pad: { overflow: 'hidden', marginTop: -space.sm, backgroundColor: colors.card },
    actions: { flexDirection: 'row', gap: space.sm },
    fill: { flex: 1 },
});
