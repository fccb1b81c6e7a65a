import { PAGE_SIZE } from '@fullflame/domain';
import { buildArraySql, buildObjectSql } from './jsonSql.js';

/**
 * SQL statement: `{ items, nextCursor }`, newest first by `sortColumns`. Parameter $1 is the owner's id. With
 * `hasCursor`, $2 is the id of the previous page's last row, whose sort key is looked up at full precision.
 */
function buildPageSql({ table, ownerColumn, sortColumns, columns, condition, extraColumns = [] }, hasCursor) {
  const sortKey = sortColumns.join(', ');
  const order = sortColumns.map((column) => `${column} DESC`).join(', ');
  const conditions = [
    `${ownerColumn} = $1`,
    condition,
    hasCursor && `(${sortKey}) < (SELECT ${sortKey} FROM ${table} WHERE id = $2 AND ${ownerColumn} = $1)`,
  ];
  const replyColumns = [
    `${buildArraySql(`SELECT ${columns} FROM page AS ${table} LIMIT ${PAGE_SIZE}`)} AS items`,
    `(SELECT (array_agg(id))[${PAGE_SIZE}] FROM page HAVING count(*) > ${PAGE_SIZE}) AS "nextCursor"`,
    ...extraColumns,
  ];
  return `
    WITH page AS (
      SELECT * FROM ${table} WHERE ${conditions.filter(Boolean).join(' AND ')}
      ORDER BY ${order} LIMIT ${PAGE_SIZE + 1}
    )
    SELECT ${buildObjectSql(replyColumns.join(', '))} AS json`;
}

/** Returns `(database, ownerId, cursor) => JSON text` for a keyset-paginated list. */
export function createPageQuery(options) {
  const firstPageSql = buildPageSql(options, false);
  const nextPageSql = buildPageSql(options, true);
  return (database, ownerId, cursor) =>
    cursor ? database.queryJson(nextPageSql, [ownerId, cursor]) : database.queryJson(firstPageSql, [ownerId]);
}
