import { useTranslation } from 'react-i18next';
import { isAdmin } from '@tcb/domain/access';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';

export function MemberRow({ member, onPress }) {
    const { t } = useTranslation();
    const standing = member.active
        ? { label: t('members.level', { level: member.level }), tone: isAdmin(member) ? tones.blue : tones.grey }
        : { label: t('members.deactivated'), tone: tones.red };
    return (
        <Row
            start={<Avatar name={member.displayName} />}
            title={member.displayName}
            detail={member.email}
            end={<Pill {...standing} />}
            onPress={onPress}
        />
    );
}
