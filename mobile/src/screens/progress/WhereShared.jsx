import { useTranslation } from 'react-i18next';
import { SharedBanner } from '../../components/SharedBanner';
import { useSpaces } from '../../hooks/useSpaces';

export function WhereShared({ spaceIds }) {
    const { t } = useTranslation();
    const known = useSpaces().items.filter(({ id }) => spaceIds.includes(id));
    const count = spaceIds.length - known.length;
    const names = [...known.map(({ name }) => name), ...(count > 0 ? [t('progress.otherSpaces', { count })] : [])];
    return <SharedBanner text={t('progress.sharedWith', { names: names.join(', ') })} />;
}
