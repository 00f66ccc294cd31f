import { createContext, useContext, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Dimensions, StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { messagesIn } from '../../hooks/useSchemaForm';
import { Caption } from '../AppText';
import { Button } from '../Button';
import { FieldError } from './Labelled';

const FormContext = createContext(null);

/** Beyond this share of the window, a form's first fields may be out of sight from its button. */
const TALL_SHARE = 0.6;

/** Lays out the fields of a `useSchemaForm`, then its failure and its submit button. */
export function Form({ form, action, children }) {
    const { t } = useTranslation();
    const [isTall, setIsTall] = useState(false);
    const measure = ({ nativeEvent }) =>
        setIsTall(nativeEvent.layout.height > TALL_SHARE * Dimensions.get('window').height);
    const { root, ...fieldErrors } = form.formState.errors;
    const count = isTall ? messagesIn(fieldErrors).length : 0;
    return (
        <FormContext value={form}>
            <View style={styles.form} onLayout={measure}>
                {children}
                {count > 0 && <Caption color={colors.errorText}>{t('common.checkFields', { count })}</Caption>}
                <FieldError message={form.failure} />
                <Button title={action} isBusy={form.isSubmitting} onPress={form.submit} />
            </View>
        </FormContext>
    );
}

/** Connects a field component to the form around it. */
export function useField(name) {
    const { control, submit } = useContext(FormContext);
    const { field, fieldState } = useController({ control, name });
    return {
        value: field.value,
        onChange: field.onChange,
        focusRef: field.ref,
        error: fieldState.error?.message,
        submit,
    };
}

const styles = StyleSheet.create({
    form: { gap: space.lg },
});
