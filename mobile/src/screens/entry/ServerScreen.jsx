import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { requiredText } from '@tcb/domain/schemas/fields';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { chooseServer } from '../../store/serverAddress';
import { EntryPage } from './EntryPage';

export function ServerScreen() {
    const { t } = useTranslation();
    const schema = z.object({ address: requiredText(500, t('entry.addressMissing')) });
    const form = useSchemaForm(schema, { address: '' }, ({ address }) => chooseServer(address));
    return (
        <EntryPage title={t('entry.serverTitle')} subtitle={t('entry.serverSubtitle')}>
            <Form form={form} action={t('common.continue')}>
                <TextField name="address" kind="url" label={t('entry.address')} placeholder="team.example.com" isLast />
            </Form>
        </EntryPage>
    );
}
