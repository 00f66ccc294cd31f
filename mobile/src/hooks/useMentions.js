import { useState } from 'react';
import { EVERYONE, mayMention, mentionableNames } from '@tcb/domain/mentions';
import { takesEnter } from '../device/inputs';
import { entriesOf, recordsIn } from '../store/workspace/records';
import { plainKeyOf } from '../utils/keys';
import { filterPeople } from '../utils/people';
import { useWorkspace, useWorkspaceState } from './useWorkspace';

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

/** Everyone comes last, so that a hasty Enter never alerts the whole chat. */
function suggestionsFor(typed, people) {
    const startsAlike = ({ displayName }) => Number(displayName.toLowerCase().startsWith(typed.toLowerCase()));
    const everyone = people.length > 1 ? [{ id: EVERYONE, displayName: EVERYONE }].filter(startsAlike) : [];
    // Without their addresses, which would match where the name does not.
    const named = people.map(({ id, displayName }) => ({ id, displayName }));
    const matches = filterPeople(named, typed).sort((a, b) => startsAlike(b) - startsAlike(a));
    return typed.toLowerCase() === EVERYONE && everyone.length > 0
        ? [...everyone, ...matches].slice(0, MOST_SUGGESTIONS)
        : [...matches.slice(0, MOST_SUGGESTIONS - everyone.length), ...everyone];
}

/**
 * Suggests `people`, other than the writer, while an @name is being typed.
 * Give the input `onChangeText`, and its keys to `takesKey` first.
 */
export function useMentionPicker(text, setText, people = []) {
    const { memberId } = useWorkspace();
    const [tail, setTail] = useState(null);
    const [place, setPlace] = useState(0);
    const head = tail === null ? '' : text.slice(0, text.length - tail);
    const typed = head.match(BEING_TYPED)?.[2];
    const isOther = ({ id }) => id !== memberId;
    const suggestions = typed === undefined ? [] : suggestionsFor(typed, people.filter(isOther));
    const chosen = suggestions[place] ?? suggestions[0];

    function pick({ displayName }) {
        setTail(null);
        setText(`${head.slice(0, head.length - typed.length)}${displayName} ${text.slice(head.length)}`);
    }

    const move = (by) => setPlace((place + by + suggestions.length) % suggestions.length);
    const keys = {
        ArrowDown: () => move(1),
        ArrowUp: () => move(-1),
        Tab: () => pick(chosen),
        Escape: () => setTail(null),
    };

    return {
        suggestions,
        chosen,
        pick,
        onChangeText(next) {
            setTail(untouchedTail(text, next));
            setPlace(0);
            setText(next);
        },
        takesKey(event) {
            const act = chosen && (takesEnter(event) ? keys.Tab : keys[plainKeyOf(event)]);
            if (!act) return false;
            event.preventDefault();
            act();
            return true;
        },
    };
}
