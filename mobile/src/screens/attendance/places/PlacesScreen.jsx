import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Page';
import { Prompt } from '../../../components/Prompt';
import { tones } from '../../../constants/theme';
import { useIsManager, useViewer } from '../../../hooks/useViewer';
import { PlacesPane } from './PlacesPane';

export function PlacesScreen({ route: { params } }) {
    const { t } = useTranslation();
    const viewer = useViewer();
    const isManager = useIsManager();
    return (
        <Page title={t('attendance.places.title')}>
            {isManager && <PlacesPane addsMe={params?.addsMe} />}
            {viewer && !isManager && (
                <Prompt icon="lock" tone={tones.grey} title={t('attendance.places.managersOnly')} />
            )}
        </Page>
    );
}
