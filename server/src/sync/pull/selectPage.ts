import { COLLECTIONS, type Collection } from '@weeklane/domain';
import { batchQuery } from '../../database/batchQuery';
import { buildSelectList } from '../../database/buildSelectList';
import { sendPreparedStatement } from '../../database/sendPreparedStatement';
import {
  getScopeColumn,
  hasSyncJson,
  isRestorableCollection,
  isTaskChildCollection,
  listSyncedColumns,
} from '../syncedTables';
import type { Cursor } from './cursor';

interface PageRequest {
  userId: string;
  seenVersions: Cursor['versions'];
}

/** Each collection's value is its changes as comma-separated JSON, which Node.js passes on without parsing. */
export type PageRow = Record<Collection, string | null> & {
  epoch: string;
  serverTime: string;
  /** The current version of each scope that the user can read. */
  currentVersions: Cursor['versions'];
  /** The last version that this page holds, for each scope that it covers. */
  pageVersions: Cursor['versions'];
};

/** A page ends with the version that takes its size past this. */
const TARGET_PAGE_BYTES = 4_000_000;
const ESTIMATED_ROW_BYTES = 300;

function buildRangeCondition(scopeColumn: string): string {
  return `"${scopeColumn}" = scope_id and version > after_version and version <= last_version`;
}

function buildRowSizeSql(table: string, scopeColumn: string, isSizeKnown = false): string {
  const byteCountSql = isSizeKnown ? 'octet_length("syncJson")' : ESTIMATED_ROW_BYTES;
  return `select version, ${byteCountSql} as byte_count from "${table}" where ${buildRangeCondition(scopeColumn)}`;
}

function buildRowJsonSql(collection: Collection): string {
  return hasSyncJson(collection)
    ? '"syncJson"'
    : `(select row_to_json(synced)::text from (select ${buildSelectList(listSyncedColumns(collection))}) synced)`;
}

function buildChangedRowsSql(collection: Collection): string {
  const taskIdSql = isTaskChildCollection(collection) ? '"taskId"' : 'null::uuid';
  const isLiveSql = isRestorableCollection(collection) ? '"deletedAt" is null' : 'true';
  return `
    select '${collection}' as collection, ${buildRowJsonSql(collection)} as change_json, ${taskIdSql} as parent_task_id
    from "${collection}" where ${buildRangeCondition(getScopeColumn(collection))} and ${isLiveSql}`;
}

/**
 * A scope that is sent from version 0 needs no tombstones, because the device holds none of its rows.
 * A tombstone has `boardId` unless it belongs to the user's own scope.
 */
const NEW_TOMBSTONES_SQL = `
  select
    collection,
    json_strip_nulls(json_build_object('id', id, 'deleted', true, 'boardId', nullif(scope_id, user_id)))::text,
    null::uuid
  from tombstones where after_version > 0 and ${buildRangeCondition('scopeId')}`;

const CHANGES_SQL = [...COLLECTIONS.map(buildChangedRowsSql), NEW_TOMBSTONES_SQL].join(' union all ');

function buildCollectionSql(collection: Collection): string {
  return `string_agg(change_json, ',') filter (where collection = '${collection}') as "${collection}"`;
}

const ROW_SIZES_SQL = [
  ...COLLECTIONS.map((collection) => buildRowSizeSql(collection, getScopeColumn(collection), hasSyncJson(collection))),
  buildRowSizeSql('tombstones', 'scopeId'),
].join(' union all ');

/**
 * The page of one row of `requests` in PAGES_SQL.
 * `offset 0` stops the planner from flattening the lateral subquery, which keeps it an index scan for each range.
 */
const PAGE_SQL = `
  with readable_scopes as (
    select id as scope_id, coalesce((seen_versions ->> id::text)::bigint, 0) as after_version, version as last_version
    from scopes
    where id = any(user_id || array(select "boardId" from members where "userId" = user_id and "leftAt" is null))
  ),
  unseen_ranges as (
    select *, row_number() over (order by scope_id <> user_id, scope_id) as range_number
    from readable_scopes where after_version < last_version
  ),
  page_end as materialized (
    select range_number as end_range_number, version as end_version from (
      select range_number, version, sum(sum(byte_count)) over (order by range_number, version) as page_bytes
      from unseen_ranges, lateral (${ROW_SIZES_SQL}) row_sizes
      group by range_number, version
    ) version_sizes
    where page_bytes > ${TARGET_PAGE_BYTES}
    order by range_number, version
    limit 1
  ),
  ranges as (
    select scope_id, after_version,
      case when range_number = end_range_number then end_version else last_version end as last_version
    from unseen_ranges left join page_end on true
    where end_range_number is null or range_number <= end_range_number
  ),
  deleted_tasks as (
    select id from tasks where "boardId" = any(array(select scope_id from ranges)) and "deletedAt" is not null
  )
  select
    (select epoch from "syncEpoch"),
    clock_timestamp() as "serverTime",
    (select coalesce(json_object_agg(scope_id, last_version), '{}') from readable_scopes) as "currentVersions",
    (select coalesce(json_object_agg(scope_id, last_version), '{}') from ranges) as "pageVersions",
    ${COLLECTIONS.map(buildCollectionSql).join(', ')}
  from ranges, lateral (${CHANGES_SQL} offset 0) changes
  where parent_task_id is null or parent_task_id not in (select id from deleted_tasks)`;

const PAGES_SQL = `
  select page.*
  from unnest($1::uuid[], $2::jsonb[]) with ordinality as requests (user_id, seen_versions, request_number),
    lateral (${PAGE_SQL}) page
  order by request_number`;

/** One statement reads the memberships and the rows, so both come from one snapshot. */
export const selectPage = batchQuery(async (pool, requests: readonly PageRequest[]) => {
  const parameters = [requests.map(({ userId }) => userId), requests.map(({ seenVersions }) => seenVersions)];
  return (await sendPreparedStatement<PageRow>(pool, PAGES_SQL, parameters)).rows;
});
