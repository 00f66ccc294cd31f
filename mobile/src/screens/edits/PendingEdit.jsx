import { UnsentState } from '../../components/UnsentState';
import { useWrites } from '../../hooks/useRecords';

/** Says that a task or topic is not yet as the server has it. A refused edit is in `EditNotices` instead. */
export function PendingEdit({ id }) {
    const [write] = useWrites((each) => each.id === id && (each.creates || (each.kind === 'edit' && !each.failure)));
    return write ? <UnsentState write={write} /> : null;
}
