import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Attachments } from '../../../components/attachments/Attachments';
import { RowCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { dayName } from '../../../utils/dates';
import { dotted } from '../../../utils/dotted';
import { ApprovalPill } from '../ApprovalPill';
import { ApprovalLine, VersionHeading } from './VersionFacts';

/** A decision is what is remembered of an earlier version. Without one it is just superseded. */
const standingOf = ({ approval }) => (['approved', 'changesRequested'].includes(approval) ? approval : 'superseded');

function EarlierVersionSheet({ file, version, approvals, onClose }) {
    const { t } = useTranslation();
    return (
        <Sheet title={t('files.version', { number: version.versionNumber })} onClose={onClose}>
            <VersionHeading
                title={t('files.replacedBy', { number: file.versionNumber })}
                version={version}
                approval={standingOf(version)}
            />
            {Boolean(version.note) && <AppText selectable>{version.note}</AppText>}
            <Attachments isWide attachments={[{ ...version, id: file.id }]} />
            {approvals.map((approval) => (
                <ApprovalLine key={approval.id} approval={approval} />
            ))}
        </Sheet>
    );
}

export function EarlierVersions({ file, history, show }) {
    const { t } = useTranslation();
    const earlier = history.versions.filter(({ versionNumber }) => versionNumber < file.versionNumber);
    if (earlier.length === 0) return null;
    const approvalsOf = (version) => history.approvals.filter((each) => each.versionNumber === version.versionNumber);
    return (
        <Section title={t('files.earlier')}>
            <RowCard>
                {earlier.map((version) => (
                    <Row
                        key={version.versionNumber}
                        title={t('files.version', { number: version.versionNumber })}
                        lines={2}
                        detail={dotted(dayName(version.createdAt), version.note)}
                        end={<ApprovalPill state={standingOf(version)} />}
                        onPress={() => show(EarlierVersionSheet, { file, version, approvals: approvalsOf(version) })}
                    />
                ))}
            </RowCard>
        </Section>
    );
}
