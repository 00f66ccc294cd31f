import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MERGED_FIELDS } from '@tcb/domain/edits';
import { datesAreInOrder } from '@tcb/domain/tasks';
import { editsApi } from '../../api/edits';
import { AppText, Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { UnsentState } from '../../components/UnsentState';
import { colors, space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useMemberName } from '../../hooks/useMembers';
import { useList } from '../../hooks/useQuery';
import { useRecords, useWrites } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { calendarDate } from '../../utils/dates';

function EditedValue({ field, value }) {
    const { t } = useTranslation();
    const isPeople = /Ids?$/.test(field);
    const memberIds = useMemo(() => (isPeople ? [value].flat() : []), [isPeople, value]);
    const names = useRecords('member', memberIds).map((member) => member.displayName);
    const words = isPeople ? names.join(', ') : value && (field.endsWith('Date') ? calendarDate(value) : value);
    return (
        <View>
            <Caption>{t(`edits.fields.${field}`)}</Caption>
            <AppText selectable>{words || t('edits.emptied')}</AppText>
        </View>
    );
}

/** What an edit said, field by field, so that it can be copied. */
const EditedValues = ({ type, values }) =>
    MERGED_FIELDS[type]
        .filter((field) => field in values)
        .map((field) => <EditedValue key={field} field={field} value={values[field]} />);

function RefusedEdit({ write: { key, type, patch, failure } }) {
    const { t } = useTranslation();
    return (
        <Card role="alert" style={styles.refused}>
            <AppText variant="strong">{t('edits.refused')}</AppText>
            <EditedValues type={type} values={patch} />
            <UnsentState write={{ key, failure }} />
        </Card>
    );
}

function LostEdit({ lost: { id, itemType, winnerId, values }, item, canEdit }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const dismiss = useAction(() => perform(editsApi.dismiss(id)));
    const restore = useAction(async () => {
        // A date that no longer fits the other takes it along.
        const date = !datesAreInOrder({ ...item, ...values }) && (values.startDate ?? values.endDate);
        await perform(editsApi.edit(itemType, item, { ...values, ...(date && { startDate: date, endDate: date }) }));
        await perform(editsApi.dismiss(id));
    });
    return (
        <Card role="alert" style={styles.lost}>
            <AppText variant="strong">{t('edits.lost', { name: useMemberName(winnerId) })}</AppText>
            <EditedValues type={itemType} values={values} />
            <View style={styles.buttons}>
                <Button look="plain" title={t('edits.keepTheirs')} {...dismiss} />
                {canEdit && <Button look="tinted" title={t('edits.useMine')} {...restore} />}
            </View>
        </Card>
    );
}

/** My edits of one task or topic that were refused, or that gave way to someone's later edit. */
export function EditNotices({ item, canEdit }) {
    const refused = useWrites((write) => write.kind === 'edit' && write.id === item.id && write.failure);
    const lost = useList(editsApi.lost()).items.filter(({ itemId }) => itemId === item.id);
    return (
        <>
            {refused.map((write) => (
                <RefusedEdit key={write.key} write={write} />
            ))}
            {lost.map((each) => (
                <LostEdit key={each.id} lost={each} item={item} canEdit={canEdit} />
            ))}
        </>
    );
}

const styles = StyleSheet.create({
    refused: { borderWidth: 1, borderColor: colors.error },
    lost: { borderWidth: 1, borderColor: colors.warning },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
