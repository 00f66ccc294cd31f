import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/Labelled';
import { useAction } from '../../hooks/useAction';
import { messageOf } from '../../utils/feedback';

/** Stands for the comments that are not loaded: all of them at first, and then those of earlier pages. */
export function EarlierComments({ comments }) {
    const { t } = useTranslation();
    const loadMore = useAction(comments.loadMore);
    if (!comments.isLoaded) return <Awaiting query={comments} />;
    return (
        <>
            <Button look="tinted" icon="chevrons-up" title={t('topics.showEarlier')} {...loadMore} />
            <FieldError message={comments.error && messageOf(comments.error)} />
        </>
    );
}
