import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { can } from '@tcb/domain/access';
import { fileRequestsApi } from '../../api/files';
import { AppText, Caption } from '../../components/AppText';
import { usePickChoices } from '../../components/attachments/AttachButton';
import { Card } from '../../components/Card';
import { Chip, chipRow } from '../../components/Chip';
import { Pill } from '../../components/Pill';
import { RoundButton } from '../../components/RoundButton';
import { space, tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useMemberName } from '../../hooks/useMembers';
import { useToday } from '../../hooks/useToday';
import { useWorkspace } from '../../hooks/useWorkspace';
import { queueUploads } from '../../store/files/uploads';
import { calendarDate } from '../../utils/dates';
import { showError } from '../../utils/feedback';
import { QueuedUploads, useQueuedUploads } from './QueuedUploads';

/** A file that a guest has yet to upload, and for that guest the way to do it. */
export function RequestCard({ request, may }) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const { id, title, dueDate, guestId, askedBy } = request;
    const isForMe = guestId === workspace.memberId;
    const name = useMemberName(isForMe ? askedBy : guestId);
    const isLate = dueDate < useToday();
    const choices = usePickChoices(
        useFilePicker({ onItems: (items) => queueUploads(workspace, items, { requestId: id }).catch(showError) }),
    );
    const uploads = useQueuedUploads((fields) => fields.requestId === id);
    const cancel = useAction(() => workspace.perform(fileRequestsApi.remove(id)), {
        title: `${t('files.cancelRequest', { name: title })}?`,
        action: t('files.stopAskingAction'),
        isDestructive: true,
    });
    return (
        <>
            <Card style={styles.card}>
                <View style={styles.line}>
                    <View style={styles.words}>
                        <AppText variant="item">{title}</AppText>
                        <View style={styles.facts}>
                            <Pill
                                label={t(isLate ? 'files.overdue' : 'files.due', { date: calendarDate(dueDate) })}
                                tone={isLate ? tones.red : tones.amber}
                            />
                            <Caption style={styles.who}>
                                {t(isForMe ? 'files.requestForMe' : 'files.requestOf', { name })}
                            </Caption>
                        </View>
                    </View>
                    {may((viewer) => viewer.id === askedBy || can(viewer, 'delete', 'file')) && (
                        <RoundButton
                            look="quiet"
                            icon="x"
                            label={t('files.cancelRequest', { name: title })}
                            onPress={cancel.onPress}
                            style={styles.cancel}
                        />
                    )}
                </View>
                {may(() => isForMe) && (
                    <View role="group" aria-label={t('files.uploadNamed', { name: title })} style={chipRow}>
                        {choices.map((choice) => (
                            <Chip key={choice.title} isOn {...choice} />
                        ))}
                    </View>
                )}
            </Card>
            <QueuedUploads writes={uploads} />
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: space.md },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    words: { flex: 1, gap: space.xs },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
    who: { flexShrink: 1 },
    cancel: { marginLeft: -space.sm, marginRight: -space.md },
});
