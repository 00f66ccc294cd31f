import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteCodeSchema, newWorkspaceSchema } from '@tcb/domain/schemas/workspaces';
import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { newId } from '../../device/ids';
import { deviceTimeZone } from '../../device/timeZone';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignOut } from '../../hooks/useSignOut';
import { createWorkspace, joinWorkspace } from '../../store/session';
import { LostWorkspaceNote } from '../profile/LostWorkspaceNote';
import { EntryPage } from './EntryPage';

export function NewWorkspaceScreen({ navigation }) {
    const { t } = useTranslation();
    const [id] = useState(newId);
    const signOut = useSignOut();
    const creating = useSchemaForm(newWorkspaceSchema, { name: '' }, ({ name }) =>
        createWorkspace({ id, name, timeZone: deviceTimeZone() }),
    );
    const joining = useSchemaForm(inviteCodeSchema, { code: '' }, async ({ code }) => {
        await joinWorkspace(code);
        if (navigation.isFocused() && navigation.canGoBack()) navigation.popToTop();
    });
    const leave = navigation.canGoBack() ? (
        <Button look="plain" title={t('common.cancel')} onPress={navigation.goBack} />
    ) : (
        <Button look="plain" title={t('account.signOut')} {...signOut} />
    );
    return (
        <EntryPage title={t('entry.workspaceTitle')} subtitle={t('entry.workspaceSubtitle')} links={leave}>
            <LostWorkspaceNote />
            <Form form={creating} action={t('entry.createWorkspace')}>
                <TextField name="name" label={t('entry.workspaceName')} hint={t('entry.workspaceHint')} isLast />
            </Form>
            <Caption isCentered>{t('common.or')}</Caption>
            <Form form={joining} action={t('entry.join')}>
                <TextField name="code" kind="code" label={t('entry.inviteCode')} isLast />
            </Form>
        </EntryPage>
    );
}
