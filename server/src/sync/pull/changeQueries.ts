import { COLLECTIONS, type Collection } from '@weeklane/domain';
import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/schema';
import {
  buildSelectList,
  getScopeColumn,
  isBoardCollection,
  isRestorableCollection,
  isTaskChildCollection,
  listSyncedColumns,
} from '../syncedTables';

/** The versions of one scope to send: above `afterVersion`, up to and including `lastVersion`. */
export interface VersionRange {
  scopeId: string;
  afterVersion: number;
  lastVersion: number;
}

interface PageEnd {
  rangeIndex: number;
  version: number;
}

/** A page ends with the version that takes its estimated size past this. */
const TARGET_PAGE_BYTES = 4_000_000;
const ESTIMATED_ROW_BYTES = 300;
const LONG_TEXT_COLUMNS: Partial<Record<Collection, string>> = {
  events: 'notes',
  tasks: 'description',
  comments: 'text',
};

const RANGES_SQL = `
  ranges as (
    select * from unnest($1::uuid[], $2::bigint[], $3::bigint[])
      with ordinality as ranges (scope_id, after_version, last_version, range_number)
  )`;

function buildRangeCondition(scopeColumn: string): string {
  return `"${scopeColumn}" = scope_id and version > after_version and version <= last_version`;
}

function buildVisibilityCondition(collection: Collection): string {
  if (isTaskChildCollection(collection)) {
    return '"taskId" not in (select id from deleted_tasks)';
  }
  return isRestorableCollection(collection) ? '"deletedAt" is null' : 'true';
}

function buildRowSizeSql(table: string, scopeColumn: string, longTextColumn?: string): string {
  const textBytes = longTextColumn ? `coalesce(octet_length("${longTextColumn}"), 0)` : '0';
  return `
    select version, ${ESTIMATED_ROW_BYTES} + ${textBytes} as byte_count
    from "${table}" where ${buildRangeCondition(scopeColumn)}`;
}

/**
 * A scope that is sent from version 0 needs no tombstones, because the device holds none of its rows.
 * `offset 0` stops the planner from flattening the lateral subquery, which keeps it an index scan for each range.
 */
function buildCollectionSql(collection: Collection): string {
  const boardIdField = isBoardCollection(collection) ? `, 'boardId', scope_id` : '';
  return `(
    select string_agg(change_json, ',') from (
      select row_to_json(changed)::text as change_json from ranges, lateral (
        select ${buildSelectList(listSyncedColumns(collection))} from "${collection}"
        where ${buildRangeCondition(getScopeColumn(collection))} and ${buildVisibilityCondition(collection)}
        offset 0
      ) changed
      union all
      select json_build_object('id', id, 'deleted', true${boardIdField})::text
      from new_tombstones where collection = '${collection}'
    ) changes
  ) as "${collection}"`;
}

const ROW_SIZES_SQL = [
  ...COLLECTIONS.map((collection) =>
    buildRowSizeSql(collection, getScopeColumn(collection), LONG_TEXT_COLUMNS[collection]),
  ),
  buildRowSizeSql('tombstones', 'scopeId'),
].join(' union all ');

const PAGE_END_SQL = `
  with ${RANGES_SQL}
  select range_number - 1 as "rangeIndex", version from (
    select range_number, version, sum(sum(byte_count)) over (order by range_number, version) as page_bytes
    from ranges, lateral (${ROW_SIZES_SQL}) row_sizes
    group by range_number, version
  ) version_sizes
  where page_bytes > ${TARGET_PAGE_BYTES}
  order by range_number, version
  limit 1`;

const CHANGES_SQL = `
  with ${RANGES_SQL},
  deleted_tasks as (select id from tasks where "boardId" = any($1) and "deletedAt" is not null),
  new_tombstones as (
    select collection, id, scope_id from ranges, lateral (
      select collection, id from tombstones where after_version > 0 and ${buildRangeCondition('scopeId')} offset 0
    ) changed
  )
  select ${COLLECTIONS.map(buildCollectionSql).join(', ')}`;

async function queryRanges<Row>(
  database: Database,
  statement: string,
  ranges: VersionRange[],
): Promise<Row | undefined> {
  const parameters = [
    ranges.map((range) => range.scopeId),
    ranges.map((range) => range.afterVersion),
    ranges.map((range) => range.lastVersion),
  ];
  const { rows } = await database.executeQuery<Row>(CompiledQuery.raw(statement, parameters));
  return rows[0];
}

/** Returns the leading part of `ranges` that fits in one page. A page never ends inside a version. */
export async function limitRangesToPage(database: Database, ranges: VersionRange[]): Promise<VersionRange[]> {
  const pageEnd = await queryRanges<PageEnd>(database, PAGE_END_SQL, ranges);
  if (!pageEnd) {
    return ranges;
  }
  return ranges
    .slice(0, pageEnd.rangeIndex + 1)
    .map((range, index) => (index === pageEnd.rangeIndex ? { ...range, lastVersion: pageEnd.version } : range));
}

/** Returns the `changes` object as JSON text. PostgreSQL serializes the rows, so Node.js never parses them. */
export async function selectChangesJson(database: Database, ranges: VersionRange[]): Promise<string> {
  const rowsJsonByCollection = await queryRanges<Record<Collection, string | null>>(database, CHANGES_SQL, ranges);
  const properties = COLLECTIONS.flatMap((collection) => {
    const rowsJson = rowsJsonByCollection?.[collection];
    return rowsJson ? [`"${collection}":[${rowsJson}]`] : [];
  });
  return `{${properties.join(',')}}`;
}
