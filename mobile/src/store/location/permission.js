import { create } from 'zustand';
import { deviceLocation } from '../../device/location';
import { problemNamed } from '../../utils/attendanceWords';

/** `wasRefused` stands for a "no" that the system does not remember, as when it would ask once more. */
export const usePermission = create(() => ({ isDenied: false, wasRefused: false }));

const { getState, setState } = usePermission;

/** It never asks. */
export async function readPermission() {
    const permission = await deviceLocation.permission();
    const wasRefused = permission === 'unasked' && getState().wasRefused;
    setState({ wasRefused, isDenied: wasRefused || permission === 'denied' });
}

/** Where the device is, asking for permission if need be. A failure has the `problem` that the device named. */
export async function locate() {
    const { position, problem } = await deviceLocation.read();
    setState({ isDenied: problem === 'denied', wasRefused: problem === 'denied' });
    if (problem) throw problemNamed(problem);
    return position;
}

/** Whatever they choose there counts when they come back. */
export function openLocationSettings() {
    setState({ wasRefused: false });
    return deviceLocation.openSettings();
}
