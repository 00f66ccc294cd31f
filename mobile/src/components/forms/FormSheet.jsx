import { useTranslation } from 'react-i18next';
import { confirm } from '../../store/confirm';
import { Sheet } from '../Sheet';
import { Form } from './Form';

/**
 * A form from `useSchemaForm` in a sheet. Closing it asks before anything typed is thrown away.
 * `footer` stands under the submit button, and is the place for deleting.
 */
export function FormSheet({ title, form, action, footer, onClose, children }) {
    const { t } = useTranslation();
    async function closeOrAsk() {
        const question = { title: t('common.discardTitle'), action: t('common.discard'), isDestructive: true };
        if (!form.isDirty || (await confirm(question))) onClose();
    }
    return (
        <Sheet title={title} onClose={closeOrAsk} canSwipeAway={!form.isDirty}>
            <Form form={form} action={action ?? t('common.save')}>
                {children}
            </Form>
            {footer}
        </Sheet>
    );
}
