import { threadsApi } from '../api/threads';
import { newId } from '../device/ids';
import { entriesOf, recordsIn } from '../store/workspace/records';
import { useWorkspace } from './useWorkspace';

/** Returns a function that resolves with my direct thread with someone. Only a first one needs a connection. */
export function useDirectChat() {
    const { store, perform } = useWorkspace();
    return async (personId) =>
        recordsIn(entriesOf(store.getState(), 'thread')).find(
            ({ type, memberIds }) => type === 'direct' && memberIds.includes(personId),
        ) ?? perform(threadsApi.create({ id: newId(), type: 'direct', memberIds: [personId] }));
}
