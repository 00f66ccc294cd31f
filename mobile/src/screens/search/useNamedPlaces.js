import { useTranslation } from 'react-i18next';
import { matchesQuery, wordsOf } from '@tcb/domain/search';
import { useRecords } from '../../hooks/useRecords';

/** My projects, chats and spaces whose names match, shaped like the server's hits. The device holds them all. */
export function useNamedPlaces(query) {
    const { t } = useTranslation();
    const matches = ({ name }) => Boolean(name) && wordsOf(query).length > 0 && matchesQuery(name, query);
    const threads = useRecords('thread').filter(matches);
    const spaces = useRecords('space').filter(matches);
    const hit = (kind, icon, title, link) => ({
        id: link,
        hit: { title, icon, link, place: t(`search.places.${kind}`) },
    });
    return [
        ...threads
            .filter(({ type }) => type === 'project')
            .map(({ name, refId }) => hit('project', 'briefcase', name, `/projects/${refId}`)),
        ...threads.map(({ id, name }) => hit('chat', 'message-circle', name, `/chat/${id}`)),
        ...spaces.map(({ id, name }) => hit('space', 'globe', name, `/spaces/${id}`)),
    ];
}
