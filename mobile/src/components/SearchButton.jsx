import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../hooks/useLayout';
import { RoundButton } from './RoundButton';

/** For a header's `actions`. */
export function SearchButton() {
    const { t } = useTranslation();
    const openScreen = useOpenScreen();
    return <RoundButton icon="search" label={t('search.title')} onPress={() => openScreen('Search')} />;
}
