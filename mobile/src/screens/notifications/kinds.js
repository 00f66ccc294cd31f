import { tones } from '../../constants/theme';

export const KIND_LOOKS = {
    direct: { icon: 'message-circle', tone: tones.blue },
    mention: { icon: 'at-sign', tone: tones.blue },
    reply: { icon: 'corner-up-left', tone: tones.blue },
    meeting: { icon: 'video', tone: tones.blue },
    notice: { icon: 'flag', tone: tones.red },
    reminder: { icon: 'clock', tone: tones.amber },
    assignment: { icon: 'check-square', tone: tones.green },
    event: { icon: 'calendar', tone: tones.green },
    approval: { icon: 'thumbs-up', tone: tones.amber },
    turn: { icon: 'corner-down-right', tone: tones.amber },
    status: { icon: 'git-commit', tone: tones.teal },
    comment: { icon: 'message-square', tone: tones.blue },
    fileRequest: { icon: 'upload', tone: tones.pink },
    fileVersion: { icon: 'file', tone: tones.pink },
    report: { icon: 'trending-up', tone: tones.green },
    update: { icon: 'refresh-cw', tone: tones.teal },
    conflict: { icon: 'git-merge', tone: tones.red },
    siteRequest: { icon: 'shopping-bag', tone: tones.green },
};

/** Guests have no chat, calendar or website desk. */
export const STAFF_KINDS = ['direct', 'reply', 'meeting', 'notice', 'event', 'siteRequest'];
