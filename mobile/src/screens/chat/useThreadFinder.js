import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesQuery } from '@tcb/domain/search';
import { useThreadNamer } from '../../hooks/useThreads';

/** Narrows threads by name. Spread `boxProps` onto a `SearchBox`. */
export function useThreadFinder(threads) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const nameOf = useThreadNamer();
    return {
        found: query.trim() ? threads.filter((thread) => matchesQuery(nameOf(thread), query)) : threads,
        boxProps: { label: t('chat.findChat'), value: query, onChangeText: setQuery },
    };
}
