import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mayManageFile } from '@tcb/domain/files';
import { filesApi } from '../../../api/files';
import { AppText, Caption } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { space } from '../../../constants/theme';
import { useMemberName } from '../../../hooks/useMembers';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { showError } from '../../../utils/feedback';
import { AskApprovalSheet, DecisionSheet } from '../sheets/ApprovalSheets';
import { VersionSourceMenu } from '../sheets/FileMenu';
import { ApprovalLine, VersionHeading } from './VersionFacts';

function MyDecision({ approval, show }) {
    const { t } = useTranslation();
    const decide = (decision) => () => show(DecisionSheet, { approval, decision });
    return (
        <>
            <Caption>{t('files.askedBy', { name: useMemberName(approval.askedBy) })}</Caption>
            {Boolean(approval.message) && <AppText selectable>{approval.message}</AppText>}
            <View style={styles.buttons}>
                <Button
                    look="outline"
                    title={t('files.requestChanges')}
                    onPress={decide('changesRequested')}
                    style={styles.button}
                />
                <Button
                    icon="check"
                    title={t('files.approve', { number: approval.versionNumber })}
                    onPress={decide('approved')}
                    style={styles.button}
                />
            </View>
        </>
    );
}

/** The version that counts, where its approval stands, and what I can do about it. */
export function CurrentVersion({ library: { may }, file, history, show }) {
    const { t } = useTranslation();
    const { perform, memberId, isGuest } = useWorkspace();
    const number = file.versionNumber;
    const isOfIt = ({ versionNumber }) => versionNumber === number;
    const version = history?.versions.find(isOfIt) ?? { sizeBytes: file.sizeBytes, createdAt: file.updatedAt };
    const approvals = history?.approvals.filter(isOfIt) ?? [];
    const mine = approvals.find(({ approverId, state }) => may(() => approverId === memberId && state === 'pending'));
    const canManage = may(mayManageFile, file);
    const canAsk = canManage && !isGuest && Boolean(history);
    const canReplace = canManage && !file.sourceId;
    const cancel = ({ id }) => perform(filesApi.cancelApproval(id)).catch(showError);

    return (
        <Card>
            <VersionHeading title={t('files.current', { number })} version={version} approval={file.approval} />
            {Boolean(version.note) && <AppText selectable>{version.note}</AppText>}
            {mine && <MyDecision approval={mine} show={show} />}
            {approvals
                .filter((approval) => approval !== mine)
                .map((approval) => (
                    <ApprovalLine
                        key={approval.id}
                        approval={approval}
                        onCancel={canAsk ? () => cancel(approval) : undefined}
                    />
                ))}
            {!mine && (canAsk || canReplace) && (
                <View style={styles.buttons}>
                    {canReplace && (
                        <Button
                            look="outline"
                            title={t('files.newVersionShort')}
                            onPress={() => show(VersionSourceMenu, { file })}
                            style={styles.button}
                        />
                    )}
                    {canAsk && (
                        <Button
                            look={file.approval ? 'tinted' : 'primary'}
                            title={t('files.askApproval')}
                            onPress={() => show(AskApprovalSheet, { file, history })}
                            style={styles.button}
                        />
                    )}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
    button: { flexGrow: 1, paddingHorizontal: space.md },
});
