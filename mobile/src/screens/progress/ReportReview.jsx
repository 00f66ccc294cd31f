import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sendBackSchema } from '@tcb/domain/schemas/progress';
import { progressApi } from '../../api/progress';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/forms/FormSheet';
import { TextField } from '../../components/forms/TextField';
import { Glyph } from '../../components/Glyph';
import { space, tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSpaces } from '../../hooks/useSpaces';
import { useWorkspace } from '../../hooks/useWorkspace';
import { UpdateSheet } from './UpdateSheet';

function SendBackSheet({ report, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const form = useSchemaForm(sendBackSchema, { reply: '' }, async (body) => {
        await perform(progressApi.sendBack(report.id, body));
        onClose();
    });
    return (
        <FormSheet title={t('progress.sendBack')} form={form} action={t('common.send')} onClose={onClose}>
            <TextField name="reply" label={t('progress.reply')} multiline />
        </FormSheet>
    );
}

/** What staff can do with a report. On another space's page, it is published to that space alone. */
export function ReportReview({ report, shownInId }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const { id, spaceId, state, otherSpaceIds, publishedSpaceIds } = report;
    const [isSendingBack, setIsSendingBack] = useState(false);
    const [publishingTo, setPublishingTo] = useState(null);
    const accept = useAction(() => perform(progressApi.accept(id)));

    const spaces = useSpaces().items;
    const published = spaces.filter((each) => publishedSpaceIds.includes(each.id));
    const targets = spaces
        .filter((each) => otherSpaceIds.includes(each.id) && !each.archived && !published.includes(each))
        .filter((each) => state !== 'returned' && [spaceId, each.id].includes(shownInId));
    return (
        <>
            {published.length > 0 && (
                <View style={styles.published}>
                    <Glyph name="lock" size={12} color={tones.internal.ink} />
                    <AppText variant="label" color={tones.internal.ink} style={styles.grow}>
                        {t('progress.publishedTo', { names: published.map(({ name }) => name).join(', ') })}
                    </AppText>
                </View>
            )}
            {state === 'submitted' && (
                <View style={styles.pair}>
                    <Button
                        look="outline"
                        title={t('progress.sendBack')}
                        onPress={() => setIsSendingBack(true)}
                        style={styles.grow}
                    />
                    <Button
                        look={targets.length > 0 ? 'outline' : 'primary'}
                        title={t('progress.accept')}
                        {...accept}
                        style={styles.grow}
                    />
                </View>
            )}
            {targets.map((target) => (
                <Button
                    key={target.id}
                    title={t('progress.publishTo', { name: target.name })}
                    onPress={() => setPublishingTo(target)}
                />
            ))}
            {isSendingBack && <SendBackSheet report={report} onClose={() => setIsSendingBack(false)} />}
            {publishingTo && <UpdateSheet space={publishingTo} report={report} onClose={() => setPublishingTo(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    published: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    pair: { flexDirection: 'row', gap: space.sm },
    grow: { flex: 1 },
});
