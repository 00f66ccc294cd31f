import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@tcb/domain/numbers';
import { formsApi } from '../../api/forms';
import { Button } from '../../components/Button';
import { useOne } from '../../hooks/useQuery';
import { useSpace } from '../../hooks/useSpaces';
import { FillSheet } from './filling/FillSheet';

/** An earlier answer as its field now takes it. A file belongs to one submission, and a signature to what it signed. */
const CARRIED = {
    text: (value) => value,
    number: formatNumber,
    date: (value) => value,
    choice: (value, options) => options.find((option) => option === value),
    multiChoice: (value, options) => options.filter((option) => value.includes(option)),
};

function carriedAnswers({ fields, values }, template) {
    const isAnswered = ({ key, type }) => key in values && fields.some((old) => old.key === key && old.type === type);
    return Object.fromEntries(
        template.fields
            .filter(isAnswered)
            .map(({ key, type, options }) => [key, CARRIED[type]?.(values[key], options)]),
    );
}

/** Starts a new submission from the answers of a rejected one, while its form can still be filled in there. */
export function Resubmit({ submission, onSubmitted }) {
    const { t } = useTranslation();
    const { templateId, spaceId } = submission;
    const template = useOne(formsApi.one(templateId)).record;
    const space = useSpace(spaceId).record;
    const [isFilling, setIsFilling] = useState(false);
    if (!template || (spaceId && (space?.archived || !template.spaceIds.includes(spaceId)))) return null;
    return (
        <>
            <Button icon="edit" title={t('forms.resubmit')} onPress={() => setIsFilling(true)} />
            {isFilling && (
                <FillSheet
                    template={template}
                    spaceId={spaceId ?? undefined}
                    answers={carriedAnswers(submission, template)}
                    onSubmitted={onSubmitted}
                    onClose={() => setIsFilling(false)}
                />
            )}
        </>
    );
}
