import { useTranslation } from 'react-i18next';
import { meetingServiceSchema } from '@tcb/domain/schemas/meetings';
import { meetingsApi } from '../../api/meetings';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { Page, PageScroll } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useOne } from '../../hooks/useQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showDone } from '../../utils/feedback';

function ServiceForm({ service }) {
    const { t } = useTranslation();
    const { perform, workspaceId } = useWorkspace();
    const form = useSchemaForm(
        meetingServiceSchema,
        { name: service?.name ?? '', roomAddress: service?.roomAddress ?? '' },
        async (fields) => {
            await perform(meetingsApi.setService(fields));
            showDone(t('chat.serviceSaved'));
        },
    );
    const unlink = useAction(() => perform(meetingsApi.clearService(workspaceId)));
    return (
        <PageScroll>
            <AppText>{t('chat.serviceIntro')}</AppText>
            <Card>
                <Form form={form} action={t('common.save')}>
                    <TextField name="name" label={t('chat.serviceName')} placeholder="Jitsi" />
                    <TextField
                        name="roomAddress"
                        kind="url"
                        label={t('chat.serviceAddress')}
                        hint={t('chat.serviceAddressHint')}
                        placeholder="https://meet.example.com"
                        isLast
                    />
                </Form>
            </Card>
            {service && <Button look="danger" title={t('chat.unlinkService')} {...unlink} />}
        </PageScroll>
    );
}

export function MeetingServiceScreen() {
    const { t } = useTranslation();
    const query = useOne(meetingsApi.service(useWorkspace().workspaceId));
    return (
        <Page title={t('chat.service')}>
            {query.isLoaded ? (
                <ServiceForm key={Boolean(query.record)} service={query.record} />
            ) : (
                <Awaiting query={query} />
            )}
        </Page>
    );
}
