import { paging } from '@tcb/domain/schemas/fields';
import * as schemas from '@tcb/domain/schemas/organisation';
import * as units from './units.js';

function unitRoutes(kind, newSchema, editSchema) {
    const { type, table } = kind;
    const forKind = (command) => (scope, call) => command(kind, scope, call);
    return [
        {
            method: 'GET',
            path: `/${table}`,
            summary: `List the ${table} in their order`,
            access: 'staff',
            query: paging,
            read: forKind(units.listUnits),
        },
        {
            method: 'POST',
            path: `/${table}`,
            summary: `Add a ${type}`,
            access: 'admin',
            body: newSchema,
            creates: type,
            write: forKind(units.createUnit),
        },
        {
            method: 'PATCH',
            path: `/${table}/:id`,
            summary: `Edit a ${type}`,
            access: 'admin',
            body: editSchema,
            answers: type,
            write: forKind(units.editUnit),
        },
        {
            method: 'POST',
            path: `/${table}/:id/move`,
            summary: `Move a ${type} one place up or down`,
            access: 'admin',
            body: schemas.unitMoveSchema,
            answers: type,
            write: forKind(units.moveUnit),
        },
        {
            method: 'DELETE',
            path: `/${table}/:id`,
            summary: `Delete a ${type}`,
            access: 'admin',
            write: forKind(units.deleteUnit),
        },
    ];
}

export const organisation = {
    recordTypes: [units.unitType(units.DEPARTMENT), units.unitType(units.RANK)],
    routes: [
        ...unitRoutes(units.DEPARTMENT, schemas.newDepartmentSchema, schemas.departmentEditSchema),
        ...unitRoutes(units.RANK, schemas.newRankSchema, schemas.rankEditSchema),
        {
            method: 'PATCH',
            path: '/members/:id/placement',
            summary: "Set or clear a member's department and rank",
            access: 'admin',
            body: schemas.placementSchema,
            answers: 'member',
            write: units.placeMember,
        },
    ],
};
