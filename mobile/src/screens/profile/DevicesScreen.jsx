import { useTranslation } from 'react-i18next';
import { accountApi } from '../../api/account';
import { send } from '../../api/http';
import { Awaiting } from '../../components/Awaiting';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Page, PageScroll } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useAnswer } from '../../hooks/useQuery';
import { calendarDate, timeOfDay } from '../../utils/dates';

const AT_A_DESK = / on (?!Android|iOS)/;

function DeviceRow({ device: { id, name, lastSeenAt, isThisOne }, onRevoked }) {
    const { t } = useTranslation();
    const revoke = useAction(() => send(accountApi.revokeDevice(id)).then(onRevoked), {
        title: t('account.revokeTitle', { name }),
        message: t('account.revokeWarning'),
        action: t('account.signOut'),
        isDestructive: true,
    });
    return (
        <Row
            icon={AT_A_DESK.test(name) ? 'monitor' : 'smartphone'}
            lines={2}
            title={name}
            detail={t('account.lastSeen', { date: calendarDate(lastSeenAt), time: timeOfDay(lastSeenAt) })}
            end={
                isThisOne ? (
                    <Pill label={t('account.thisDevice')} tone={tones.green} />
                ) : (
                    <Button
                        look="danger"
                        title={t('account.signOut')}
                        label={t('account.revoke', { name })}
                        {...revoke}
                    />
                )
            }
        />
    );
}

export function DevicesScreen() {
    const { t } = useTranslation();
    const devices = useAnswer(accountApi.devices());
    return (
        <Page title={t('account.devices')}>
            {devices.answer ? (
                <PageScroll>
                    <RowCard>
                        {devices.answer.items.map((device) => (
                            <DeviceRow key={device.id} device={device} onRevoked={devices.reload} />
                        ))}
                    </RowCard>
                </PageScroll>
            ) : (
                <Awaiting query={devices} />
            )}
        </Page>
    );
}
