import { useTranslation } from 'react-i18next';
import { isAdmin } from '@tcb/domain/access';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';

export function MemberPill({ member }) {
    const { t } = useTranslation();
    if (member.leftAt) return <Pill label={t('members.left')} tone={tones.amber} />;
    if (!member.active) return <Pill label={t('members.deactivated')} tone={tones.red} />;
    if (member.isGuest) return <Pill label={t('members.guest')} tone={tones.violet} />;
    return (
        <Pill label={t('members.level', { level: member.level })} tone={isAdmin(member) ? tones.blue : tones.grey} />
    );
}

/** `placement` comes from `usePlacements`. */
export function MemberRow({ member, placement, onPress }) {
    return (
        <Row
            start={<Avatar name={member.displayName} />}
            title={member.displayName}
            detail={[placement, member.email].filter(Boolean).join(' · ')}
            end={<MemberPill member={member} />}
            onPress={onPress}
        />
    );
}
