import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Button } from '../Button';
import { FieldError } from './Labelled';

const FormContext = createContext(null);

/** Lays out the fields of a `useSchemaForm`, then its failure and its submit button. */
export function Form({ form, action, children }) {
    return (
        <FormContext value={form}>
            <View style={styles.form}>
                {children}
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
