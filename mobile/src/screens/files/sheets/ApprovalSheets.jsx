import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { approvalAskSchema, decisionSchema } from '@tcb/domain/schemas/files';
import { filesApi } from '../../../api/files';
import { FormSheet } from '../../../components/forms/FormSheet';
import { PeopleField } from '../../../components/forms/PeopleField';
import { TextField } from '../../../components/forms/TextField';
import { useActiveMembers } from '../../../hooks/useMembers';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useSpaces, useWithSpaceNames } from '../../../hooks/useSpaces';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** A revision usually goes back to those who were asked about the version before. `approvals` come newest first. */
function askedLastTime(approvals, versionNumber) {
    const lastAsked = approvals[0]?.versionNumber;
    const earlier = approvals.filter((approval) => approval.versionNumber === lastAsked && lastAsked < versionNumber);
    return earlier.map(({ approverId }) => approverId);
}

/** Those in the file's own place, and the guests of its shares, who are each asked in their space. */
export function AskApprovalSheet({ library: { home, spaceId }, file, history: { shares, approvals }, onClose }) {
    const { t } = useTranslation();
    const { perform, memberId } = useWorkspace();
    const spaces = useSpaces().items;
    const { versionNumber } = file;
    const fileIdOf = useMemo(() => {
        const guestsOf = (share) => spaces.find((space) => space.id === share.containerId && !space.archived)?.guestIds;
        const current = shares.filter((share) => share.versionNumber === versionNumber);
        return new Map([
            ...current.flatMap((share) => (guestsOf(share) ?? []).map((id) => [id, share.id])),
            ...home.memberIds.filter((id) => id !== memberId).map((id) => [id, file.id]),
        ]);
    }, [spaces, shares, home, file.id, versionNumber, memberId]);
    const people = useActiveMembers()
        .filter(({ id }) => fileIdOf.has(id))
        .sort((a, b) => b.isGuest - a.isGuest);

    const askedBefore = askedLastTime(approvals, versionNumber);
    const approverIds = people.map(({ id }) => id).filter((id) => askedBefore.includes(id));

    const form = useSchemaForm(approvalAskSchema, { versionNumber, approverIds, message: '' }, async (values) => {
        for (const fileId of new Set(values.approverIds.map((id) => fileIdOf.get(id)))) {
            const askedThere = values.approverIds.filter((id) => fileIdOf.get(id) === fileId);
            await perform(filesApi.askApproval(fileId, { ...values, approverIds: askedThere }));
        }
        onClose();
    });
    return (
        <FormSheet
            title={t('files.askTitle', { number: versionNumber })}
            form={form}
            action={t('files.ask')}
            onClose={onClose}
        >
            <PeopleField
                name="approverIds"
                label={t('files.approvers')}
                people={useWithSpaceNames(people)}
                hint={!spaceId && shares.length === 0 && t('files.shareToAsk')}
                emptyHint={t('files.nobodyToAsk')}
            />
            <TextField
                name="message"
                label={t('files.message')}
                hint={people.some(({ isGuest }) => isGuest) && t('files.messageHint')}
                multiline
            />
        </FormSheet>
    );
}

/** Never queued: a decision must meet the version that the person saw. */
export function DecisionSheet({ approval, decision, onClose }) {
    const { t } = useTranslation();
    const { perform } = useWorkspace();
    const number = approval.versionNumber;
    const isApproval = decision === 'approved';
    const form = useSchemaForm(decisionSchema, { decision, comment: '' }, (values) =>
        perform(filesApi.decide(approval.id, values)).then(onClose),
    );
    return (
        <FormSheet
            title={t(isApproval ? 'files.approveTitle' : 'files.changesTitle', { number })}
            form={form}
            action={t(isApproval ? 'files.approveTitle' : 'common.send', { number })}
            onClose={onClose}
        >
            <TextField
                name="comment"
                label={t(isApproval ? 'files.comment' : 'files.whatToChange')}
                hint={t('files.decisionStays')}
                multiline
            />
        </FormSheet>
    );
}
