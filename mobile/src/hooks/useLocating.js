import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLocation } from '../device/location';
import { readPermission, usePermission } from '../store/location/permission';
import { announce, messageOf } from '../utils/feedback';

export function useIsLocationDenied() {
    useEffect(() => {
        readPermission();
        return deviceLocation.onPermissionChance(readPermission);
    }, []);
    return usePermission((permission) => permission.isDenied);
}

/**
 * For work whose failure must stay on screen until the next try. `run(work)` starts it. A denied permission
 * is not among the failures, since `useIsLocationDenied` tells of it.
 */
export function useAttempt() {
    const { t } = useTranslation();
    const [{ isBusy, failure, code }, setStatus] = useState({});
    const wordsFor = (error) => (error.problem ? t(`attendance.problems.${error.problem}`) : messageOf(error));
    async function run(work) {
        setStatus({ isBusy: true });
        try {
            await work();
            setStatus({});
        } catch (error) {
            setStatus({ failure: error.problem === 'denied' ? null : wordsFor(error), code: error.code });
            if (error.problem !== 'denied') announce(wordsFor(error));
        }
    }
    return { run, isBusy, failure, code };
}
