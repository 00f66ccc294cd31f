import { OperatorNode, PrimitiveValueListNode } from 'kysely';

/** The right side of `in`, bound as one value: any length works, and every length shares one statement. */
export class ValueList {
    constructor(values) {
        this.values = values;
    }
}

/** Extends a dialect's compiler. `spellings` gives the SQL before and after the list for `in` and `not in`. */
export const withValueLists = (Compiler, spellings) =>
    class extends Compiler {
        visitBinaryOperation(node) {
            const spelling = OperatorNode.is(node.operator) && spellings[node.operator.operator];
            if (!spelling || !PrimitiveValueListNode.is(node.rightOperand)) return super.visitBinaryOperation(node);
            this.visitNode(node.leftOperand);
            this.append(spelling.before);
            this.appendValue(new ValueList(node.rightOperand.values));
            this.append(spelling.after);
        }
    };

export const isJsonValue = (value) => typeof value === 'object' && value !== null;
