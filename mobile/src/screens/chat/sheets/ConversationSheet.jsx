import { useRecord } from '../../../hooks/useRecords';
import { NewTopicSheet } from '../../topics/NewTopicSheet';
import { ConversationMenu } from './ConversationMenu';
import { ForwardSheet } from './ForwardSheet';
import { MeetingSheet } from './MeetingSheet';
import { MessageMenu } from './MessageMenu';
import { ConfirmationsSheet, ReactionsSheet, ReadersSheet } from './PeopleSheets';
import { EditSheet, NoticeSheet } from './WritingSheets';

const SHEETS = {
    menu: MessageMenu,
    edit: EditSheet,
    forward: ForwardSheet,
    readers: ReadersSheet,
    reactions: ReactionsSheet,
    confirmations: ConfirmationsSheet,
    topic: ({ message, onClose }) => <NewTopicSheet fromMessage={message} onClose={onClose} />,
    threadMenu: ConversationMenu,
    notice: NoticeSheet,
    meeting: MeetingSheet,
};

/** The one sheet that is open over a thread, with its message kept up to date. */
export function ConversationSheet({ name, message: asOpened, ...props }) {
    const cached = useRecord('message', asOpened?.id);
    // A notice comes with its thread, and may be older than the messages that the cache holds.
    const message = cached ?? props.thread.notices.find(({ id }) => id === asOpened?.id) ?? asOpened;
    const OpenSheet = SHEETS[name];
    return message?.deletedAt ? null : <OpenSheet message={message} {...props} />;
}
