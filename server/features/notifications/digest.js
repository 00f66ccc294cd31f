const MOST_LISTED = 20;

const REASONS = {
    direct: 'Direct message',
    mention: 'You were mentioned',
    reply: 'Reply to you',
    meeting: 'Video meeting',
    notice: 'Please confirm',
    reminder: 'Reminder',
    assignment: 'Assigned to you',
    event: 'Calendar event',
    approval: 'Approval',
    turn: 'Your turn',
    status: 'Status changed',
    comment: 'New comment',
    fileRequest: 'File request',
    fileVersion: 'New file',
    report: 'Progress report',
    update: 'Update',
    conflict: 'Edit replaced',
    siteRequest: 'From the website',
};

/** One plain-text mail for all that a member has missed. Its links open the right workspace first. */
export function digestOf(notifications, workspace, publicUrl) {
    const headline = ({ kind, title }) => `${REASONS[kind]}: ${title}`;
    const entry = (each) =>
        [headline(each), each.text, `${publicUrl}/inbox/${workspace.id}/${each.id}`].filter(Boolean).join('\n');
    const { length: count } = notifications;
    return {
        subject: `[${workspace.name}] ${count === 1 ? headline(notifications[0]) : `${count} unread notifications`}`,
        text: [
            ...notifications.slice(0, MOST_LISTED).map(entry),
            ...(count > MOST_LISTED ? [`And ${count - MOST_LISTED} more in your inbox.`] : []),
            `To stop these mails, turn Mail off at ${publicUrl}/profile/notifications`,
        ].join('\n\n'),
    };
}
