import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useReports } from '../../hooks/useProgress';
import { ReportCard } from './ReportCard';

/** The reports on a task or a shared task, for a `PageScroll`. */
export function ReportHistory({ field, id }) {
    const { t } = useTranslation();
    const reports = useReports(field, id);
    if (reports.items.length === 0) return reports.isLoaded ? null : <Awaiting query={reports} skeleton={null} />;
    return (
        <>
            <Section title={t('progress.reports')} />
            {reports.items.map((report) => (
                <ReportCard key={report.id} report={report} />
            ))}
            {reports.hasMore && <Button look="plain" title={t('progress.earlierReports')} onPress={reports.loadMore} />}
        </>
    );
}
