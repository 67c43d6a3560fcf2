import {
  InsertQueryNode,
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  type BinaryOperationNode,
  type FunctionNode,
  type ValueNode,
  type ValuesNode,
} from 'kysely';

const SHORTEST_LIST_AS_ARRAY = 8;
const FEWEST_ROWS_AS_JSON = 8;

// PostgreSQL refuses half a surrogate pair in JSON, where the driver would send U+FFFD for it.
const asJsonCell = (value: unknown) => (typeof value === 'string' ? value.toWellFormed() : value);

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

  /** As one JSON value, many new rows need no parameter for each cell, and the statement is parsed once. */
  protected override visitValues(node: ValuesNode): void {
    const insert = this.parentNode && InsertQueryNode.is(this.parentNode) ? this.parentNode : undefined;
    const { into, columns } = insert ?? {};
    const rows = node.values;
    if (!into || !columns || rows.length < FEWEST_ROWS_AS_JSON || !rows.every(PrimitiveValueListNode.is))
      return super.visitValues(node);
    const records = rows.map(({ values }) =>
      Object.fromEntries(columns.map(({ column }, index) => [column.name, asJsonCell(values[index])])),
    );
    this.append('select ');
    this.compileList(columns);
    this.append(' from json_populate_recordset(null::');
    this.visitNode(into);
    this.append(', ');
    this.appendValue(JSON.stringify(records));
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
