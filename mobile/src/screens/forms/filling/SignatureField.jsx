import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { useField } from '../../../components/forms/Form';
import { Labelled } from '../../../components/forms/Labelled';
import { RoundButton } from '../../../components/RoundButton';
import { space } from '../../../constants/theme';
import { Signature } from './Signature';
import { SigningSheet } from './SigningSheet';

export function SignatureField({ name, label }) {
    const { t } = useTranslation();
    const { value, onChange, error } = useField(name);
    const [isSigning, setIsSigning] = useState(false);

    function finish(signature) {
        onChange(signature);
        setIsSigning(false);
    }
    return (
        <Labelled label={label} error={error}>
            {value && (
                <FieldFrame style={styles.signed}>
                    <View style={styles.fill}>
                        <Signature signature={value} label={t('forms.signed', { label })} />
                    </View>
                    <RoundButton
                        look="quiet"
                        icon="x"
                        label={t('common.remove', { name: label })}
                        onPress={() => onChange(null)}
                    />
                </FieldFrame>
            )}
            <Button
                look="outline"
                icon="edit-3"
                title={t(value ? 'forms.signAgain' : 'forms.sign')}
                label={t(value ? 'forms.signAgainNamed' : 'forms.signNamed', { label })}
                onPress={() => setIsSigning(true)}
            />
            {isSigning && <SigningSheet title={label} onDone={finish} onClose={() => setIsSigning(false)} />}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    signed: { paddingLeft: space.md, paddingVertical: space.sm },
    fill: { flex: 1 },
});
