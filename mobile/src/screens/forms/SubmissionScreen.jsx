import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formsApi } from '../../api/forms';
import { AppText, Caption } from '../../components/AppText';
import { Attachments } from '../../components/attachments/Attachments';
import { Avatar } from '../../components/Avatar';
import { Awaiting } from '../../components/Awaiting';
import { Captioned } from '../../components/Captioned';
import { Card } from '../../components/Card';
import { GuestBadge } from '../../components/GuestBadge';
import { Page, PageScroll } from '../../components/Page';
import { colors, space } from '../../constants/theme';
import { useMemberName } from '../../hooks/useMembers';
import { useOne } from '../../hooks/useQuery';
import { useSpace } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';
import { dayAndTime } from '../../utils/dates';
import { answerText } from './answerText';
import { Decision } from './Decision';
import { Signature } from './filling/Signature';
import { Resubmit } from './Resubmit';
import { SubmissionPill } from './SubmissionTile';

function Answer({ field, submission: { values, attachments } }) {
    const { t } = useTranslation();
    const value = values[field.key];
    if (value === undefined) return <AppText color={colors.muted}>{t('forms.noAnswer')}</AppText>;
    if (field.type === 'signature') return <Signature signature={value} label={t('forms.signed', field)} />;
    if (field.type === 'file')
        return <Attachments isWide attachments={attachments.filter(({ id }) => value.includes(id))} />;
    return <AppText selectable>{answerText(field, value)}</AppText>;
}

function Sender({ submission: { submitterId, createdAt, status } }) {
    const name = useMemberName(submitterId);
    return (
        <Card style={styles.sender}>
            <Avatar name={name} />
            <View style={styles.words}>
                <View style={styles.name}>
                    <AppText variant="strong" numberOfLines={1} style={styles.shrinks}>
                        {name}
                    </AppText>
                    <GuestBadge memberId={submitterId} />
                </View>
                <Caption>{dayAndTime(createdAt)}</Caption>
            </View>
            <SubmissionPill status={status} />
        </Card>
    );
}

export function SubmissionScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { memberId } = useWorkspace();
    const query = useOne(formsApi.submission(route.params.id));
    const submission = query.record;
    const place = useSpace(submission?.spaceId).record;
    return (
        <Page title={submission?.name ?? t('forms.submission')} subtitle={place?.name ?? submission?.category}>
            {submission ? (
                <PageScroll>
                    <Sender submission={submission} />
                    <Card style={styles.answers}>
                        {submission.fields.map((field) => (
                            <Captioned key={field.key} label={field.label}>
                                <Answer field={field} submission={submission} />
                            </Captioned>
                        ))}
                    </Card>
                    <Decision submission={submission} />
                    {submission.status === 'rejected' && submission.submitterId === memberId && (
                        <Resubmit
                            submission={submission}
                            onSubmitted={(id) => navigation.replace('Submission', { id })}
                        />
                    )}
                </PageScroll>
            ) : (
                <Awaiting query={query} />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    sender: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    words: { flex: 1 },
    name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    shrinks: { flexShrink: 1 },
    answers: { gap: space.md },
});
