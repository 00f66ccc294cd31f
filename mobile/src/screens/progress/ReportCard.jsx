import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Attachments } from '../../components/attachments/Attachments';
import { Card } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { InternalCard } from '../../components/InternalCard';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { RichText } from '../../components/RichText';
import { UnsentState } from '../../components/UnsentState';
import { radii, space, tones } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useCanSteer } from '../../hooks/useProgress';
import { useSpace } from '../../hooks/useSpaces';
import { Byline } from './Byline';
import { ReportReview } from './ReportReview';

const STATE_TONES = { submitted: tones.amber, accepted: tones.green, returned: tones.red };

const Remark = ({ icon, tone, text }) => (
    <View style={[styles.remark, { backgroundColor: tone.ground }]}>
        <Glyph name={icon} size={16} color={tone.ink} />
        <AppText color={tone.ink} selectable style={styles.remarkText}>
            {text}
        </AppText>
    </View>
);

/** A partner's report. On the page of another space, `shownInId`, it is marked as for the staff only. */
export function ReportCard({ report, shownInId = report.spaceId }) {
    const { t } = useTranslation();
    const { title, percent, note, blocker, attachments, state, reply, unsent } = report;
    const home = useSpace(report.spaceId).record;
    const canReview = useCanSteer(home);
    const reviewer = useMemberName(report.reviewedBy);
    const content = (
        <>
            <Byline title={title} item={report}>
                {!unsent && <Pill tone={STATE_TONES[state]} label={t(`progress.states.${state}`)} />}
            </Byline>
            <ProgressBar percent={percent} label={t('progress.reported')} />
            {Boolean(note) && <RichText text={note} />}
            {Boolean(blocker) && (
                <Remark icon="alert-octagon" tone={tones.red} text={t('progress.blocked', { blocker })} />
            )}
            <Attachments isWide attachments={attachments} />
            {Boolean(reply) && (
                <Remark
                    icon="corner-up-left"
                    tone={tones.grey}
                    text={t('progress.replied', { name: reviewer, reply })}
                />
            )}
            {unsent && <UnsentState write={unsent} />}
            {canReview && <ReportReview key={report.id} report={report} shownInId={shownInId} />}
        </>
    );
    if (shownInId === report.spaceId) return <Card testID="report">{content}</Card>;
    return (
        <InternalCard testID="report" label={home && t('progress.fromSpace', { name: home.name })}>
            {content}
        </InternalCard>
    );
}

const styles = StyleSheet.create({
    remark: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        padding: space.sm,
        borderRadius: radii.control,
    },
    remarkText: { flex: 1 },
});
