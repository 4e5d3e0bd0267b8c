// A list after IN is bound as one value, so a statement has the same text whatever the list's
// length, and is prepared once.
import {
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  SqliteQueryCompiler,
} from 'kysely';

const withListsAs = (Compiler, [before, after], toValue) =>
  class extends Compiler {
    visitBinaryOperation(node) {
      const { leftOperand, operator, rightOperand } = node;
      const isIn = OperatorNode.is(operator) && operator.operator === 'in';
      if (!isIn || !PrimitiveValueListNode.is(rightOperand))
        return super.visitBinaryOperation(node);
      this.visitNode(leftOperand);
      this.append(before);
      this.appendValue(toValue(rightOperand.values));
      this.append(after);
    }
  };

export const SqliteCompiler = withListsAs(
  SqliteQueryCompiler,
  [' in (select value from json_each(', '))'],
  JSON.stringify,
);

export const PostgresCompiler = withListsAs(
  PostgresQueryCompiler,
  [' = any(', ')'],
  (list) => list,
);
