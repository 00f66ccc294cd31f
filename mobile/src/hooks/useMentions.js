import { useState } from 'react';
import { EVERYONE, mayMention, mentionableNames } from '@tcb/domain/mentions';
import { entriesOf, recordsIn } from '../store/workspace/records';
import { filterPeople } from '../utils/people';
import { useWorkspaceState } from './useWorkspace';

const MOST_SUGGESTIONS = 4;
const BEING_TYPED = /(^|[\s(])[@＠]([^\s@]{0,30})$/;

const namesByMembers = new WeakMap();

/** The names to highlight in a text, or null if it mentions nobody. */
export function useMentionableNames(text) {
    const members = useWorkspaceState((state) => mayMention(text) && entriesOf(state, 'member'));
    if (!members) return null;
    if (!namesByMembers.has(members)) namesByMembers.set(members, mentionableNames(recordsIn(members)));
    return namesByMembers.get(members);
}

/** How much of the end an edit left alone, which is where the caret now stands. */
function untouchedTail(before, after) {
    let length = 0;
    const most = Math.min(before.length, after.length);
    while (length < most && before[before.length - 1 - length] === after[after.length - 1 - length]) length++;
    return length;
}

/** Suggests `people` while an @name is being typed. Give the input the returned `onChangeText`. */
export function useMentionPicker(text, setText, people = []) {
    const [tail, setTail] = useState(null);
    const head = tail === null ? '' : text.slice(0, text.length - tail);
    const typed = head.match(BEING_TYPED)?.[2];
    const everyone = people.length > 1 ? [{ id: EVERYONE, displayName: EVERYONE }] : [];
    const candidates =
        typed === undefined ? [] : [...everyone, ...people.map(({ id, displayName }) => ({ id, displayName }))];
    const matches = filterPeople(candidates, typed ?? '');
    const startsAlike = ({ displayName }) => Number(displayName.toLowerCase().startsWith(typed.toLowerCase()));
    return {
        suggestions: matches.sort((a, b) => startsAlike(b) - startsAlike(a)).slice(0, MOST_SUGGESTIONS),
        onChangeText(next) {
            setTail(untouchedTail(text, next));
            setText(next);
        },
        pick({ displayName }) {
            setTail(null);
            setText(`${head.slice(0, head.length - typed.length)}${displayName} ${text.slice(head.length)}`);
        },
    };
}
