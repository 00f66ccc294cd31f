import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formDecisionSchema } from '@tcb/domain/schemas/forms';
import { formsApi } from '../../api/forms';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useApprovers, useMayDecide } from '../../hooks/useForms';
import { useMemberName } from '../../hooks/useMembers';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { dayAndTime } from '../../utils/dates';

const MOST_NAMED = 4;

function RejectSheet({ decide, onClose }) {
    const { t } = useTranslation();
    const form = useSchemaForm(formDecisionSchema, { status: 'rejected', reason: '' }, (body) =>
        decide(body).then(onClose),
    );
    return (
        <FormSheet title={t('forms.rejectTitle')} form={form} action={t('forms.rejectAndTell')} onClose={onClose}>
            <TextField name="reason" label={t('forms.reason')} hint={t('forms.reasonHint')} multiline />
        </FormSheet>
    );
}

function Outcome({ submission: { status, decidedBy, decidedAt, reason } }) {
    const { t } = useTranslation();
    return (
        <Card>
            <View>
                <AppText variant="strong">{t(`forms.decided.${status}`, { name: useMemberName(decidedBy) })}</AppText>
                <Caption>{dayAndTime(decidedAt)}</Caption>
            </View>
            {Boolean(reason) && <AppText selectable>{reason}</AppText>}
        </Card>
    );
}

/** Names whom to ask, where they are few. */
function Waits({ submission }) {
    const { t } = useTranslation();
    const names = useApprovers(submission)
        .filter(({ id }) => id !== submission.submitterId)
        .map(({ displayName }) => displayName);
    const words =
        names.length > 0 && names.length <= MOST_NAMED
            ? t('forms.waitsFor', { names: names.join(` ${t('common.or')} `) })
            : t('forms.waitsForApprover');
    return <Caption isCentered>{words}</Caption>;
}

/** What was decided, or the buttons to decide with, or word that it waits. */
export function Decision({ submission }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const mayDecide = useMayDecide(submission);
    const [isRejecting, setIsRejecting] = useState(false);
    const decide = (body) => perform(formsApi.decide(submission.id, body));
    const approve = useAction(() => decide({ status: 'approved' }));
    const isOpen = submission.status === 'submitted';
    return (
        <>
            {!isOpen && <Outcome submission={submission} />}
            {isOpen && !mayDecide && <Waits submission={submission} />}
            {isOpen && mayDecide && (
                <View style={styles.actions}>
                    <Button
                        look="outline"
                        title={t('forms.reject')}
                        onPress={() => setIsRejecting(true)}
                        style={styles.fill}
                    />
                    <Button icon="check" title={t('forms.approve')} {...approve} style={styles.fill} />
                </View>
            )}
            {isRejecting && <RejectSheet decide={decide} onClose={() => setIsRejecting(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: space.sm },
    fill: { flex: 1 },
});
