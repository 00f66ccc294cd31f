import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SUBMISSION_STATUSES } from '@tcb/domain/forms';
import { formsApi } from '../../api/forms';
import { AddButton } from '../../components/AddButton';
import { FilterMenus } from '../../components/FilterMenus';
import { Glyph } from '../../components/Glyph';
import { Page } from '../../components/Page';
import { Prompt } from '../../components/Prompt';
import { QueryList } from '../../components/QueryList';
import { SegmentPager } from '../../components/SegmentPager';
import { Segments } from '../../components/Segments';
import { tones } from '../../constants/theme';
import { useOpenScreen } from '../../hooks/useLayout';
import { useList } from '../../hooks/useQuery';
import { useCan } from '../../hooks/useViewer';
import { BuilderSheet } from './builder/BuilderSheet';
import { renderSubmission } from './SubmissionTile';
import { TemplateTile } from './TemplateTile';

function Templates() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const templates = useList(formsApi.list());
    const canCreate = useCan('create', 'form');
    const [isBuilding, setIsBuilding] = useState(false);
    const build = () => setIsBuilding(true);
    const renderRow = (template) => (
        <TemplateTile
            template={template}
            end={template.isPublished && <Glyph name="globe" size={16} color={tones.violet.ink} />}
            onPress={() => openScreen('Form', { id: template.id })}
        />
    );
    const empty = (
        <Prompt
            icon="clipboard"
            title={t('forms.noneTitle')}
            message={t(canCreate ? 'forms.none' : 'forms.noneForMe')}
            action={t('forms.new')}
            onAction={canCreate ? build : undefined}
        />
    );
    return (
        <>
            <QueryList isCards hasAddButton={canCreate} list={templates} renderRow={renderRow} empty={empty} />
            {canCreate && templates.items.length > 0 && <AddButton label={t('forms.new')} onPress={build} />}
            {isBuilding && <BuilderSheet onClose={() => setIsBuilding(false)} />}
        </>
    );
}

function Submissions() {
    const { t } = useTranslation();
    const [filter, setFilter] = useState({});
    const submissions = useList(formsApi.submissions(filter));
    const statuses = SUBMISSION_STATUSES.map((value) => ({ value, label: t(`forms.statuses.${value}`) }));
    const menus = [
        { field: 'status', name: t('forms.status'), options: statuses },
        { field: 'mine', name: t('forms.from'), options: [{ value: true, label: t('forms.fromMe') }] },
    ];
    const empty = Object.values(filter).some(Boolean) ? (
        <Prompt
            icon="filter"
            title={t('forms.noMatches')}
            action={t('common.showAll')}
            onAction={() => setFilter({})}
        />
    ) : (
        <Prompt icon="inbox" title={t('forms.noSubmissionsTitle')} message={t('forms.noSubmissions')} />
    );
    return (
        <>
            <FilterMenus menus={menus} filter={filter} onChange={setFilter} />
            <QueryList isCards list={submissions} renderRow={renderSubmission} empty={empty} />
        </>
    );
}

export function FormsScreen() {
    const { t } = useTranslation();
    const [shown, setShown] = useState('templates');
    const segments = [
        { value: 'templates', label: t('forms.all'), content: <Templates /> },
        { value: 'submissions', label: t('forms.submissions'), content: <Submissions /> },
    ];
    return (
        <Page title={t('forms.title')} below={<Segments options={segments} value={shown} onChange={setShown} />}>
            <SegmentPager segments={segments} value={shown} onChange={setShown} />
        </Page>
    );
}
