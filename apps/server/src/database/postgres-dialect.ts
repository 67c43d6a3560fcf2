import {
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  type BinaryOperationNode,
  type FunctionNode,
  type ValueNode,
} from 'kysely';

const SHORTEST_LIST_AS_ARRAY = 8;

class Compiler extends PostgresQueryCompiler {
  /** As one array, a page's ids give the same statement whatever their number. */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand, operator, rightOperand: list } = node;
    const isIn = OperatorNode.is(operator) && operator.operator === 'in';
    if (!isIn || !PrimitiveValueListNode.is(list) || list.values.length < SHORTEST_LIST_AS_ARRAY)
      return super.visitBinaryOperation(node);
    this.visitNode(leftOperand);
    this.append(' = any(');
    this.appendValue(list.values);
    this.append(')');
  }

  /** SQLite's `json_object(key, value, …)` as a row turned into JSON, which is quicker than `json_build_object`. */
  protected override visitFunction(node: FunctionNode): void {
    if (node.func !== 'json_object') return super.visitFunction(node);
    this.append('(select to_json(fields) from (select ');
    node.arguments.forEach((value, index) => {
      if (index % 2 === 0) return;
      if (index > 1) this.append(', ');
      this.visitNode(value);
      this.append(` as "${String((node.arguments[index - 1] as ValueNode).value)}"`);
    });
    this.append(') fields)');
  }
}

export class Dialect extends PostgresDialect {
  override createQueryCompiler = () => new Compiler();
}
