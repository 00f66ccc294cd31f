import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { space, tones } from '../../constants/theme';
import { useOpenBeside, useOpenScreen } from '../../hooks/useLayout';
import { useMemberName } from '../../hooks/useMembers';
import { briefTime } from '../../utils/dates';
import { answerText } from './answerText';

const TONES = { submitted: tones.amber, approved: tones.green, rejected: tones.red };

export function SubmissionPill({ status }) {
    const { t } = useTranslation();
    return <Pill label={t(`forms.statuses.${status}`)} tone={TONES[status]} />;
}

export function SubmissionTile({ submission: { id, name, status, submitterId, createdAt, fields, values } }) {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    const submitter = useMemberName(submitterId);
    const gist = fields
        .map((field) => answerText(field, values[field.key]))
        .filter(Boolean)
        .slice(0, 3)
        .join(' · ');
    return (
        <Card
            label={[name, submitter, t(`forms.statuses.${status}`)].join(', ')}
            isSelected={useOpenBeside()?.id === id}
            onPress={() => openScreen('Submission', { id })}
        >
            <View style={styles.heading}>
                <View style={styles.words}>
                    <AppText variant="strong" numberOfLines={1}>
                        {name}
                    </AppText>
                    <Caption numberOfLines={1}>{`${submitter} · ${briefTime(createdAt)}`}</Caption>
                </View>
                <SubmissionPill status={status} />
            </View>
            {Boolean(gist) && <AppText numberOfLines={1}>{gist}</AppText>}
        </Card>
    );
}

export const renderSubmission = (submission) => <SubmissionTile submission={submission} />;

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1 },
});
