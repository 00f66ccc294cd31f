import { CommentMenu } from './CommentMenu';
import { CommentSheet } from './CommentSheet';
import { ReceiptsSheet } from './ReceiptsSheet';
import { TopicMenu } from './TopicMenu';
import { TopicPlanSheet } from './TopicPlanSheet';
import { TopicSheet } from './TopicSheet';

const SHEETS = {
    topicMenu: TopicMenu,
    topicEditor: TopicSheet,
    topicPlan: TopicPlanSheet,
    commentMenu: CommentMenu,
    commentEditor: CommentSheet,
    receipts: ReceiptsSheet,
};

/** The one sheet that is open over a topic. They live here, since the list recycles its rows. */
export function TopicSheets({ sheet: { name, ...details }, setSheet, ...props }) {
    const Open = SHEETS[name];
    return <Open {...props} {...details} openSheet={setSheet} onClose={() => setSheet(null)} />;
}
