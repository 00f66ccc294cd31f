import { whoElseMayPress } from '@tcb/domain/status';
import { Caption } from '../AppText';

/** Tells staff who may press the next buttons that they may not. */
export function ForOthersNote({ context }) {
    const note = context && !context.viewer.isGuest && whoElseMayPress(context);
    return note ? <Caption>{note}</Caption> : null;
}
