import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { feelSuccess } from '../device/haptics';
import { announce, messageOf } from '../utils/feedback';

/** The messages in a form's `errors`, however deep their fields are. */
export const messagesIn = (errors) =>
    typeof errors?.message === 'string' ? [errors.message] : Object.values(errors ?? {}).flatMap(messagesIn);

const announceFirst = (errors) => announce(messagesIn(errors)[0]);

/**
 * A form that checks itself with the server's own schema. A refusal lands beside the field that it
 * names, any other failure above the submit button, and what was typed stays.
 */
export function useSchemaForm(schema, defaultValues, onSubmit) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { isSubmitting, isDirty, errors } = form.formState;
    const isSending = useRef(false);

    function showFailure(error) {
        const refused = Object.entries(error.fields ?? {}).filter(([name]) => name.split('.')[0] in defaultValues);
        for (const [name, message] of refused) form.setError(name, { message }, { shouldFocus: true });
        if (refused.length === 0) form.setError('root', { message: messageOf(error) });
        announce(refused[0]?.[1] ?? messageOf(error));
    }

    async function submit() {
        if (isSending.current) return;
        isSending.current = true;
        await form.handleSubmit((values) => onSubmit(values).then(feelSuccess, showFailure), announceFirst)();
        isSending.current = false;
    }

    return { ...form, submit, isSubmitting, isDirty, failure: errors.root?.message };
}
