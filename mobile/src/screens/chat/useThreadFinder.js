import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesQuery } from '@tcb/domain/search';
import { threadName } from '../../hooks/useThreads';
import { useWorkspace, useWorkspaceState } from '../../hooks/useWorkspace';
import { entriesOf } from '../../store/workspace/records';

/** Narrows threads by name. Spread `boxProps` onto a `SearchBox`. */
export function useThreadFinder(threads) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const { memberId } = useWorkspace();
    const members = useWorkspaceState((state) => entriesOf(state, 'member'));
    const matches = (thread) => matchesQuery(threadName(thread, members, memberId), query);
    return {
        found: query.trim() ? threads.filter(matches) : threads,
        boxProps: { label: t('chat.findChat'), value: query, onChangeText: setQuery },
    };
}
