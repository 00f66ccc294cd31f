import { audiences } from '@tcb/domain/audiences';
import { byOrder, checkParentsFor, ORGANISATION_LIMITS } from '@tcb/domain/organisation';
import { foldText } from '@tcb/domain/search';
import { rowsById } from '../../platform/database/rows.js';
import { invalid } from '../../platform/errors.js';
import { updateMember } from '../members/commands.js';

// Departments and ranks are both "units": ordered names that a member can be given. Only departments nest.

export const DEPARTMENT = { type: 'department', table: 'departments', memberColumn: 'departmentId' };
export const RANK = { type: 'rank', table: 'ranks', memberColumn: 'rankId' };

export const unitType = ({ type, table }) => ({
    name: type,
    async load(db, ids) {
        const rows = await rowsById(db, table, ids);
        return rows.map((row) => ({ ...row, audience: audiences.staff(row.workspaceId) }));
    },
    present: ({ audience, ...record }) => record,
});

const unitsIn = ({ db, viewer }, { table }) => db.selectFrom(table).where('workspaceId', '=', viewer.workspaceId);

export const listUnits = (kind, scope, { query }) =>
    scope.page(kind.type, unitsIn(scope, kind), query, { by: 'order', kind: 'number' });

const allUnits = async (tx, kind) => (await unitsIn(tx, kind).selectAll().execute()).sort(byOrder);

const siblingsOf = (units, unit) => units.filter(({ parentId }) => (parentId ?? null) === (unit.parentId ?? null));

function demandRoomFor(units, unit) {
    const problem = unit.parentId && checkParentsFor(units, unit.id)(unit.parentId);
    if (problem) throw invalid('parentId', problem);
    const twin = siblingsOf(units, unit).find(
        ({ id, name }) => id !== unit.id && foldText(name) === foldText(unit.name),
    );
    if (twin) throw invalid('name', `There is already one called ${twin.name}`);
}

export async function createUnit(kind, tx, { body }) {
    const units = await allUnits(tx, kind);
    if (units.length >= ORGANISATION_LIMITS.units) throw invalid('name', `A workspace has at most 1,000 ${kind.table}`);
    demandRoomFor(units, body);
    const order = (units.at(-1)?.order ?? 0) + 1;
    await tx.db
        .insertInto(kind.table)
        .values({ ...body, workspaceId: tx.workspaceId, order })
        .execute();
    tx.changed(kind.type, body.id, audiences.staff(tx.workspaceId));
    return body.id;
}

export async function editUnit(kind, tx, { params, body }) {
    const unit = await tx.row(kind.type, params.id);
    demandRoomFor(await allUnits(tx, kind), { ...unit, ...body });
    await tx.update(kind.table, kind.type, unit, body);
    return unit.id;
}

/** Changes places with the next sibling that way, if there is one. */
export async function moveUnit(kind, tx, { params, body }) {
    const unit = await tx.row(kind.type, params.id);
    const siblings = siblingsOf(await allUnits(tx, kind), unit);
    const neighbour = siblings[siblings.findIndex(({ id }) => id === unit.id) + (body.direction === 'up' ? -1 : 1)];
    if (neighbour) {
        await tx.update(kind.table, kind.type, unit, { order: neighbour.order });
        await tx.update(kind.table, kind.type, { ...neighbour, audience: unit.audience }, { order: unit.order });
    }
    return unit.id;
}

async function membersOf(tx, kind, unit) {
    const rows = await tx.db
        .selectFrom('members')
        .select('id')
        .where((eb) => eb.and({ workspaceId: tx.workspaceId, [kind.memberColumn]: unit.id }))
        .execute();
    return tx.rows(
        'member',
        rows.map(({ id }) => id),
    );
}

/** Its members and its departments pass to the department above it. */
export async function deleteUnit(kind, tx, { params }) {
    const unit = await tx.row(kind.type, params.id);
    const { audience, parentId = null } = unit;
    for (const member of await membersOf(tx, kind, unit))
        await updateMember(tx, member, { [kind.memberColumn]: parentId });
    for (const child of siblingsOf(await allUnits(tx, kind), { parentId: unit.id })) {
        await tx.update(kind.table, kind.type, { id: child.id, audience }, { parentId });
    }
    await tx.db.deleteFrom(kind.table).where('id', '=', unit.id).execute();
    tx.changed(kind.type, unit.id, unit.audience);
}

export async function placeMember(tx, { params, body }) {
    const member = await tx.row('member', params.id);
    for (const { type, memberColumn } of [DEPARTMENT, RANK]) {
        if (!body[memberColumn]) continue;
        if (member.isGuest) throw invalid(memberColumn, `A guest has no ${type}`);
        const [unit] = await tx.rows(type, [body[memberColumn]]);
        if (!unit) throw invalid(memberColumn, `Choose a ${type} of this workspace`);
    }
    await updateMember(tx, member, body);
    return member.id;
}
