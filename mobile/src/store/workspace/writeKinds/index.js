import { chatKinds } from './chat';
import { editKinds } from './edits';
import { fileKinds } from './files';
import { statusKinds } from './status';
import { taskKinds } from './tasks';
import { topicKinds } from './topics';

/** What a queued write does, unless its `kind` says otherwise. */
const usual = {
    /** The record as it will be. */
    overlay: (record, write) => ({ ...record, ...write.patch }),
    /** Resolves with `{ data, at }`. A kind that can settle a 409 does so here. */
    send: (workspace, write) => workspace.send(write),
    /** This write, given the `record` with which an earlier write to it was acknowledged. */
    rebase: (write) => write,
    /** Called with the write once it has been acknowledged or discarded. */
    cleanUp() {},
    /** A later one to the same path replaces an earlier one, and a refusal is dropped without a word. */
    isBookkeeping: false,
};

const KINDS = { ...chatKinds, ...editKinds, ...fileKinds, ...statusKinds, ...taskKinds, ...topicKinds };

export const kindOf = (write) => ({ ...usual, ...KINDS[write.kind] });
