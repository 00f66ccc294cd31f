import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { useField } from '../../components/forms/Form';
import { PickField } from '../../components/forms/PickField';
import { labelOf, usePerson } from '../../hooks/usePerson';
import { useContainerPeople } from '../../hooks/useTopics';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Picks one of `people`. Whoever is chosen stays among them, even after leaving. */
function PersonField({ name, container, people, first, ...props }) {
    const { value } = useField(name);
    const chosen = usePerson(value, container);
    const options = [first, ...people.map((person) => ({ value: person.id, label: labelOf(person, container) }))];
    const absent = options.some((option) => option.value === value) ? [] : [{ value, label: chosen.name }];
    return <PickField name={name} options={[...absent, ...options]} {...props} />;
}

/** In a space, staff may write a request down for one of its guests. */
export function RequesterField({ container, authorId }) {
    const { t } = useTranslation();
    const author = usePerson(authorId, container);
    const guests = useContainerPeople(container).people.filter(({ id, isGuest }) => isGuest && id !== authorId);
    return (
        <PersonField
            name="requesterId"
            label={t('topics.requester')}
            hint={t('topics.requesterHint')}
            container={container}
            first={{ value: authorId, label: author.name }}
            people={guests}
        />
    );
}

export function PlanFields({ container }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const meThenStaff = (a, b) => (b.id === memberId) - (a.id === memberId) || a.isGuest - b.isGuest;
    return (
        <>
            <PersonField
                name="ownerId"
                label={t('topics.owner')}
                container={container}
                first={{ value: null, label: t('topics.nobody') }}
                people={[...useContainerPeople(container).people].sort(meThenStaff)}
            />
            <DateField name="dueDate" label={t('topics.dueDate')} isOptional />
        </>
    );
}
