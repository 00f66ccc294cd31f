import { t } from 'i18next';
import { create } from 'zustand';
import { ATTENDANCE } from '@tcb/domain/attendance';
import { dateIn } from '@tcb/domain/dates';
import { attendanceApi } from '../../api/attendance';
import { send } from '../../api/http';
import { defineTracker } from '../../device/location';
import { storage } from '../../device/storage';
import { problemNamed } from '../../utils/attendanceWords';
import { resumeInBackground, useSession } from '../session';

const STORAGE_KEY = 'locationSharing';
const RETRY_MS = 50_000;

/**
 * The days that this device reports on, at most one a workspace: `{ workspaceId, recordId, date, timeZone, nextAt }`.
 * Only something done on this device starts one, so that a computer left at home never reports as its owner.
 */
export const useSharedDays = create(() => ({ days: [] }));

const sharedDays = () => useSharedDays.getState().days;

let restored;
const restore = () =>
    (restored ??= storage.read(STORAGE_KEY).then((days) => useSharedDays.setState({ days: days ?? [] })));

const tracker = defineTracker('location-sharing', report);

/** Starting and stopping take turns, so that a slow start cannot outlast the stop that follows it. */
let lastTurn = Promise.resolve();
function inTurn(step) {
    const turn = lastTurn.then(restore).then(step);
    lastTurn = turn.catch(() => {});
    return turn;
}

async function keep(days) {
    useSharedDays.setState({ days });
    if (days.length > 0) return storage.keep(STORAGE_KEY, days);
    await Promise.all([tracker.stop(), storage.remove([STORAGE_KEY])]);
}

/** Resolves with whether the system allowed it. */
const startTracker = () =>
    tracker.start({ title: t('attendance.notice.title'), body: t('attendance.notice.body') }).then(
        () => true,
        () => false,
    );

const keepOnly = (shouldStay) => inTurn(() => keep(sharedDays().filter(shouldStay)));

const isOver = (day) => dateIn(day.timeZone) > day.date;

const putOff = ({ recordId }, nextAt) =>
    inTurn(() => keep(sharedDays().map((day) => (day.recordId === recordId ? { ...day, nextAt } : day))));

async function ping(day, position) {
    try {
        await send(attendanceApi.ping(position), { workspaceId: day.workspaceId });
        await putOff(day, Date.now() + ATTENDANCE.pingEveryMs);
    } catch (error) {
        // The day was ended, or sharing turned off, somewhere else. A ping that only failed is not kept for later.
        if (error.isRefusal) await keepOnly(({ recordId }) => recordId !== day.recordId);
    }
}

/** The system offers positions far more often than they are wanted. */
async function report(readPosition) {
    await restore();
    if (sharedDays().length === 0 || sharedDays().some(isOver)) await keepOnly((day) => !isOver(day));
    // A clock that was set back must not silence the rest of the day.
    const isDue = ({ nextAt }) => Date.now() >= nextAt || nextAt - Date.now() > ATTENDANCE.pingEveryMs;
    const due = sharedDays().filter(isDue);
    if (due.length === 0) return;
    await Promise.all(due.map((day) => putOff(day, Date.now() + RETRY_MS)));
    if (!(await resumeInBackground())) return keepOnly(() => false);
    const position = await readPosition();
    const isStillShared = (day) => sharedDays().some(({ recordId }) => recordId === day.recordId);
    if (position) await Promise.all(due.filter(isStillShared).map((day) => ping(day, position)));
}

/** Sends `position` now, and another every ten minutes until the day ends. The app must be in front. */
export async function startSharing({ workspaceId, timeZone }, { id: recordId, date }, position) {
    const day = { workspaceId, recordId, date, timeZone, nextAt: Date.now() + RETRY_MS };
    await inTurn(async () => {
        if (!(await startTracker())) throw problemNamed('notSharing');
        await keep([...sharedDays().filter((other) => other.workspaceId !== workspaceId), day]);
    });
    await ping(day, position);
}

export const stopSharing = (workspaceId) => keepOnly((day) => day.workspaceId !== workspaceId);

/** Carries on after the app was closed. If the system no longer allows it, the device stops counting as sharing. */
export const resumeSharing = () =>
    inTurn(async () => {
        const days = sharedDays().filter((day) => !isOver(day));
        await keep(days.length > 0 && (await startTracker()) ? days : []);
    });

useSession.subscribe(({ account, isParked }, before) => {
    if (isParked && !before.isParked) {
        // The tab that took over carries on from the storage.
        inTurn(tracker.stop).then(() => (restored = null));
    }
    if (!before.account || account === before.account) return;
    keepOnly((day) => account?.workspaces.some(({ id }) => id === day.workspaceId)).catch(() => {});
});
