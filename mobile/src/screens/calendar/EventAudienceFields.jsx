import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { VISIBILITIES } from '@tcb/domain/calendar';
import { groupsApi } from '../../api/groups';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { PeopleField } from '../../components/forms/PeopleField';
import { PickField } from '../../components/forms/PickField';
import { useColleagues } from '../../hooks/useMembers';
import { useAllProjects } from '../../hooks/useProjects';
import { useList } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Who sees the event, and who among them attends. */
export function EventAudienceFields({ form: { watch, setValue } }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const [visibility, scopeId, attendeeIds] = watch(['visibility', 'scopeId', 'attendeeIds']);
    const scopes = {
        group: useList(groupsApi.all()).items.filter(({ memberIds }) => memberIds.includes(memberId)),
        project: useAllProjects().items,
    }[visibility];
    const insiderIds = scopes?.find(({ id }) => id === scopeId)?.memberIds;

    useEffect(
        () => watch((values, { name }) => name === 'visibility' && setValue('scopeId', null)).unsubscribe,
        [watch, setValue],
    );

    // Someone chosen earlier stays listed, so that they can be taken off.
    const offered = insiderIds && new Set([...insiderIds, ...attendeeIds]);
    const people = useColleagues().filter(({ id }) => !offered || offered.has(id));

    return (
        <>
            <ChoiceField
                name="visibility"
                label={t('calendar.visibleTo')}
                options={VISIBILITIES.map((value) => ({ value, label: t(`calendar.visibility.${value}`) }))}
            />
            {scopes && (
                <PickField
                    key={visibility}
                    name="scopeId"
                    label={t(`calendar.which.${visibility}`)}
                    hint={scopes.length === 0 && t(`calendar.inNone.${visibility}`)}
                    options={scopes.map(({ id, name }) => ({ value: id, label: name }))}
                />
            )}
            <PeopleField
                name="attendeeIds"
                label={t('calendar.attendees')}
                hint={t('calendar.attendeesHint')}
                people={people}
            />
        </>
    );
}
