import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_QUERY_LENGTH } from '@tcb/domain/search';
import { SEARCH_GROUPS } from '@tcb/domain/searchHits';
import { Awaiting } from '../../components/Awaiting';
import { SearchBox } from '../../components/forms/TextBox';
import { Page, PageScroll } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { tones } from '../../constants/theme';
import { useSearch } from '../../hooks/useSearch';
import { useWorkspace } from '../../hooks/useWorkspace';
import { HitGroup } from './HitGroup';
import { PersonSheet } from './PersonSheet';
import { useNamedPlaces } from './useNamedPlaces';

function Results({ search, hasPlaces, onOpen }) {
    const { t } = useTranslation();
    const { isGuest } = useWorkspace();
    const { groups, query } = search;
    if (!search.isLongEnough) {
        const title = t(isGuest ? 'search.guestPrompt' : 'search.prompt');
        return <Prompt icon="search" title={title} message={t('search.hint', { count: MIN_QUERY_LENGTH })} />;
    }
    if (!search.isLoaded) return <Awaiting query={search} />;
    const found = SEARCH_GROUPS.filter((group) => groups[group].length > 0);
    if (found.length === 0 && !hasPlaces) {
        return (
            <Prompt
                icon="search"
                tone={tones.grey}
                title={t('search.nothing', { query })}
                message={t('search.tryAgain')}
            />
        );
    }
    return found.map((group) => (
        <HitGroup key={group} group={group} records={groups[group]} query={query} onOpen={onOpen} />
    ));
}

export function SearchScreen() {
    const { t } = useTranslation();
    const linkTo = useLinkTo();
    const [typed, setTyped] = useState('');
    const [person, setPerson] = useState(null);
    const search = useSearch(typed);
    const places = useNamedPlaces(search.isLongEnough ? typed : '');
    const open = (record) => (record.hit.link ? linkTo(record.hit.link) : setPerson(record));
    return (
        <Page
            title={t('search.title')}
            below={<SearchBox label={t('search.field')} value={typed} onChangeText={setTyped} autoFocus />}
        >
            <PageScroll>
                {places.length > 0 && <HitGroup group="places" records={places} query={typed} onOpen={open} />}
                <Results search={search} hasPlaces={places.length > 0} onOpen={open} />
            </PageScroll>
            {person && <PersonSheet person={person} onClose={() => setPerson(null)} />}
        </Page>
    );
}
