import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, tones } from '../constants/theme';
import { useRecord } from '../hooks/useRecords';
import { Pill } from './Pill';

/** Goes beside a name. Given a `memberId`, it shows only if that member is a guest. */
export function GuestBadge({ memberId }) {
    const { t } = useTranslation();
    const member = useRecord('member', memberId);
    if (memberId !== undefined && !member?.isGuest) return null;
    return <Pill label={t('spaces.guest')} tone={tones.violet} style={styles.badge} />;
}

const styles = StyleSheet.create({
    badge: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
});
