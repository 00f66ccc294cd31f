// Which queued write goes next. Uploads have a lane of their own, so a write may pass one that it has no part in.

export const isUpload = (write) => write.kind === 'upload';

const refersTo = ({ id, needs = [], path = '', body, fields }, recordId) =>
    Boolean(recordId) &&
    [id, ...needs, ...path.split('/'), ...Object.values({ ...body, ...fields })].includes(recordId);

/** Whether `write` has no meaning without the record that `earlier` creates. */
export const dependsOn = (write, earlier) => Boolean(earlier.creates) && refersTo(write, earlier.id);

const placeOf = ({ body, path }) => body?.threadId ?? path;

const isRemark = ({ type }) => type === 'message' || type === 'comment';

function mustFollow(write, earlier, keepsRemarksInOrder) {
    if (dependsOn(write, earlier) || (write.id && write.id === earlier.id)) return true;
    if (write.type !== earlier.type || placeOf(write) !== placeOf(earlier)) return false;
    // A task's latest report is the one that counts.
    return write.type === 'taskReport' || (keepsRemarksInOrder && isRemark(write));
}

/** The first write that `isInLane` and need not wait for an earlier one. */
export function nextInLane(writes, isInLane, keepsRemarksInOrder) {
    const ahead = [];
    for (const write of writes) {
        if (write.failure) continue;
        if (isInLane(write) && !ahead.some((earlier) => mustFollow(write, earlier, keepsRemarksInOrder))) return write;
        ahead.push(write);
    }
    return null;
}
