import { OperatorNode, PrimitiveValueListNode } from 'kysely';

/** Stands for a value in a prepared query. */
export class Placeholder {
    constructor(name) {
        this.name = name;
    }
}

/** The right side of `in`, bound as one value: any length works, and every length shares one statement. */
export class ValueList {
    constructor(values) {
        this.values = values;
    }
}

function listIn(operand) {
    if (PrimitiveValueListNode.is(operand)) return operand.values;
    return operand.value instanceof Placeholder && operand.value;
}

/** Extends a dialect's compiler. `spellings` gives the SQL before and after the list for `in` and `not in`. */
export const withValueLists = (Compiler, spellings) =>
    class extends Compiler {
        visitBinaryOperation(node) {
            const spelling = OperatorNode.is(node.operator) && spellings[node.operator.operator];
            const list = spelling && listIn(node.rightOperand);
            if (!list) return super.visitBinaryOperation(node);
            this.visitNode(node.leftOperand);
            this.append(spelling.before);
            this.appendValue(new ValueList(list));
            this.append(spelling.after);
        }
    };

export const isJsonValue = (value) => typeof value === 'object' && value !== null;
