import { useTranslation } from 'react-i18next';
import { projectsApi } from '../../../api/projects';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { Glyph } from '../../../components/Glyph';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { colors, tones } from '../../../constants/theme';
import { useOpenScreen } from '../../../hooks/useLayout';
import { useOne } from '../../../hooks/useQuery';
import { useSpace } from '../../../hooks/useSpaces';
import { dotted } from '../../../utils/dotted';

const FACE = 36;

function LeadsToFile({ id, icon, tone, ...row }) {
    const openScreen = useOpenScreen();
    return (
        <Row
            start={<Avatar icon={icon} size={FACE} tone={tone} />}
            end={<Glyph name="chevron-right" color={colors.muted} />}
            onPress={() => openScreen('File', { id })}
            {...row}
        />
    );
}

function ShareRow({ file, share }) {
    const { t } = useTranslation();
    const number = share.versionNumber;
    const detail = dotted(
        t('files.commentCount', { count: share.commentCount }),
        number < file.versionNumber
            ? t('files.staysOn', { number })
            : share.approval && t(`files.states.${share.approval}`),
    );
    const title = useSpace(share.containerId).record?.name;
    return <LeadsToFile id={share.id} icon="globe" tone={tones.violet} title={title} detail={detail} />;
}

function CopyRow({ file, copy: { id, name, containerId, copiedVersionNumber: number } }) {
    const { t } = useTranslation();
    const project = useOne(projectsApi.one(containerId)).record;
    const detail = t(number < file.versionNumber ? 'files.copyIsBehind' : 'files.copyIsCurrent', { name, number });
    return <LeadsToFile id={id} icon="briefcase" title={project?.name} detail={detail} lines={2} />;
}

/** From a project's file to its shares, from a share back to it, and from a space's own file to its copies. */
export function Relatives({ file, history: { shares, copies } }) {
    const { t } = useTranslation();
    if (file.sourceProjectId) {
        return (
            <RowCard>
                <LeadsToFile
                    id={file.sourceId}
                    icon="briefcase"
                    title={t('files.source')}
                    detail={t('files.sourceDetail')}
                />
            </RowCard>
        );
    }
    if (shares.length + copies.length === 0) return null;
    return (
        <Section title={t(shares.length > 0 ? 'files.sharedWithTitle' : 'files.copies')}>
            <RowCard>
                {shares.map((share) => (
                    <ShareRow key={share.id} file={file} share={share} />
                ))}
                {copies.map((copy) => (
                    <CopyRow key={copy.id} file={file} copy={copy} />
                ))}
            </RowCard>
        </Section>
    );
}
