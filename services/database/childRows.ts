import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, memoize, omit } from 'es-toolkit';
import type { SqlValue } from '@/services/device/sqlConnection';
import type { Orm } from './database';

// A large survey has thousands of child values, and Drizzle's query builder inspects each one at a
// cost that dominates without a JIT. These statements take only the names and converters from it.

/** Keeps one statement well under SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 200;

/** An item of a document's list, without `documentId` and `position`. */
type ChildRow = Record<string, unknown>;

const describeTable = memoize((table: SQLiteTable) => {
  const itemColumns = omit(getTableColumns(table), ['documentId', 'position']);
  const keys = Object.keys(itemColumns);
  return {
    tableName: `"${getTableName(table)}"`,
    keys,
    columns: Object.values<Column>(itemColumns),
    columnNames: keys.map((key) => `"${toSnakeCase(key)}"`).join(', '),
    rowPlaceholders: `(?, ?${', ?'.repeat(keys.length)})`,
  };
});

export async function readChildRows(
  { connection }: Orm,
  table: SQLiteTable,
  documentId: string,
): Promise<ChildRow[]> {
  const { tableName, keys, columns, columnNames } = describeTable(table);
  const valueRows = await connection.queryRows(
    `select ${columnNames} from ${tableName} where document_id = ? order by position`,
    [documentId],
  );
  return valueRows.map((values) => {
    const row: ChildRow = {};
    values.forEach((value, index) => {
      row[keys[index]] = value === null ? null : columns[index].mapFromDriverValue(value);
    });
    return row;
  });
}

export async function replaceChildRows(
  { connection }: Orm,
  table: SQLiteTable,
  documentId: string,
  rows: ChildRow[],
): Promise<void> {
  const { tableName, keys, columns, columnNames, rowPlaceholders } = describeTable(table);
  const valueRows = rows.map((row, position) => [
    documentId,
    position,
    ...keys.map((key, index) =>
      row[key] === null ? null : (columns[index].mapToDriverValue(row[key]) as SqlValue),
    ),
  ]);

  await connection.queryRows(`delete from ${tableName} where document_id = ?`, [documentId]);
  for (const batch of chunk(valueRows, ROWS_PER_INSERT)) {
    const placeholders = batch.map(() => rowPlaceholders).join(', ');
    await connection.queryRows(
      `insert into ${tableName} (document_id, position, ${columnNames}) values ${placeholders}`,
      batch.flat(),
    );
  }
}
