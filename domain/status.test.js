import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_PERMISSIONS } from './access.js';
import { buttonSchema } from './schemas/status.js';
import {
    hasRules,
    isStuck,
    likeliestStep,
    NO_RULES,
    refusePress,
    setWarnings,
    whoElseMayPress,
    whoseTurn,
} from './status.js';

const button = (id, fields) => ({ id, label: id, isDone: false, ...NO_RULES, ...fields });
const person = (id, level, isGuest = false) => ({ id, level, isGuest, permissions: DEFAULT_PERMISSIONS });

const PEOPLE = [
    person('author', 1),
    person('owner', 1),
    person('bystander', 4),
    person('editor', 5),
    person('admin', 10),
    person('guest', 10, true),
];

const TOPIC = { statusId: 'a', authorId: 'author', requesterId: 'author', ownerId: 'owner' };

function ruleBroken(viewer, rules, { type = 'topic', item = TOPIC, from, ...press } = {}) {
    const set = { buttons: [button('a', from), button('b', rules)] };
    return refusePress({ viewer, type, item, set }, { statusId: 'b', ...press })?.rule;
}

const whoMay = (rules, options) => PEOPLE.filter((each) => !ruleBroken(each, rules, options)).map(({ id }) => id);

test('who may press', () => {
    assert.deepEqual(whoMay({}), ['author', 'owner', 'editor', 'admin']);
    assert.deepEqual(whoMay({ who: 'team' }), ['author', 'owner', 'bystander', 'editor', 'admin']);
    assert.deepEqual(whoMay({ who: 'owner' }), ['owner']);
    assert.deepEqual(whoMay({ who: 'requester' }), ['author']);
    assert.deepEqual(whoMay({ who: 'level', minLevel: 5 }), ['editor', 'admin']);
    assert.deepEqual(whoMay({ who: 'guests' }), ['guest']);
});

test('on a request written for a guest, the guest is the requester and its author stays involved', () => {
    const request = { item: { ...TOPIC, requesterId: 'guest' } };
    assert.deepEqual(whoMay({ who: 'requester' }, request), ['guest']);
    assert.deepEqual(whoMay({}, request), ['author', 'owner', 'editor', 'admin', 'guest']);
});

test("a task's assignees stand in for the owner, and its edit right for the topic's", () => {
    const task = { type: 'task', item: { statusId: 'a', createdBy: 'admin', assigneeIds: ['owner', 'guest'] } };
    assert.deepEqual(whoMay({}, task), ['owner', 'bystander', 'editor', 'admin', 'guest']);
    assert.deepEqual(whoMay({ who: 'owner' }, task), ['owner', 'guest']);
    assert.deepEqual(whoseTurn(task.item, { turn: 'owner' }), ['owner', 'guest']);
    assert.deepEqual(whoseTurn(task.item, { turn: 'requester' }), ['admin']);
});

test('what a press needs, even from an admin', () => {
    const admin = PEOPLE[4];
    assert.equal(ruleBroken(admin, {}, { from: { nextIds: [] } }), 'next');
    assert.equal(ruleBroken(admin, {}, { statusId: 'elsewhere' }), 'set');
    assert.equal(ruleBroken(admin, { needsNote: true }, { note: ' \n' }), 'note');
    for (const mime of ['application/pdf', 'image/svg+xml']) {
        assert.equal(ruleBroken(admin, { needsPhoto: true }, { attachments: [{ mime }] }), 'photo');
    }
    const evidence = { note: 'Done', attachments: [{ mime: 'image/jpeg' }] };
    assert.equal(ruleBroken(admin, { needsNote: true, needsPhoto: true }, evidence), undefined);
});

test('closed buttons are explained together where the same people may press them', () => {
    const managers = { who: 'level', minLevel: 7 };
    const buttons = [
        button('a'),
        button('b', managers),
        button('c', { who: 'owner' }),
        button('d', managers),
        button('e'),
    ];
    assert.equal(
        whoElseMayPress({ viewer: PEOPLE[0], type: 'topic', item: TOPIC, set: { buttons } }),
        'Only level 7 and above may press “b” or “d”. Only the owner may press “c”.',
    );
});

test('the nearest step without a note is the likeliest, but no outcome of a decision is', () => {
    const likeliest = (...choices) =>
        likeliestStep(
            choices.map((each, place) => ({ ...each, order: place + 1 })),
            { order: 0 },
        )?.id;
    const [doing, ask] = [button('doing'), button('ask', { needsNote: true })];
    const [sage, green] = [button('sage', { isDone: true }), button('green', { isDone: true })];
    assert.deepEqual(
        [likeliest(ask, doing, sage), likeliest(ask), likeliest(ask, sage), likeliest(sage, green)],
        ['doing', 'ask', 'sage', undefined],
    );
});

test('a button is plain until it has a rule, whatever its wording', () => {
    const parsed = (fields) => buttonSchema.parse({ label: 'A', color: ' f00 ', ...fields });
    assert.equal(parsed().color, '#FF0000');
    assert.deepEqual([parsed({ guestLabel: 'B' }), parsed({ nextIds: [] })].map(hasRules), [false, true]);
});

test('an item is stuck once it has stayed longer than its button allows', () => {
    const item = { statusAt: '2027-03-01T09:00:00.000Z' };
    const at = (instant, stuckAfterHours) => isStuck(item, { stuckAfterHours }, Date.parse(instant));
    assert.deepEqual(
        [at('2027-03-02T09:00Z', 24), at('2027-03-02T09:01Z', 24), at('2030-01-01', null)],
        [false, true, false],
    );
});

test('the editor warns of a button that cannot be reached or left', () => {
    const warnings = (...buttons) =>
        setWarnings({ buttons, startId: 'a' }).map((warning) => `${warning.kind} ${warning.button?.id ?? ''}`.trim());
    assert.deepEqual(warnings(button('a'), button('b', { isDone: true, nextIds: [] })), []);
    assert.deepEqual(
        warnings(
            button('a', { nextIds: ['b'] }),
            button('b', { nextIds: ['b'] }),
            button('c', { nextIds: ['d'] }),
            button('d', { nextIds: ['c'] }),
        ),
        ['unreachable c', 'unreachable d', 'deadEnd b', 'neverDone'],
    );
});
