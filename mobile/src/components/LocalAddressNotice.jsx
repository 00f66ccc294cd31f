import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

const ON_THIS_COMPUTER = /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])[:/]/;

/** Warns whoever is about to hand `url` out, if nobody else could open it. A new server's addresses are like that. */
export function LocalAddressNotice({ url }) {
    const { t } = useTranslation();
    if (!ON_THIS_COMPUTER.test(url)) return null;
    return <Notice icon="info" title={t('common.localAddressTitle')} message={t('common.localAddress')} />;
}
