import { ColumnNode, ReferenceNode, SelectAllNode, SelectionNode, SelectQueryNode } from 'kysely';

/**
 * A Kysely plugin that spells out `select *`. PostgreSQL refuses a prepared statement whose result
 * has gained a column, as it would when a newer release migrates beside this one.
 */
export function namedColumns() {
  const columnsOf = new Map();

  function spellOut(node, from) {
    const { column = node.selection, table = from } = node.selection;
    const names = SelectAllNode.is(column) && columnsOf.get(table.table?.identifier.name);
    if (!names) return node;
    return names.map((name) =>
      SelectionNode.create(ReferenceNode.create(ColumnNode.create(name), table)),
    );
  }

  return {
    async learn(kysely) {
      const columns = await kysely
        .selectFrom('information_schema.columns')
        .select(['table_name', 'column_name'])
        .where((eb) => eb('table_schema', '=', eb.fn('current_schema')))
        .execute();
      for (const { table_name: table, column_name: name } of columns) {
        columnsOf.set(table, [...(columnsOf.get(table) ?? []), name]);
      }
    },
    transformQuery({ node }) {
      if (!SelectQueryNode.is(node)) return node;
      return {
        ...node,
        selections: node.selections.flatMap((one) => spellOut(one, node.from.froms[0])),
      };
    },
    transformResult: async ({ result }) => result,
  };
}
