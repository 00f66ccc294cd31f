import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { PRESSERS } from '@tcb/domain/status';
import { placeOf } from '../../../testing/topics.js';

// A step holds only numbers and flags. They pick from whatever exists when its turn comes.

const any = fc.nat(59);
const mostly = fc.nat(4).map(Boolean);
const rarely = mostly.map((flag) => !flag);
const at = (list, index) => list[index % list.length];

const rules = fc.record({
    who: fc.oneof(fc.constant('involved'), fc.constantFrom(...PRESSERS)),
    minLevel: fc.constantFrom(3, 7),
    needsNote: rarely,
    needsPhoto: rarely,
    next: fc.option(fc.array(any, { minLength: 1, maxLength: 3 }), { freq: 2 }),
});

const setOf = (state, item) => state.sets.get(item.statusSetId);
const mastersOf = (state) => [...state.sets.values()].filter((set) => !set.topicId);
const topicsOf = (state) => state.items.filter((item) => item.type === 'topic');

const mapping = (from, to, pick) => Object.fromEntries(from.map(({ id }, index) => [id, at(to, pick + index).id]));

const newButton = () => ({ id: randomUUID(), label: randomUUID(), color: '#3B82F6' });

function pressFields(state, item, step) {
    const other = at(at(mastersOf(state), step.button).buttons, step.button);
    const button = step.isInSet ? at(setOf(state, item)?.buttons ?? [other], step.button) : other;
    return {
        statusId: button.id,
        fromStatusId: item.statusId ?? other.id,
        statusVersion: item.statusVersion + (step.isFresh ? 0 : 1),
        note: step.hasNote ? 'Because' : '',
    };
}

const pressing = { person: any, item: any, button: any, isInSet: mostly, isFresh: mostly, hasNote: fc.boolean() };

/**
 * Each kind has its `weight`, its `fields`, and `plan(world, state, step)`, which gives the `call` to make.
 * `may` says what the call may do to an item; `press` and `item` say which press it is.
 */
export const KINDS = {
    press: {
        weight: 12,
        fields: { ...pressing, hasPhoto: fc.boolean() },
        async plan(world, state, step, person) {
            const item = at(state.items, step.item);
            const attachmentIds = step.hasPhoto ? [await world.photoOf(person)] : [];
            const press = { ...pressFields(state, item, step), attachmentIds };
            return { call: ['POST', `${item.path}/status`, press], may: 'press', item, press };
        },
    },
    moveOnBoard: {
        weight: 2,
        fields: pressing,
        plan(world, state, step) {
            const item = at(topicsOf(state), step.item);
            const { statusId, note, ...seen } = pressFields(state, item, step);
            const call = ['POST', '/board/moves', { statusId, note, topics: [{ id: item.id, ...seen }] }];
            return { call, may: 'press', item, press: { statusId, note, ...seen } };
        },
    },
    editTask: {
        weight: 2,
        fields: pressing,
        plan(world, state, step) {
            const item = at(
                state.items.filter(({ type }) => type === 'task'),
                step.item,
            );
            const { statusId } = pressFields(state, item, step);
            return { call: ['PATCH', item.path, { statusId }], may: 'edit', item, press: { statusId } };
        },
    },
    undo: {
        weight: 4,
        fields: { person: any, item: any, isLatest: mostly },
        plan(world, state, step, person) {
            const latest = step.isLatest && state.items.find(({ id }) => id === world.latest?.itemId);
            const item = latest || at(state.items, step.item);
            return {
                call: ['POST', `${item.path}/status/undo`, {}],
                may: 'undo',
                item,
                person: latest && step.person % 3 ? world.latest.person : person,
            };
        },
    },
    post: {
        weight: 2,
        fields: { person: any, place: any, button: any },
        plan(world, state, { place, button }) {
            const container = at(state.containers, place);
            const statusId = at(setOf(state, container).buttons, button).id;
            return { call: ['POST', '/topics', { ...placeOf(container), title: 'New', statusId }] };
        },
    },
    editSet: {
        weight: 5,
        fields: { set: any, button: any, rules, drops: fc.boolean(), adds: fc.boolean(), reassigns: mostly },
        plan({ admin }, state, { rules: { next, ...fields }, ...step }) {
            const set = at([...state.sets.values()], step.set);
            const dropped = step.drops && set.buttons.length > 1 ? [at(set.buttons, step.button)] : [];
            const kept = [
                ...set.buttons.filter((each) => !dropped.includes(each)),
                ...(step.adds ? [newButton()] : []),
            ];
            const buttons = kept.map((button) =>
                button === at(kept, step.button)
                    ? { ...button, ...fields, nextIds: next?.map((index) => at(kept, index).id) }
                    : { ...button, nextIds: button.nextIds?.filter((id) => id !== dropped[0]?.id) },
            );
            const reassign = step.reassigns ? mapping(dropped, kept, step.set) : {};
            return {
                call: ['PATCH', `/status-sets/${set.id}`, { buttons, reassign }],
                may: 'reassign',
                reassign,
                person: admin,
            };
        },
    },
    replaceSet: {
        weight: 3,
        fields: { place: any, set: any, deletes: rarely, reassigns: mostly },
        plan({ admin }, state, step) {
            const container = at(state.containers, step.place);
            const [from, to] = [setOf(state, container), at(mastersOf(state), step.set)];
            const reassign = step.reassigns ? mapping(from.buttons, to.buttons, step.set) : {};
            const call = step.deletes
                ? ['DELETE', `/status-sets/${from.id}`, { replacementId: to.id, reassign }]
                : ['PATCH', container.path, { statusSetId: to.id, reassign }];
            return { call, may: 'reassign', reassign, person: admin };
        },
    },
    switchSet: {
        weight: 2,
        fields: { person: any, item: any, set: any },
        plan(world, state, step) {
            const item = at(topicsOf(state), step.item);
            const choices = [{ statusSetId: null }, { buttons: [newButton(), newButton()] }];
            const choice = at([...choices, ...mastersOf(state).map(({ id }) => ({ statusSetId: id }))], step.set);
            return { call: ['PUT', `${item.path}/status-set`, choice], may: 'switch', item };
        },
    },
    deleteTopic: {
        weight: 1,
        fields: { item: any },
        plan({ admin }, state, step) {
            const topics = topicsOf(state);
            return topics.length > 1 && { call: ['DELETE', at(topics, step.item).path], person: admin };
        },
    },
};

export const anyStep = fc.oneof(
    ...Object.entries(KINDS).map(([kind, { weight, fields }]) => ({
        weight,
        arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
    })),
);
