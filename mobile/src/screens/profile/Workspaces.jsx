import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { Glyph } from '../../components/Glyph';
import { LinkRow } from '../../components/LinkRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';
import { chooseWorkspace, leaveWorkspace } from '../../store/session';

export function Workspaces({ workspaces }) {
    const { t } = useTranslation();
    const { workspaceId } = useWorkspace();
    const leave = useAction(() => leaveWorkspace(workspaceId), {
        title: t('account.leaveTitle', { name: workspaces.find(({ id }) => id === workspaceId)?.name }),
        message: t('account.leaveWarning'),
        action: t('account.leave'),
        isDestructive: true,
    });
    return (
        <Section title={t('account.workspaces')}>
            <RowCard>
                {workspaces.map(({ id, name, isGuest }) => (
                    <Row
                        key={id}
                        icon="grid"
                        title={name}
                        detail={isGuest && t('members.guest')}
                        end={id === workspaceId && <Glyph name="check" />}
                        onPress={id === workspaceId ? undefined : () => chooseWorkspace(id)}
                    />
                ))}
                <LinkRow icon="plus" title={t('account.addWorkspace')} screen="NewWorkspace" />
                <Row
                    icon="user-x"
                    isDanger
                    title={t('account.leaveThis')}
                    disabled={leave.isBusy}
                    onPress={leave.onPress}
                />
            </RowCard>
        </Section>
    );
}
