import { whoseTurn } from '@tcb/domain/status';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Quote } from '../Quote';

/** The note of the press that made it my turn. In the history, it may be far below the buttons that answer it. */
export function NoteForMe({ item, button }) {
    const { memberId } = useWorkspace();
    const entry = useRecord('statusChange', item.statusChangeId);
    const isForMe = entry?.note && entry.byId !== memberId && whoseTurn(item, button).includes(memberId);
    return isForMe ? <Quote quote={{ senderId: entry.byId, text: entry.note }} lines={6} /> : null;
}
